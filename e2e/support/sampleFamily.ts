import { addRow } from '../../backend/test/support/client';

const CHILDREN = [
  { name: 'Can', birthDate: '2022-06-02', color: '#8EB7E8', icon: 'rocket' },
  { name: 'Elif', birthDate: '2018-05-04', color: '#F6B5C5', icon: 'flower' },
  { name: 'Deniz', birthDate: '2012-09-20', color: '#8DBB75', icon: 'musical-notes' },
];

const TASKS = [
  ['Yüzünü yıka', '🧼', 'selfcare', 'morning', 3],
  ['Yatağını topla', '🛏️', 'responsibility', 'morning', 5],
  ['Kendin giyin', '👕', 'selfcare', 'morning', 5],
  ['Bir bardak su iç', '💧', 'physical', 'noon', 2],
  ['Açık havada oyna', '⚽', 'physical', 'noon', 8],
  ['Sofraya yardım et', '🍽️', 'social', 'evening', 10],
  ['Odanı topla', '🧸', 'responsibility', 'evening', 10],
  ['Çiçekleri sula', '🌷', 'responsibility', 'evening', 5],
  ['Kitap oku', '📖', 'academic', 'night', 10],
  ['Dişlerini fırçala', '🦷', 'selfcare', 'night', 5],
].map(([title, icon, area, slot, points]) => ({ title, icon, area, slot, points }));

const REWARDS = [
  { title: 'Birlikte kurabiye yapmak', icon: '🍪', cost: 10 },
  { title: 'Film gecesi', icon: '🎬', cost: 40 },
  { title: 'Hayvanat bahçesi gezisi', icon: '🦒', cost: 1250 },
];

async function addInOrder(parent, collection, drafts) {
  const rows = [];
  for (const draft of drafts) rows.push(await addRow(parent, collection, draft));
  return rows;
}

/** Children of 4, 8 and 14 with ten daily tasks each, and three rewards. */
export async function addSampleFamily(parent) {
  const children = await addInOrder(parent, 'children', CHILDREN);
  for (const child of children) {
    child.tasks = await addInOrder(
      parent,
      'tasks',
      TASKS.map((task) => ({ ...task, childId: child.id })),
    );
  }
  return { children, rewards: await addInOrder(parent, 'rewards', REWARDS) };
}

/** A new family with Elif, who has one daily task of 10 points. */
export async function startWithOneTask(world) {
  const parent = await world.founder();
  const child = await addRow(parent, 'children');
  return { parent, child, task: await addRow(parent, 'tasks', { childId: child.id }) };
}

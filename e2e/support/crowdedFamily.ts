import { join } from 'node:path';
import { LIMITS } from '@aile-panosu/core';
import Sqlite from 'better-sqlite3';
import { addRow, FIRST_DAY, signUpPartner } from './world';

const NAMES = ['Muhammed Mustafa Çağrı Alpaslan', 'Şehrazatgülümsermüberramümtazw', 'Deniz'].map(
  (name) => name.slice(0, LIMITS.nameLength),
);
const LONGEST_TITLE =
  'Akşam yemeğinden sonra oyuncakları kutusuna, kitapları rafına koy ve yarının giysilerini hazırla, oh';
const SECOND_DAY = '2027-01-14';

async function addChild(parent, fields) {
  const { id: childId, name } = await addRow(parent, 'children', fields);
  const tasks = [];
  for (const task of [
    { title: LONGEST_TITLE, icon: '🧸', area: 'responsibility', slot: 'evening', points: 100 },
    { title: 'Sofraya yardım et', icon: '🍽️', area: 'social', slot: 'evening' },
    { icon: '🦷', slot: 'night' },
  ])
    tasks.push(await addRow(parent, 'tasks', { childId, ...task }));
  return { childId, name, tasks };
}

/** Earning six digits through the API would take a thousand marks for each child. */
function giveSavings(server, points: number) {
  const database = new Sqlite(join(server.dataDir, 'aile-panosu.sqlite'));
  database.prepare('update children set pointsBalance = ?').run(points);
  database.close();
}

/** The longest names and titles, the largest figures, and something in every list. */
export async function createCrowdedFamily(world) {
  const parent = await world.founder({ name: NAMES[1], displayName: NAMES[0] });
  await signUpPartner(parent, { displayName: NAMES[1] });
  await parent.put('/me', { notesConsent: true });
  const children = [];
  for (const [index, look] of [
    { birthDate: '2022-06-02', color: '#8EB7E8', icon: 'rocket', note: LONGEST_TITLE },
    { birthDate: '2012-09-20', color: '#F6B5C5', icon: 'flower' },
    { color: '#8DBB75', icon: 'paw' },
  ].entries())
    children.push(await addChild(parent, { name: NAMES[index], ...look }));
  const gone = await addRow(parent, 'children', { name: NAMES[1] });
  await parent.delete(`/children/${gone.id}?purge=false`);
  giveSavings(world.server, 888_000);

  const wished = await addRow(parent, 'rewards', { title: `${NAMES[0]} ile piknik` });
  const reward = await addRow(parent, 'rewards', { title: LONGEST_TITLE, cost: LIMITS.rewardCost });
  await world.travelTo(SECOND_DAY);
  for (const { childId, tasks } of children.slice(0, 2)) {
    for (const task of tasks) await world.mark(parent, task, FIRST_DAY);
    await world.mark(parent, tasks[0], SECOND_DAY, 'claimed');
    for (const approve of [true, false]) {
      const id = crypto.randomUUID();
      await parent.post('/redemptions', {
        id,
        rewardId: approve ? reward.id : wished.id,
        childId,
        approve,
      });
    }
    await addRow(parent, 'bonuses', { childId, reason: LONGEST_TITLE, at: world.server.now() });
    await world.mark(parent, tasks[1], SECOND_DAY, 'skipped');
    await addRow(parent, 'rest-days', { childId });
  }

  const [{ childId }] = children;
  const appointment = { childId, type: 'appointment', text: LONGEST_TITLE, remind: true };
  const note = await addRow(parent, 'notes', appointment);
  const goal = await addRow(parent, 'goals', { childId, title: LONGEST_TITLE });
  await addRow(parent, 'goal-steps', { goalId: goal.id, title: LONGEST_TITLE });
  return { parent, children, reward, note, goal };
}

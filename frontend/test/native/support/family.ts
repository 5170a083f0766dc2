import { randomUUID } from 'node:crypto';
import { addRow, sendMark, signUpFounder } from '../../../../backend/test/support/client';
import { startWithOneTask } from '../../../../e2e/support/sampleFamily';

export * from '../../../../backend/test/support/client';

export const newFounder = () => signUpFounder(process.env.EXPO_PUBLIC_API_URL);

/** Elif, with one daily task of 10 points. */
export const addSmallFamily = () => startWithOneTask({ founder: newFounder });

export const markToday = (parent, task, status) =>
  sendMark(parent, task.id, '2027-01-13', status, '2027-01-13T20:00:00.000Z');

/** Elif has something of every kind, and her brother Can nothing yet. */
export async function addBusyFamily() {
  const { parent, child } = await addSmallFamily();
  const add = (collection, fields = {}) =>
    addRow(parent, collection, { childId: child.id, ...fields });

  await add('children', { name: 'Can', birthDate: '2022-06-02' });
  await markToday(
    parent,
    await add('tasks', { title: 'Kitap oku', area: 'academic', points: 40 }),
    'done',
  );
  await markToday(parent, await add('tasks', { title: 'Odanı topla', slot: 'evening' }), 'claimed');
  const reward = await add('rewards');
  await parent.post('/redemptions', { id: randomUUID(), rewardId: reward.id, childId: child.id });
  await add('goal-steps', { goalId: (await add('goals')).id });
  await parent.put('/me', { notesConsent: true });
  await add('notes');
  await add('rest-days');
  return { parent };
}

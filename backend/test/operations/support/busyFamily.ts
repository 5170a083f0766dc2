import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { addRow, clientOf, DRAFTS, sendMark, syncAll } from '../../support/client';
import { createSmallFamily } from './smallFamily';

const WRITERS = 8;
const TASKS_PER_WRITER = 5;
const SAVED_HUNDREDS = 50;

const times = (length, make) => Array.from({ length }, (_, index) => make(index));
const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** A family whose phones tick, undo and ask for rewards without a pause, and note each success. */
export async function createBusyFamily(firstUrl) {
  const { founder, childId, today } = await createSmallFamily(firstUrl);
  const rewardId = (await addRow(founder, 'rewards', { cost: 1 })).id;
  const taskOf = (points) => ({ ...DRAFTS.tasks, id: randomUUID(), childId, points });
  // Savings, so that no request or undo is refused for want of points.
  const savings = times(SAVED_HUNDREDS, () => taskOf(100));
  const taskLists = times(WRITERS, () => times(TASKS_PER_WRITER, (nth) => taskOf(nth + 1)));
  await founder.put('/tasks', { tasks: [...savings, ...taskLists.flat()] });
  // One by one: on a busy machine, the last of a burst would wait too long for the family's turn.
  for (const { id } of savings) await sendMark(founder, id, today);

  const acknowledged = { marks: new Map(), requests: [], count: 0 };

  async function writeRound(phone, tasks) {
    for (const { id: taskId } of tasks) {
      const status = acknowledged.marks.get(taskId)?.status === 'done' ? 'pending' : 'done';
      const at = new Date().toISOString();
      await sendMark(phone, taskId, today, status, at);
      acknowledged.marks.set(taskId, { status, at });
      acknowledged.count += 1;
    }
    const id = randomUUID();
    await phone.post('/redemptions', { id, rewardId, childId });
    acknowledged.requests.push(id);
  }

  return {
    founder,
    acknowledged,

    /** Returns the function that stops the writing and tells how many calls failed. */
    keepWriting(url) {
      let isWriting = true;
      let failures = 0;
      const writers = taskLists.map(async (tasks) => {
        const phone = clientOf(url, founder.token);
        while (isWriting) await writeRound(phone, tasks).catch(() => (failures += 1));
      });
      return () => {
        isWriting = false;
        return Promise.all(writers).then(() => failures);
      };
    },

    async waitForMarks(more) {
      const goal = acknowledged.count + more;
      await expect.poll(() => acknowledged.count, { interval: 1 }).toBeGreaterThan(goal);
    },

    /** All that was acknowledged is there, and the balance is what the rows add up to. */
    async expectNothingLost(url, { marks, requests } = acknowledged) {
      const { children, instances, redemptions = [] } = await syncAll(clientOf(url, founder.token));
      for (const [taskId, { status, at }] of marks) {
        const stored = instances.find((instance) => instance.taskId === taskId);
        // A later tap may have been stored without its reply getting out.
        if (!(stored.markedAt > at)) expect(stored).toMatchObject({ status, markedAt: at });
      }
      const storedIds = new Set(redemptions.map(({ id }) => id));
      expect(requests.filter((id) => !storedIds.has(id))).toEqual([]);

      const done = instances.filter(({ status }) => status === 'done');
      const pointsBalance = sumOf(done, 'points') - sumOf(redemptions, 'cost');
      expect(children).toMatchObject([{ pointsBalance, doneCount: done.length }]);
    },
  };
}

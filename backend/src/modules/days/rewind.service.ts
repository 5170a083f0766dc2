import { randomUUID } from 'node:crypto';
import { isOpen, shiftDay, type Day } from '@aile-panosu/core';
import type { FamilyChange } from '../rows/familyChange';
import { listRows, updateRow } from '../rows/rows.repository';
import { listInstances } from './days.repository';
import { updateInstances, updateTodayInstance } from './today.service';

/** Makes a day that had ended today again. The later days stay stored, out of sight. */
export async function rewindDays(
  change: FamilyChange,
  former: Day,
  hasMoved: boolean,
): Promise<void> {
  const { today, skippedTo } = change.family;
  change.family = await updateRow(change, 'families', change.family, {
    // A phone keeps the days around its today, and must read others now.
    epoch: randomUUID(),
    skippedTo: skippedTo !== null && skippedTo >= today ? shiftDay(today, -1) : skippedTo,
  });
  for (const child of await listRows(change, 'children')) {
    // A move may have excused the later days, which the child will now get in full.
    const days = { from: today, to: hasMoved ? former : today };
    const open = (await listInstances(change.db, child.id, days)).filter(isOpen);
    await updateInstances(change, child, today, open, ({ date }) =>
      date === today ? { status: 'pending' } : { excused: false },
    );
    if (child.deletedAt !== null) continue;
    const tasks = await listRows(change, 'tasks', { childId: child.id });
    for (const task of tasks) await updateTodayInstance(change, task, { provisional: true });
  }
}

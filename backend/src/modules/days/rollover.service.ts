import {
  isOpen,
  rollOverDays,
  type Day,
  type Instant,
  type Rollover,
  type TaskInstance,
} from '@aile-panosu/core';
import type { ChildRecord, InstanceRecord } from '../../database/tables';
import { recordProgress } from '../progress/progress.service';
import { takeSeq, type FamilyChange } from '../rows/familyChange';
import { insertRows, listRows, updateRow } from '../rows/rows.repository';
import { listInstances } from './days.repository';

/** A day that was opened too early is planned afresh when it comes, but for its marks. */
function replan(
  early: InstanceRecord,
  due: TaskInstance | undefined,
  now: Instant,
): Partial<InstanceRecord> {
  if (!due) return { droppedAt: early.droppedAt ?? now };
  if (!isOpen(early)) return { droppedAt: null };
  const { status, points, area } = due;
  return { status, points, area, excused: early.excused || due.excused, droppedAt: null };
}

async function saveRollover(
  change: FamilyChange,
  child: ChildRecord,
  ended: Day,
  { close, opened }: Rollover,
): Promise<void> {
  const stored = await listInstances(change.db, child.id, { from: ended, to: change.family.today });
  const due = new Map(
    opened.filter(({ childId }) => childId === child.id).map((row) => [row.id, row]),
  );
  const before = stored.filter((instance) => instance.date > ended || close(instance) !== instance);
  const after = [];
  for (const instance of before) {
    // Phones lack an early instance, so it is stamped even where nothing in it changes.
    const patch =
      instance.date === ended
        ? close(instance)
        : { ...replan(instance, due.get(instance.id), change.now), seq: takeSeq(change) };
    after.push(await updateRow(change, 'instances', instance, patch));
    due.delete(instance.id);
  }
  const added = [...due.values()].map((instance) => ({ ...instance, droppedAt: null }));
  after.push(...(await insertRows(change, 'instances', added)));
  await recordProgress(change, child, { from: ended, before, after });
}

/** Does what each midnight between the end of that day and today would have done. */
export async function advanceDays(
  change: FamilyChange,
  ended: Day,
  cutShort: boolean,
): Promise<void> {
  const { today } = change.family;
  const children = await listRows(change, 'children');
  const tasks = await listRows(change, 'tasks', { deletedAt: null });
  const rollover = rollOverDays({ children, tasks }, { ended, today, cutShort });
  if (rollover.skipped) {
    const { from: skippedFrom, to: skippedTo } = rollover.skipped;
    change.family = await updateRow(change, 'families', change.family, { skippedFrom, skippedTo });
  }
  for (const child of children) await saveRollover(change, child, ended, rollover);
}

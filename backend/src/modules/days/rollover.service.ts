import {
  isOpen,
  rollOverDays,
  type Day,
  type Rollover,
  type TaskInstance,
} from '@aile-panosu/core';
import type { ChildRecord, InstanceRecord } from '../../database/tables';
import { recordProgress } from '../progress/progress.service';
import { takeSeq, type FamilyChange } from '../rows/familyChange';
import { insertRows, listRows, updateRow } from '../rows/rows.repository';
import { listInstances } from './days.repository';
import { updateOneOffInstances } from './oneOffs.service';
import { admitInstances, replanInstance } from './replay';
import { calendarDayOf } from './zones';

interface Advance extends Rollover {
  ended: Day;
  cutShort: boolean;
  isBeforeItsTask: (instance: TaskInstance) => boolean;
}

/** The days in which a child can be brought back must not count from a slow clock's date. */
function wasDeletedOnSlowClock(
  { family }: FamilyChange,
  { deletedAt }: ChildRecord,
  ended: Day,
  known: InstanceRecord[],
): boolean {
  if (deletedAt === null) return false;
  const passedAgain = known.filter(({ date }) => date < family.today);
  const wasJustDeleted = calendarDayOf(deletedAt, family) === ended;
  return passedAgain.some(
    (instance) => wasJustDeleted || (!isOpen(instance) && deletedAt < instance.date),
  );
}

async function advanceChild(
  change: FamilyChange,
  child: ChildRecord,
  { ended, cutShort, close, opened, isBeforeItsTask }: Advance,
): Promise<void> {
  const {
    now,
    family: { today },
  } = change;
  const stored = await listInstances(change.db, child.id, { from: ended, to: today });
  const known = stored.filter(({ date }) => date > ended);
  const due = opened.filter(({ childId }) => childId === child.id);
  const admitted = new Map(
    admitInstances(due, known, today, isBeforeItsTask).map((row) => [row.id, row]),
  );

  function advance(instance: InstanceRecord): InstanceRecord {
    const planned = replanInstance(instance, admitted.get(instance.id), today, now);
    if (!isOpen(planned)) return planned;
    if (planned.date < today && planned.provisional)
      return { ...close(planned), provisional: false, droppedAt: now };
    if (planned.date === ended) return close(planned);
    const excused = planned.excused || cutShort || child.deletedAt !== null;
    // Phones lack it, so it is stamped even where nothing in it changes.
    return { ...(planned.date < today ? close(planned) : planned), excused, seq: takeSeq(change) };
  }

  const [before, after]: [InstanceRecord[], InstanceRecord[]] = [[], []];
  for (const instance of stored) {
    const advanced = advance(instance);
    admitted.delete(instance.id);
    if (advanced === instance) continue;
    before.push(instance);
    after.push(await updateRow(change, 'instances', instance, advanced));
  }
  after.push(...(await insertRows(change, 'instances', [...admitted.values()])));
  const dated = wasDeletedOnSlowClock(change, child, ended, known)
    ? await updateRow(change, 'children', child, { deletedAt: now })
    : child;
  await recordProgress(change, dated, { from: ended, before, after });
}

/** Does what each midnight between the end of that day and today would have done. */
export async function advanceDays(
  change: FamilyChange,
  ended: Day,
  cutShort: boolean,
): Promise<void> {
  const { today } = change.family;
  const children = await listRows(change, 'children');
  const tasks = await listRows(change, 'tasks', { deletedAt: null, onceDone: false });
  // A claim can be waiting on the date that such a one-off had before.
  const starting = tasks.filter(
    ({ onceFrom }) => onceFrom && onceFrom > ended && onceFrom <= today,
  );
  const rollover = rollOverDays({ children, tasks }, { ended, today, cutShort });
  if (rollover.skipped) {
    const { from: skippedFrom, to: skippedTo } = rollover.skipped;
    change.family = await updateRow(change, 'families', change.family, { skippedFrom, skippedTo });
  }
  const isBeforeItsTask = ({ taskId, date }: TaskInstance): boolean =>
    tasks.some(
      ({ id, createdAt }) => id === taskId && date < calendarDayOf(createdAt, change.family),
    );
  for (const child of children)
    await advanceChild(change, child, { ...rollover, ended, cutShort, isBeforeItsTask });
  for (const task of starting) {
    if (children.some(({ id, deletedAt }) => id === task.childId && deletedAt === null))
      await updateOneOffInstances(change, task);
  }
}

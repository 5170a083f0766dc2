import type { Child, Day, DayRange, Task, TaskInstance } from '../model/entities';
import { LIMITS } from '../model/limits';
import { daysIn, isWithin, shiftDay } from './days';
import { isScheduledOn, openInstance } from './schedule';

interface FamilyRows {
  children: readonly Pick<Child, 'id' | 'deletedAt'>[];
  tasks: readonly Task[];
}

interface Elapsed {
  /** The day that was today until now. */
  ended: Day;
  today: Day;
  /** A change of time zone, and not the clock, has turned the day, so neither day may end a streak. */
  cutShort?: boolean;
}

export interface Rollover {
  /** What becomes of an instance of the ended day. One that is left alone keeps its identity. */
  close: <Instance extends TaskInstance>(instance: Instance) => Instance;
  /** The instances of the days since, today included. */
  opened: TaskInstance[];
  /** The days that are too old to fill in, and stay blank but for their one-offs. */
  skipped: DayRange | null;
}

/** A family with very many tasks gets fewer days, so that its return holds up nobody else. */
function oldestDayToFill(tasks: readonly Task[], today: Day): Day {
  const { length } = tasks.filter(
    (task) => task.active && task.deletedAt === null && !task.onceFrom,
  );
  const days = Math.min(LIMITS.settledDays, Math.ceil(LIMITS.settledInstances / length));
  return shiftDay(today, 1 - days);
}

/** What the midnights between two days do, on the server and on a phone that is offline alike. */
export function rollOverDays(
  { children, tasks }: FamilyRows,
  { ended, today, cutShort = false }: Elapsed,
): Rollover {
  const deletedIds = new Set(
    children.filter(({ deletedAt }) => deletedAt !== null).map(({ id }) => id),
  );
  const [next, oldest] = [shiftDay(ended, 1), oldestDayToFill(tasks, today)];
  const skipped = oldest > next ? { from: next, to: shiftDay(oldest, -1) } : null;

  const present = tasks.filter(({ childId }) => !deletedIds.has(childId));
  const open = (task: Task, date: Day): TaskInstance[] =>
    isScheduledOn(task, date) ? [{ ...openInstance(task, date, today), excused: cutShort }] : [];
  const opened = [
    ...present.flatMap((task) =>
      skipped && task.onceFrom && isWithin(task.onceFrom, skipped) ? open(task, task.onceFrom) : [],
    ),
    ...daysIn({ from: skipped ? oldest : next, to: today }).flatMap((date) =>
      present.flatMap((task) => open(task, date)),
    ),
  ];
  const close: Rollover['close'] = (instance) => {
    if (instance.status !== 'pending' || instance.once) return instance;
    const excused = instance.excused || cutShort || deletedIds.has(instance.childId);
    return { ...instance, status: 'missed', excused };
  };
  return { close, opened, skipped };
}

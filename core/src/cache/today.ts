import { SLOTS, type Day, type Instant, type Slot } from '../model/entities';
import { instantAt, shiftDay } from '../rules/days';
import { isToDo } from '../rules/schedule';
import { isRestingOn } from '../rules/tallies';
import { tapsOf } from '../rules/taps';
import { dayFilter, type TaskEntry } from './entries';
import type { FamilyView } from './familyView';

interface Today {
  today: Day;
  utcOffsetMinutes: number;
}

export function startOfToday({ today, utcOffsetMinutes }: Today): Instant {
  return instantAt({ day: today, time: '00:00' }, utcOffsetMinutes);
}

/** One that has been ticked or set aside since stays too, so that it can be undone and no row moves. */
function unfinishedAt(midnight: Instant): (entry: TaskEntry) => boolean {
  return ({ instance }) =>
    (instance.doneAt ?? tapsOf(instance).skips[0]?.at ?? midnight) >= midnight;
}

const oneOffsIn = dayFilter(({ instance }) => instance.once);

/** Today's own tasks, and the one-offs that earlier days have left for it. */
export function todayEntriesOf({ entriesByDay }: FamilyView, clock: Today): TaskEntry[] {
  const oneOffs = Object.entries(entriesByDay).flatMap(([day, entries]) =>
    day < clock.today ? oneOffsIn(entries) : [],
  );
  return [
    ...(entriesByDay[clock.today] ?? []),
    ...oneOffs.filter(unfinishedAt(startOfToday(clock))),
  ];
}

/** What yesterday's evening left unfinished, for a family that is still up. */
export function lastEveningEntriesOf(view: FamilyView, clock: Today): TaskEntry[] {
  const yesterday = shiftDay(clock.today, -1);
  return (view.entriesByDay[yesterday] ?? [])
    .filter(({ task }) => task.slot === 'evening' || task.slot === 'night')
    .filter(
      ({ instance }) => !instance.once && !isRestingOn(yesterday, instance.childId, view.restDays),
    )
    .filter(unfinishedAt(startOfToday(clock)));
}

/** Open or claimed. A one-off is due on no particular day, so it counts only once it is claimed. */
export function awaitsTick({ instance }: TaskEntry): boolean {
  return (isToDo(instance) && !instance.once) || instance.status === 'claimed';
}

/**
 * Where there is something to tick: the present slot, else the next, else the latest before it.
 * Null once the day is done.
 */
export function openingSlotOf(entries: readonly TaskEntry[], present: Slot): Slot | null {
  const index = SLOTS.indexOf(present);
  const waiting = entries.filter(awaitsTick);
  const nearestFirst = [...SLOTS.slice(index), ...SLOTS.slice(0, index).reverse()];
  return nearestFirst.find((slot) => waiting.some(({ task }) => task.slot === slot)) ?? null;
}

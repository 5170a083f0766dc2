import {
  dayFilter,
  entriesOf,
  firstCachedDay,
  isWithin,
  lastEveningEntriesOf,
  shiftDay,
  tallyOf,
  todayEntriesOf,
  type Day,
  type DayRange,
  type FamilyView,
  type Tally,
  type TaskEntry,
} from '@aile-panosu/core';
import { useMemo } from 'react';
import { readInstances } from '../../services/sync/serverQueries';
import { useTasksById } from './rows';
import { useServerQuery, type ServerQuery } from './serverQueries';
import { useIsSmallHours, useSettledDay, useToday, useUtcOffset } from './status';
import { useView } from './useView';

interface RangeEntries extends Omit<ServerQuery<unknown>, 'data'> {
  entries: TaskEntry[];
  /** The days older than the cache are still on their way. */
  isLoading: boolean;
}

function ofChild(entries: TaskEntry[], childId?: string): TaskEntry[] {
  return entries.filter(({ instance }) => childId === undefined || instance.childId === childId);
}

function pick(view: FamilyView, wantsDay: (day: Day) => boolean, childId?: string): TaskEntry[] {
  const days = Object.entries(view.entriesByDay);
  return ofChild(
    days.flatMap(([day, entries]) => (wantsDay(day) ? entries : [])),
    childId,
  );
}

/** From this day on the cache holds every instance. Of earlier days it holds only some. */
function useFirstWholeDay(): Day {
  return firstCachedDay(useSettledDay());
}

export function useDayEntries(day: Day, childId?: string): TaskEntry[] {
  return useView((view) => pick(view, (other) => other === day, childId));
}

/** Wakes its caller only when the summary changes, and not for every mark. */
export function useTodaySummary<Summary>(sum: (entries: TaskEntry[]) => Summary): Summary {
  const clock = { today: useToday(), utcOffsetMinutes: useUtcOffset() };
  return useView((view) => sum(todayEntriesOf(view, clock)));
}

export function useTodayEntries(childId: string): TaskEntry[] {
  return useTodaySummary((entries) => ofChild(entries, childId));
}

export function useTodayTally(childId: string): Tally {
  return useTodaySummary((entries) =>
    tallyOf(ofChild(entries, childId).map(({ instance }) => instance)),
  );
}

/** Empty outside the small hours. */
export function useLastEveningEntries(childId?: string): TaskEntry[] {
  const clock = { today: useToday(), utcOffsetMinutes: useUtcOffset() };
  const isSmallHours = useIsSmallHours();
  return useView((view) =>
    isSmallHours ? ofChild(lastEveningEntriesOf(view, clock), childId) : [],
  );
}

/** Of every day that the cache has any. */
export function useCachedEntries(childId: string): TaskEntry[] {
  return useView((view) => pick(view, () => true, childId));
}

const claimsAmong = dayFilter(({ instance }) => instance.status === 'claimed');

/** The claims of every day, oldest first. */
export function useClaims(childId?: string): TaskEntry[] {
  return useView(({ entriesByDay }) =>
    ofChild(Object.values(entriesByDay).flatMap(claimsAmong), childId),
  );
}

/** The present state of entries that were picked earlier, without those that are gone. */
export function useLatestEntries(picked: readonly TaskEntry[]): TaskEntry[] {
  return useView(({ entriesByDay }) =>
    picked.flatMap(
      ({ instance: { id, date } }) =>
        entriesByDay[date]?.find(({ instance }) => instance.id === id) ?? [],
    ),
  );
}

/** Any range of a child's days. Those older than the cache are read from the server. */
export function useRangeEntries(childId: string, range: DayRange): RangeEntries {
  const lastOldDay = shiftDay(useFirstWholeDay(), -1);
  const to = range.to < lastOldDay ? range.to : lastOldDay;
  const needsServer = range.from <= to;
  const { data, failure, retry } = useServerQuery(
    needsServer ? ['instances', childId, range.from, to] : null,
    () => readInstances(childId, range.from, to),
  );
  const cached = useView((view) => pick(view, (day) => isWithin(day, range), childId));
  const tasksById = useTasksById();

  const entries = useMemo(() => {
    if (!data) return cached;
    // Every later change and every unsent mark is in the view, so its rows win.
    const rows = [...data, ...cached.map(({ instance }) => instance)];
    return entriesOf([...new Map(rows.map((row) => [row.id, row])).values()], tasksById);
  }, [data, cached, tasksById]);

  return { entries, isLoading: needsServer && !data && !failure, failure, retry };
}

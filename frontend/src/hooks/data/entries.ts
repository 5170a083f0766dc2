import {
  entriesOf,
  firstCachedDay,
  isWithin,
  shiftDay,
  type Day,
  type DayRange,
  type FamilyView,
  type TaskEntry,
} from '@aile-panosu/core';
import { useMemo } from 'react';
import { readInstances } from '../../services/sync/serverQueries';
import { useFamilyStore } from '../../store/familyStore';
import { useServerQuery, type ServerQuery } from './serverQueries';
import { useToday } from './status';
import { useView } from './useView';

interface RangeEntries extends Omit<ServerQuery<unknown>, 'data'> {
  entries: TaskEntry[];
  /** The days older than the cache are still on their way. */
  isLoading: boolean;
}

function pick(view: FamilyView, wantsDay: (day: Day) => boolean, childId?: string): TaskEntry[] {
  return Object.entries(view.entriesByDay)
    .flatMap(([day, entries]) => (wantsDay(day) ? entries : []))
    .filter(({ instance }) => childId === undefined || instance.childId === childId);
}

/** From this day on the cache holds every instance. Of earlier days it holds only some. */
function useFirstWholeDay(): Day {
  const today = useToday();
  return firstCachedDay(useFamilyStore(({ cache }) => cache?.today ?? today));
}

export function useDayEntries(day: Day, childId?: string): TaskEntry[] {
  return useView((view) => pick(view, (other) => other === day, childId));
}

export function useEntryCount(day: Day): number {
  return useView(({ entriesByDay }) => entriesByDay[day]?.length ?? 0);
}

export function useCachedEntries(childId?: string): TaskEntry[] {
  const firstDay = useFirstWholeDay();
  return useView((view) => pick(view, (day) => day >= firstDay, childId));
}

/** The claims of every day, oldest first. */
export function useClaims(): TaskEntry[] {
  return useView(({ entriesByDay }) =>
    Object.values(entriesByDay).flatMap((entries) =>
      entries.filter(({ instance }) => instance.status === 'claimed'),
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
  const tasksById = useView((view) => view.tasksById);

  const entries = useMemo(() => {
    if (!data) return cached;
    // Every later change and every unsent mark is in the view, so its rows win.
    const rows = [...data, ...cached.map(({ instance }) => instance)];
    return entriesOf([...new Map(rows.map((row) => [row.id, row])).values()], tasksById);
  }, [data, cached, tasksById]);

  return { entries, isLoading: needsServer && !data && !failure, failure, retry };
}

import { useLastEveningEntries, useTodayEntries, type TaskEntry } from '../../hooks/data';

/** What a child's page shows. A task that was set aside is nowhere on it. */
export function useOwnEntries(childId: string): Record<'lastEvening' | 'today', TaskEntry[]> {
  return {
    lastEvening: useLastEveningEntries(childId),
    today: useTodayEntries(childId).filter(({ instance }) => !instance.skipped),
  };
}

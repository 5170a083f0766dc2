import { useLastEveningEntries, useTodayEntries, type TaskEntry } from '../../hooks/data';

const isNeeded = ({ instance }: TaskEntry): boolean => !instance.skipped;

/** What a child's page shows. A task that was set aside is nowhere on it, and none is there twice. */
export function useOwnEntries(childId: string): Record<'lastEvening' | 'today', TaskEntry[]> {
  const lastEvening = useLastEveningEntries(childId).filter(isNeeded);
  const today = useTodayEntries(childId).filter(
    (entry) => isNeeded(entry) && !lastEvening.some(({ task }) => task === entry.task),
  );
  return { lastEvening, today };
}

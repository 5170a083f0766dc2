import { statsOf, type DayRange, type RangeStats } from '@aile-panosu/core';
import { useMemo } from 'react';
import { useRangeEntries, useRestDays } from './data';
import type { ServerQuery } from './data/serverQueries';

/** No data until the whole range is there: the cached part of a month would give wrong figures. */
export function useRangeStats(childId: string, { from, to }: DayRange): ServerQuery<RangeStats> {
  const { entries, isLoading, failure, retry } = useRangeEntries(childId, { from, to });
  const restDays = useRestDays(childId);
  const stats = useMemo(() => {
    const instances = entries.map(({ instance }) => instance);
    return statsOf({ from, to }, instances, restDays);
  }, [from, to, entries, restDays]);
  return { data: isLoading || failure ? undefined : stats, failure, retry };
}

import { figuresOf, type DayRange, type RangeFigures } from '@aile-panosu/core';
import { useMemo } from 'react';
import { useRangeEntries, useRestDays } from './data';
import type { ServerRead } from './data/serverReads';

/** No data until the whole range is there: the cached part of a month would give wrong figures. */
export function useRangeFigures(childId: string, { from, to }: DayRange): ServerRead<RangeFigures> {
  const { entries, isLoading, failure, retry } = useRangeEntries(childId, { from, to });
  const restDays = useRestDays(childId);
  const figures = useMemo(() => {
    const instances = entries.map(({ instance }) => instance);
    return figuresOf({ from, to }, instances, restDays);
  }, [from, to, entries, restDays]);
  return { data: isLoading || failure ? undefined : figures, failure, retry };
}

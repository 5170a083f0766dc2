import type { Day, Slot } from '@aile-panosu/core';
import { useClockStore } from '../../store/clockStore';
import { useFamilyStore, utcOffsetOf } from '../../store/familyStore';
import { useQueueStore } from '../../store/queueStore';

export const useToday = (): Day => useClockStore(({ today }) => today);

export const useCurrentSlot = (): Slot => useClockStore(({ slot }) => slot);

export const useIsSmallHours = (): boolean => useClockStore(({ isSmallHours }) => isSmallHours);

/** The server's today, as the phone last heard it. */
export function useSettledDay(): Day {
  const today = useToday();
  return useFamilyStore(({ cache }) => cache?.today ?? today);
}

/** The family's offset from UTC, in minutes. */
export const useUtcOffset = (): number => useFamilyStore(utcOffsetOf);

/** False until the first sync has ended or a stored cache was read. */
export const useHasSynced = (): boolean => useFamilyStore(({ cache }) => cache !== null);

export const useUnsentMarkCount = (): number => useQueueStore(({ marks }) => marks.length);

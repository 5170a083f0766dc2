import { isInSmallHours, slotAt, wallClockAt, type Day, type Slot } from '@aile-panosu/core';
import { create } from 'zustand';
import { useFamilyStore, utcOffsetOf } from './familyStore';

interface ClockState {
  /** How far the server's clock is ahead of the phone's. */
  skewMs: number;
  /** The family's day and time slot. */
  today: Day;
  slot: Slot;
  /** The day has turned, and the family may still be up from the evening before. */
  isSmallHours: boolean;
}

export const useClockStore = create<ClockState>(() => {
  const { day, time } = wallClockAt(Date.now(), utcOffsetOf(useFamilyStore.getState()));
  return { skewMs: 0, today: day, slot: slotAt(time), isSmallHours: isInSmallHours(time) };
});

import type { FamilyCache } from '@aile-panosu/core';
import { create } from 'zustand';

interface FamilyState {
  /** The server's rows. Null until a first sync has ended or a stored cache was read. */
  cache: FamilyCache | null;
}

export const useFamilyStore = create<FamilyState>(() => ({ cache: null }));

/** The family's offset in minutes, or the phone's own until the family's is known. */
export function utcOffsetOf({ cache }: FamilyState): number {
  return cache?.utcOffsetMinutes ?? -new Date().getTimezoneOffset();
}

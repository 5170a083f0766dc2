import type { Day } from '@aile-panosu/core';
import { create } from 'zustand';
import { persistStore } from '../storage/persistStore';

/** The last day on which this phone showed the Board. */
export const useVisitStore = create<{ lastVisit: Day | null }>(() => ({ lastVisit: null }));

export function recordVisit(today: Day): void {
  useVisitStore.setState({ lastVisit: today });
}

export function restoreVisits(): Promise<void> {
  return persistStore('aile.visit', useVisitStore);
}

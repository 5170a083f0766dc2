import type { Day } from '@aile-panosu/core';
import { create } from 'zustand';
import { keepOnPhone } from '../storage/keepOnPhone';

/** The last day on which this phone showed the Board. */
export const useVisitStore = create<{ lastVisit: Day | null }>(() => ({ lastVisit: null }));

export function noteVisit(today: Day): void {
  useVisitStore.setState({ lastVisit: today });
}

export function restoreVisits(): Promise<void> {
  return keepOnPhone('aile.visit', useVisitStore);
}

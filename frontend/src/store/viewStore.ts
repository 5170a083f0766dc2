import {
  EMPTY_VIEW,
  overlayMarks,
  projectCache,
  viewOf,
  type FamilyCache,
  type FamilyView,
} from '@aile-panosu/core';
import { create } from 'zustand';
import { useClockStore } from './clockStore';
import { useFamilyStore } from './familyStore';
import { useQueueStore } from './queueStore';

interface ViewState {
  /** The cache, carried forward to today, with the queue laid over it. */
  preview: FamilyCache | null;
  /** The preview, arranged for screens. */
  view: FamilyView;
}

/** Follows the cache, the queue and the clock. Nothing else writes to it. */
export const useViewStore = create<ViewState>(() => ({ preview: null, view: EMPTY_VIEW }));

export function readFamilyView(): FamilyView {
  return useViewStore.getState().view;
}

/** Kept between taps, since naming the instances of new days takes a hash for each. */
let projected: FamilyCache | null = null;

function show(preview: FamilyCache | null): void {
  useViewStore.setState({
    preview,
    view: preview ? viewOf(preview, readFamilyView()) : EMPTY_VIEW,
  });
}

function rebuild(): void {
  const { cache } = useFamilyStore.getState();
  projected = cache && projectCache(cache, useClockStore.getState().today);
  show(projected && overlayMarks(projected, useQueueStore.getState().marks));
}

useFamilyStore.subscribe(rebuild);
useClockStore.subscribe(({ today }, before) => {
  if (today !== before.today) rebuild();
});
useQueueStore.subscribe(({ marks }, before) => {
  if (marks === before.marks) return;
  // A tap adds one mark to the preview, however long the queue has grown.
  const hasOnlyGrown = before.marks.every((mark, index) => mark === marks[index]);
  const base = hasOnlyGrown ? useViewStore.getState().preview : projected;
  show(base && overlayMarks(base, hasOnlyGrown ? marks.slice(before.marks.length) : marks));
});
rebuild();

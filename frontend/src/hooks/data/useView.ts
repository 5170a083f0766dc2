import type { FamilyView } from '@aile-panosu/core';
import { useShallow } from 'zustand/react/shallow';
import { useViewStore } from '../../store/viewStore';

/** A row or a list from the view. A list keeps its identity for as long as its items do. */
export function useView<Selected>(select: (view: FamilyView) => Selected): Selected {
  return useViewStore(useShallow(({ view }) => select(view)));
}

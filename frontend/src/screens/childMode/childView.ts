import type { AgeBand, Child } from '@aile-panosu/core';

/** Whom a part of child mode speaks to. */
export interface ChildViewProps {
  child: Child;
  band: AgeBand;
}

/** A teenager gets lists and plain icons, with no mascot and no scenery. */
export const isTeen = (band: AgeBand): boolean => band === '13+';

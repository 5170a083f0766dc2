import type { ChildIdentity } from '@aile-panosu/core';
import { useState } from 'react';
import { useRoster } from './data';

/** The child whom a screen shows: the chosen one, or the first where that one is gone. */
export function useChosenChild(
  initialId?: string,
): [ChildIdentity | undefined, (childId: string) => void] {
  const children = useRoster();
  const [chosenId, choose] = useState(initialId);
  return [children.find(({ id }) => id === chosenId) ?? children[0], choose];
}

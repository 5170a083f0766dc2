import type { Child } from '@aile-panosu/core';
import { useState } from 'react';
import { useChildren } from './data';

/** The child whom a screen shows: the chosen one, or the first where that one is gone. */
export function useChosenChild(initialId?: string): [Child | undefined, (childId: string) => void] {
  const children = useChildren();
  const [chosenId, choose] = useState(initialId);
  return [children.find(({ id }) => id === chosenId) ?? children[0], choose];
}

import { useDeferredValue } from 'react';
import { useIsWide } from './useIsWide';

/** While it is true, a phone leaves out what lies below the fold. The rest follows at once. */
export function useIsFirstFrame(): boolean {
  const isFirst = useDeferredValue(false, true);
  return !useIsWide() && isFirst;
}

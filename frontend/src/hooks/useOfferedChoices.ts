import { useDeferredValue, useEffect } from 'react';

/** Drops a choice that is no longer offered, such as a child whom the other parent has deleted. */
export function useOfferedChoices<Value>(
  chosen: readonly Value[],
  offered: readonly Value[],
  onChange: (chosen: Value[]) => void,
): void {
  const left = chosen.filter((value) => offered.includes(value));
  const hasGone = left.length < chosen.length;
  // One render later, so that an untouched form first follows its stored row and stays clean.
  const isStillChosen = useDeferredValue(hasGone) && hasGone;
  useEffect(() => {
    if (isStillChosen) onChange(left);
  });
}

import { useState } from 'react';
import type { Action } from './useAction';

/** For a form whose tabs share one button: a failure shows only on the tab where it happened. */
export function useActionOfTab<Tab>(tab: Tab, action: Action<[]>): Action<[]> {
  const [ranOn, setRanOn] = useState(tab);
  function run(): Promise<void> {
    setRanOn(tab);
    return action.run();
  }
  return { ...action, run, failure: ranOn === tab ? action.failure : null };
}

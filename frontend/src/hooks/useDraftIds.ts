import { useState } from 'react';
import { newId } from '../services/ids';

/** Ids that stay the same while a form is open, so that saving again after a time-out makes no twin. */
export function useDraftIds(): (key?: string) => string {
  const [ids] = useState(() => new Map<string, string>());
  return (key = '') => {
    const id = ids.get(key) ?? newId();
    ids.set(key, id);
    return id;
  };
}

import { useEffect } from 'react';
import { holdUpdates } from '../services/updateHolds';

/** For whatever a reload would take from the screen. */
export function useUpdateHold(isHeld: boolean): void {
  useEffect(() => (isHeld ? holdUpdates() : undefined), [isHeld]);
}

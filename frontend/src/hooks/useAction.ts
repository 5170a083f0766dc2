import { useRef, useState } from 'react';
import { errorMessageOf } from '../services/errorMessages';
import { showToast } from '../store/toastStore';
import { useUpdateHold } from './useUpdateHold';

export interface Action<Inputs extends unknown[]> {
  /** Never rejects. A second tap while it runs does nothing. */
  run: (...inputs: Inputs) => Promise<void>;
  isBusy: boolean;
  failure: string | null;
}

/**
 * Work that needs the server, with its spinner and its failure in Turkish.
 * Where the screen has no place for the failure, `asToast` shows it as a toast.
 */
export function useAction<Inputs extends unknown[]>(
  work: (...inputs: Inputs) => Promise<unknown>,
  { asToast = false } = {},
): Action<Inputs> {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  useUpdateHold(isBusy);

  async function run(...inputs: Inputs): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await work(...inputs);
    } catch (error) {
      if (asToast) showToast(errorMessageOf(error), 'problem');
      else setFailure(errorMessageOf(error));
    }
    isRunning.current = false;
    setBusy(false);
  }

  return { run, isBusy, failure };
}

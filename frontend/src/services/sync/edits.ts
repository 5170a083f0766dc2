import type { ChangeSet } from '@aile-panosu/core';
import { hasErrorCode, ignoreRequestError } from '../../api/requestError';
import { withClockSync } from '../clock';
import { refreshOwnParent } from '../session';
import { applyChanges, trySync } from './changes';

/** Some refusals show that the phone is behind. It catches up first, so the screen can offer a way on. */
async function catchUpAndRethrow(error: unknown): Promise<never> {
  if (hasErrorCode(error, 'consent_required')) await refreshOwnParent();
  if (hasErrorCode(error, 'not_found', 'not_deleted', 'already_decided', 'price_changed'))
    await trySync();
  throw error;
}

/** Rejects only where the edit itself failed, and not for the sync that may follow it. */
export async function applyEdit(send: () => Promise<ChangeSet>): Promise<void> {
  const changes = await withClockSync(send).catch(catchUpAndRethrow);
  await applyChanges(changes).catch(ignoreRequestError);
}

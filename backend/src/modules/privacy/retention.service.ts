import type { Backend } from '../../context';
import { inTransaction } from '../../database/transaction';
import { HOUR_MS } from '../../utils/clock';
import { logFault } from '../../utils/log';
import { endIdleSessions } from '../accounts/sessions.service';
import { runChange } from '../changes/changes.service';
import { listFamiliesWithChildDeletedBy } from '../children/children.repository';
import { purgeCutoff, purgeOverdueChildren } from '../days/purge.service';
import { findFamily } from '../families/families.repository';

async function sweep(backend: Backend): Promise<void> {
  await endIdleSessions(backend);
  for (const id of await listFamiliesWithChildDeletedBy(backend.database.db, purgeCutoff())) {
    await inTransaction(backend, async (tx) => {
      await tx.lock(id);
      const family = await findFamily(tx.db, 'id', id);
      if (family) await runChange(tx, family, purgeOverdueChildren);
    });
  }
}

/**
 * Erases what has outlived its time, now and every hour, whether or not anyone opens the app.
 * Returns the function that stops it.
 */
export function startRetentionSweeps(backend: Backend): () => Promise<void> {
  const onFault = (error: unknown): void => logFault(backend.log, error, 'the retention sweep');
  // The last run may have been killed between an erasure and its scrub.
  let latest = backend.database.transact(({ scrub }) => Promise.resolve(scrub())).catch(onFault);
  function queueSweep(): void {
    latest = latest.then(() => sweep(backend)).catch(onFault);
  }
  queueSweep();
  const timer = setInterval(queueSweep, HOUR_MS);
  return () => {
    clearInterval(timer);
    return latest;
  };
}

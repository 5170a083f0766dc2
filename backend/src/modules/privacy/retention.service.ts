import { ALL_KINDS, LIMITS, type Instant } from '@aile-panosu/core';
import type { Backend } from '../../context';
import { inTransaction } from '../../database/transaction';
import { DAY_MS, HOUR_MS, instantNow, isClockPlausible } from '../../utils/clock';
import { logFault } from '../../utils/log';
import { endSessionsUnusedSince } from '../accounts/sessions.service';
import { runChange } from '../changes/changes.service';
import { listFamiliesWithChildDeletedBy } from '../children/children.repository';
import { findFamily } from '../families/families.repository';
import { eraseRow } from '../rows/erasure.repository';
import type { FamilyChange } from '../rows/familyChange';
import { listRows } from '../rows/rows.repository';
import { findClockReading, saveClockReading } from './retention.repository';

const SESSION_IDLE_DAYS = 180;

async function eraseChildrenDeletedBy(change: FamilyChange, cutoff: Instant): Promise<void> {
  for (const child of await listRows(change, 'children')) {
    if (child.deletedAt && child.deletedAt <= cutoff) await eraseRow(change, 'children', child);
  }
}

async function sweep(backend: Backend, nowMs: number): Promise<void> {
  const daysAgo = (days: number): Instant => new Date(nowMs - days * DAY_MS).toISOString();
  await endSessionsUnusedSince(backend, daysAgo(SESSION_IDLE_DAYS));
  const cutoff = daysAgo(LIMITS.purgeAfterDays);
  for (const id of await listFamiliesWithChildDeletedBy(backend.database.db, cutoff)) {
    await inTransaction(backend, async (tx) => {
      await tx.lock(id);
      const family = await findFamily(tx.db, 'id', id);
      if (family) await runChange(tx, family, (change) => eraseChildrenDeletedBy(change, cutoff));
    });
  }
}

/** Goes by a reading that is at least an hour old, so one wrong reading erases nothing. */
async function readClockAndSweep(backend: Backend, now: Instant): Promise<void> {
  const earlierMs = Date.parse((await findClockReading(backend.database.db)) ?? '');
  const apartMs = Date.parse(now) - earlierMs;
  // Kept, so that a server which is restarted every few minutes gets its two readings too.
  if (apartMs >= 0 && apartMs < HOUR_MS) return;
  await backend.database.transact(({ db }) => saveClockReading(db, now));
  if (apartMs > 0) await sweep(backend, earlierMs);
}

/**
 * Erases what has outlived its time, now and every hour, whether or not anyone opens the app.
 * Returns the function that stops it.
 */
export function startRetentionSweeps(backend: Backend): () => Promise<void> {
  const onFault = (error: unknown): void => logFault(backend.log, error, 'the retention sweep');
  // The last run may have been killed between an erasure and its scrub.
  let latest = backend.database
    .transact(({ scrub }) => Promise.resolve(scrub('accounts', ...ALL_KINDS)))
    .catch(onFault);
  function queueSweep(): void {
    if (!isClockPlausible()) return;
    const now = instantNow();
    latest = latest.then(() => readClockAndSweep(backend, now)).catch(onFault);
  }
  queueSweep();
  const timer = setInterval(queueSweep, HOUR_MS);
  return () => {
    clearInterval(timer);
    return latest;
  };
}

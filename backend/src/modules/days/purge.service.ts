import { LIMITS, type Instant } from '@aile-panosu/core';
import { DAY_MS, instantNow } from '../../utils/clock';
import { eraseRow } from '../rows/erasure.repository';
import type { FamilyChange } from '../rows/familyChange';
import { listRows } from '../rows/rows.repository';

/** A child who was deleted at this instant or earlier is due to be erased. */
export function purgeCutoff(): Instant {
  return instantNow(-LIMITS.purgeAfterDays * DAY_MS);
}

export async function purgeOverdueChildren(change: FamilyChange): Promise<void> {
  const cutoff = purgeCutoff();
  for (const child of await listRows(change, 'children')) {
    if (child.deletedAt && child.deletedAt <= cutoff) await eraseRow(change, 'children', child);
  }
}

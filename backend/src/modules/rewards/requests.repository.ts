import { ROW_KINDS, type RedemptionDraft } from '@aile-panosu/core';
import { sql } from 'kysely';
import type { Db, Records } from '../../database/tables';

type Found = Promise<Records['redemptions'] | undefined>;

export function findOldestWaiting(db: Db, { childId, rewardId }: RedemptionDraft): Found {
  return db
    .selectFrom('redemptions')
    .selectAll()
    .where('childId', '=', childId)
    .where('status', '=', sql.lit('requested'))
    .where('rewardId', '=', rewardId)
    .execute()
    .then((rows) => rows.sort(ROW_KINDS.redemptions.order).at(-1));
}

export function findSettledWith(db: Db, { id, childId }: RedemptionDraft): Found {
  return db
    .selectFrom('redemptions')
    .selectAll()
    .where('settledWith', '=', id)
    .where('childId', '=', childId)
    .executeTakeFirst();
}

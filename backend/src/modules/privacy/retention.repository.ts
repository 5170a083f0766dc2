import type { Instant } from '@aile-panosu/core';
import type { Db } from '../../database/tables';

export async function findClockReading(db: Db): Promise<Instant | undefined> {
  return (await db.selectFrom('clockReadings').select('readAt').executeTakeFirst())?.readAt;
}

export async function saveClockReading(db: Db, readAt: Instant): Promise<void> {
  await db
    .insertInto('clockReadings')
    .values({ id: 'retention', readAt })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ readAt }))
    .execute();
}

import { firstCachedDay, firstCachedInstant, type Day, type DayRange } from '@aile-panosu/core';
import { sql } from 'kysely';
import { compileOnce } from '../../database/compileOnce';
import type { Db, InstanceRecord } from '../../database/tables';

const selectInstances = compileOnce((db, { childId, from, to }: DayRange & { childId: string }) =>
  db
    .selectFrom('instances')
    .selectAll()
    .where('childId', '=', childId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date'),
);

/** Hidden ones too. */
export function listInstances(db: Db, childId: string, days: DayRange): Promise<InstanceRecord[]> {
  return selectInstances(db, { ...days, childId });
}

/** The instances from before the cached days that a phone keeps: waiting, or ticked since. */
export async function listOldKeptInstances(
  db: Db,
  childId: string,
  today: Day,
): Promise<InstanceRecord[]> {
  const ofChild = db.selectFrom('instances').selectAll().where('childId', '=', childId);
  // Each part has its own index. One on the date would lead through years of rows.
  const parts = ofChild
    .where('status', '=', sql.lit('claimed'))
    .unionAll(
      ofChild
        .where(sql<boolean>`"once"`)
        .where('status', '=', 'pending')
        .where('droppedAt', 'is', null),
    )
    .unionAll(ofChild.where('doneAt', '>=', firstCachedInstant(today)));
  const firstDay = firstCachedDay(today);
  return (await parts.execute()).filter(({ date }) => date < firstDay);
}

export async function findOutermostDay(
  db: Db,
  childId: string,
  end: 'min' | 'max',
): Promise<Day | null> {
  const { day } = await db
    .selectFrom('instances')
    .select(({ fn }) => fn[end]<Day | null>('date').as('day'))
    .where('childId', '=', childId)
    .executeTakeFirstOrThrow();
  return day;
}

import type { Day, DayRange } from '@aile-panosu/core';
import type { Db, InstanceRecord } from '../../database/tables';

/** Hidden ones too. */
export function listInstances(
  db: Db,
  childId: string,
  { from, to }: DayRange,
): Promise<InstanceRecord[]> {
  return db
    .selectFrom('instances')
    .selectAll()
    .where('childId', '=', childId)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .execute();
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

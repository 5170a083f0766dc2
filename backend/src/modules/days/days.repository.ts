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

export async function findFirstDay(db: Db, childId: string): Promise<Day | null> {
  const { first } = await db
    .selectFrom('instances')
    .select(({ fn }) => fn.min<Day | null>('date').as('first'))
    .where('childId', '=', childId)
    .executeTakeFirstOrThrow();
  return first;
}

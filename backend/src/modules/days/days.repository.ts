import type { Day, DayRange } from '@aile-panosu/core';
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

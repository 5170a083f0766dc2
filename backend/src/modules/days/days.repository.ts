import {
  firstCachedDay,
  firstCachedInstant,
  type Day,
  type DayRange,
  type Task,
} from '@aile-panosu/core';
import { sql } from 'kysely';
import { compileOnce } from '../../database/compileOnce';
import type { Db, InstanceRecord } from '../../database/tables';

/** As its index has it. With a parameter, SQLite would not use that index. */
const IS_ONE_OFF = sql<boolean>`"once"`;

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
      ofChild.where(IS_ONE_OFF).where('status', '=', 'pending').where('droppedAt', 'is', null),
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

/** More than one where the task's date was moved. */
export function listOneOffInstances(db: Db, { id, childId }: Task): Promise<InstanceRecord[]> {
  return db
    .selectFrom('instances')
    .selectAll()
    .where('childId', '=', childId)
    .where(IS_ONE_OFF)
    .where('taskId', '=', id)
    .execute();
}

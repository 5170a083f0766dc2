import { NO_STREAKS, type Day, type DayRange, type Streaks } from '@aile-panosu/core';
import { compileOnce } from '../../database/compileOnce';
import type { Db, TallyRecord } from '../../database/tables';

interface FromDay {
  childId: string;
  from: Day;
}

/** A child's tallies from a day on, in order, led by the last one before that day. */
export const listTalliesAround = compileOnce((db, { childId, from }: FromDay) => {
  const tallies = db.selectFrom('tallies').where('childId', '=', childId);
  const previous = tallies.where('date', '<', from).select(({ fn }) => fn.max('date').as('date'));
  return tallies
    .selectAll()
    .where('date', '>=', (value) => value.fn.coalesce(previous, value.val(from)))
    .orderBy('date');
});

export const saveTally = compileOnce((db, tally: TallyRecord) => {
  const { childId, date, scheduled, done, forgiven, current, best } = tally;
  const figures = { scheduled, done, forgiven, current, best };
  return db
    .insertInto('tallies')
    .values({ childId, date, ...figures })
    .onConflict((conflict) => conflict.columns(['childId', 'date']).doUpdateSet(figures));
});

export const listRestDaysFrom = compileOnce<FromDay, DayRange>((db, { childId, from }) =>
  db
    .selectFrom('restDays')
    .select(['from', 'to'])
    .where('childId', '=', childId)
    .where('to', '>=', from),
);

export async function findStreaks(db: Db, childId: string): Promise<Streaks> {
  const latest = await db
    .selectFrom('tallies')
    .select(['current', 'best'])
    .where('childId', '=', childId)
    .orderBy('date', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest ?? NO_STREAKS;
}

export const listTallies = compileOnce((db, { childId, from, to }: FromDay & DayRange) =>
  db
    .selectFrom('tallies')
    .selectAll()
    .where('childId', '=', childId)
    .where('date', '>=', from)
    .where('date', '<=', to),
);

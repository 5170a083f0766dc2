import type { Bonus, Child, Redemption, TaskInstance } from '../model/entities';

export type ChildTotals = Pick<
  Child,
  'pointsBalance' | 'pointsSpent' | 'pointsReturned' | 'doneCount'
>;

export const ZERO_TOTALS: ChildTotals = {
  pointsBalance: 0,
  pointsSpent: 0,
  pointsReturned: 0,
  doneCount: 0,
};

type PointsRow = TaskInstance | Redemption | Bonus;

/** What a row adds to its child's totals. */
function shareOf(row: PointsRow): Partial<ChildTotals> {
  if (!('status' in row)) return { pointsBalance: row.points };
  switch (row.status) {
    case 'done':
      return { pointsBalance: row.pointsAwarded, doneCount: 1 };
    case 'requested':
      return { pointsBalance: -row.cost };
    case 'approved':
      return { pointsBalance: -row.cost, pointsSpent: row.cost };
    case 'declined':
      return { pointsReturned: row.cost };
    case 'pending':
    case 'claimed':
    case 'missed':
      return {};
  }
}

/**
 * The only way in which a balance moves, on the server and in a phone's preview alike.
 * Takes the rows that were written, as they were and as they are now.
 */
export function moveBalance<Totals extends ChildTotals>(
  child: Totals,
  before: readonly PointsRow[],
  after: readonly PointsRow[],
): Totals {
  const moved = { ...child };
  function add(row: PointsRow, sign: 1 | -1): void {
    for (const [total, share] of Object.entries(shareOf(row))) {
      moved[total as keyof ChildTotals] += sign * share;
    }
  }
  for (const row of before) add(row, -1);
  for (const row of after) add(row, 1);
  return moved;
}

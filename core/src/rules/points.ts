import type { Child, Redemption, TaskInstance } from '../model/entities';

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

type PointsRow = TaskInstance | Redemption;

/** What a row adds to its child's totals. */
function shareOf(row: PointsRow): Partial<ChildTotals> {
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

export interface PointsSummary {
  earned: number;
  /** In requests that wait for a parent. */
  setAside: number;
  spent: number;
  /** Set aside once, and given back. It is part of the balance again. */
  returned: number;
}

/** Explains a balance: it is what was earned, less what is set aside and what was spent. */
export function pointsSummaryOf(child: Child, redemptions: readonly Redemption[]): PointsSummary {
  const setAside = redemptions
    .filter(({ childId, status }) => childId === child.id && status === 'requested')
    .reduce((sum, { cost }) => sum + cost, 0);
  const { pointsBalance, pointsSpent: spent, pointsReturned: returned } = child;
  return { earned: pointsBalance + setAside + spent, setAside, spent, returned };
}

import type { Child, Redemption } from '../model/entities';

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

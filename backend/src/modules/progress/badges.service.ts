import { randomUUID } from 'node:crypto';
import { AREAS, badgesDue, type BadgeKey } from '@aile-panosu/core';
import type { ChildRecord } from '../../database/tables';
import type { FamilyChange } from '../rows/familyChange';
import { insertRows, listRows } from '../rows/rows.repository';
import type { BestStreak } from './streaks.service';

function badgesOf(child: ChildRecord, bestStreak: number): BadgeKey[] {
  return badgesDue({
    doneCount: child.doneCount,
    bestStreak,
    // Every reward costs something, and only the first has a badge.
    approvedRewards: Math.sign(child.pointsSpent),
    bestAreaCount: Math.max(...AREAS.map((area) => child[`${area}Done`])),
  });
}

/** Awards the badges whose targets this change has reached. None is ever taken back. */
export async function awardBadges(
  change: FamilyChange,
  before: ChildRecord,
  after: ChildRecord,
  bestStreak: BestStreak = { before: 0, after: 0 },
): Promise<void> {
  const dueBefore = badgesOf(before, bestStreak.before);
  const reached = badgesOf(after, bestStreak.after).filter((key) => !dueBefore.includes(key));
  if (reached.length === 0) return;

  const held = await listRows(change, 'badges', { childId: after.id });
  const awards = reached
    .filter((key) => !held.some(({ badgeKey }) => badgeKey === key))
    .map((badgeKey) => ({ id: randomUUID(), childId: after.id, badgeKey, awardedAt: change.now }));
  await insertRows(change, 'badges', awards);
}

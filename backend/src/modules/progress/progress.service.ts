import {
  AREAS,
  EMPTY_TALLY,
  moveBalance,
  requiredTallyOf,
  type Area,
  type Bonus,
  type Day,
  type Redemption,
  type Streaks,
  type Tally,
} from '@aile-panosu/core';
import type { ChildRecord, InstanceRecord } from '../../database/tables';
import { isHidden, type FamilyChange } from '../rows/familyChange';
import { updateRow } from '../rows/rows.repository';
import { requireChild } from '../rows/rows.service';
import { awardBadges } from './badges.service';
import { findStreaks } from './progress.repository';
import { addTallies, recomputeStreaks } from './streaks.service';

interface InstanceChanges {
  /** The earliest day whose part in a streak may have changed. */
  from: Day;
  /** The instances that were written, as they were and as they are now. */
  before?: InstanceRecord[];
  after?: InstanceRecord[];
}

function countDone(instances: InstanceRecord[], area: Area): number {
  return instances.filter((instance) => instance.status === 'done' && instance.area === area)
    .length;
}

/** Brings a child's balance, counts, streaks and badges in step with their instances. */
export async function recordProgress(
  change: FamilyChange,
  child: ChildRecord,
  { from, before = [], after = [] }: InstanceChanges,
): Promise<void> {
  const shifts = new Map<Day, Tally>();
  function shiftTally(instance: InstanceRecord, sign: 1 | -1): void {
    if (isHidden(instance)) return;
    const { date } = instance;
    shifts.set(
      date,
      addTallies(shifts.get(date) ?? EMPTY_TALLY, requiredTallyOf([instance]), sign),
    );
  }
  for (const instance of before) shiftTally(instance, -1);
  for (const instance of after) shiftTally(instance, 1);

  const totals = moveBalance(child, before, after);
  for (const area of AREAS) {
    totals[`${area}Done`] += countDone(after, area) - countDone(before, area);
  }

  const bestStreak = await recomputeStreaks(change, child.id, from, shifts);
  const updated = await updateRow(change, 'children', child, totals);
  await awardBadges(change, child, updated, bestStreak);
}

/** The same for a request or an Aferin, as it was and as it is now. */
export async function recordPoints(
  change: FamilyChange,
  child: ChildRecord,
  before: (Redemption | Bonus)[],
  after: (Redemption | Bonus)[],
): Promise<void> {
  const totals = moveBalance(child, before, after);
  await awardBadges(change, child, await updateRow(change, 'children', child, totals));
}

export async function readStreaks(change: FamilyChange, childId: string): Promise<Streaks> {
  await requireChild(change, childId);
  return findStreaks(change.db, childId);
}

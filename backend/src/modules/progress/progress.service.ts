import {
  EMPTY_TALLY,
  moveBalance,
  tallyOf,
  type Day,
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

/** Brings a child's balance, counts, streaks and badges in step with their instances. */
export async function recordProgress(
  change: FamilyChange,
  child: ChildRecord,
  { from, before = [], after = [] }: InstanceChanges,
): Promise<void> {
  const shifts = new Map<Day, Tally>();
  const totals: Partial<ChildRecord> = moveBalance(child, before, after);

  function count(instance: InstanceRecord, sign: 1 | -1): void {
    if (isHidden(instance)) return;
    const { date, status, area } = instance;
    shifts.set(date, addTallies(shifts.get(date) ?? EMPTY_TALLY, tallyOf([instance]), sign));
    if (status !== 'done') return;
    const counter = `${area}Done` as const;
    totals[counter] = (totals[counter] ?? child[counter]) + sign;
  }

  for (const instance of before) count(instance, -1);
  for (const instance of after) count(instance, 1);

  const bestStreak = await recomputeStreaks(change, child.id, from, shifts);
  const updated = await updateRow(change, 'children', child, totals);
  await awardBadges(change, child, updated, bestStreak);
}

export async function readStreaks(change: FamilyChange, childId: string): Promise<Streaks> {
  await requireChild(change, childId);
  return findStreaks(change.db, childId);
}

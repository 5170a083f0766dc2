import { goalStatusOf } from '@aile-panosu/core';
import { CLOCK_TOLERANCE_MS, dayInZone, instantNow } from '../../utils/clock';
import { takeSeq, type FamilyChange } from '../rows/familyChange';
import { listRows, updateRow } from '../rows/rows.repository';
import { rewindDays } from './rewind.service';
import { advanceDays } from './rollover.service';

async function redateGoals(change: FamilyChange, status: 'open' | 'expired'): Promise<void> {
  for (const goal of await listRows(change, 'goals', { status })) {
    // Neither kind of goal is achieved, so its steps need not be read.
    const dated = goalStatusOf(goal.endDate, [], change.family.today);
    if (dated !== status) await updateRow(change, 'goals', goal, { status: dated });
  }
}

/** Brings the family to the day that the clock and its zone give, be that later or earlier. */
export async function settleDays(change: FamilyChange, { hasMoved = false } = {}): Promise<void> {
  const { today: former, timeZone } = change.family;
  const today = dayInZone(change.now, timeZone);
  if (today === former) return;
  const isEarlier = today < former;
  if (isEarlier && dayInZone(instantNow(CLOCK_TOLERANCE_MS), timeZone) >= former) return;

  change.family = { ...change.family, today, settledAt: change.now };
  // A new day is news even to a family with no tasks.
  takeSeq(change);
  if (isEarlier) await rewindDays(change, former, hasMoved);
  else await advanceDays(change, former, hasMoved);
  await redateGoals(change, isEarlier ? 'expired' : 'open');
}

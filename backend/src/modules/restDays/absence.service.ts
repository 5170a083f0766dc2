import {
  absencesOf,
  familyDaysOf,
  firstCachedDay,
  HOME_DAYS,
  isRestDay,
  isWithin,
  shiftDay,
  type Absence,
  type Day,
  type FamilyDay,
} from '@aile-panosu/core';
import { listRestDaysFrom, listTallies } from '../progress/progress.repository';
import type { FamilyChange } from '../rows/familyChange';
import { listRows, updateRow } from '../rows/rows.repository';

/** How far back a long absence is followed. */
const LONGEST_ABSENCE_DAYS = 400;

async function readFamilyDays(change: FamilyChange, from: Day): Promise<FamilyDay[]> {
  const to = shiftDay(change.family.today, -1);
  const days = [];
  for (const { id: childId } of await listRows(change, 'children', { deletedAt: null })) {
    const restDays = await listRestDaysFrom(change.db, { childId, from });
    const tallies = await listTallies(change.db, { childId, from, to });
    days.push(...tallies.filter(({ date }) => !isRestDay(date, restDays)));
  }
  return familyDaysOf(days);
}

/** The absence that a day belongs to. Without a day, the first recent one that has had no answer. */
export async function readAbsence(
  change: FamilyChange,
  { day }: { day?: Day },
): Promise<{ absence: Absence | null }> {
  const { today, absenceAnsweredTo } = change.family;
  const answeredTo = day ? '' : (absenceAnsweredTo ?? '');
  const readUnanswered = async (from: Day): Promise<FamilyDay[]> =>
    (await readFamilyDays(change, from)).filter(({ date }) => date > answeredTo);

  const firstDay = firstCachedDay(day ?? today);
  const days = await readUnanswered(firstDay);
  const near = absencesOf(days).find((absence) => !day || isWithin(day, absence));
  // Only one that has no life at home before it can have begun earlier.
  if (!near || near.from > (days[HOME_DAYS - 1]?.date ?? today)) return { absence: near ?? null };

  const whole = absencesOf(await readUnanswered(shiftDay(firstDay, -LONGEST_ABSENCE_DAYS)));
  return { absence: whole.find((absence) => isWithin(near.to, absence)) ?? near };
}

/** One parent's answer stands for both. */
export async function answerAbsence(change: FamilyChange, { to }: { to: Day }): Promise<void> {
  const { family } = change;
  const latest = [to, family.absenceAnsweredTo ?? to].sort().at(-1) ?? to;
  const absenceAnsweredTo = latest < family.today ? latest : shiftDay(family.today, -1);
  change.family = await updateRow(change, 'families', family, { absenceAnsweredTo });
}

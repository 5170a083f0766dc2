import {
  absencesOf,
  familyDaysOf,
  firstCachedDay,
  HOME_DAYS,
  isRestDay,
  isWithin,
  latestOf,
  shiftDay,
  spanOf,
  type Absence,
  type Day,
  type FamilyDay,
} from '@aile-panosu/core';
import { listRestDaysFrom, listTallies } from '../progress/progress.repository';
import type { FamilyChange } from '../rows/familyChange';
import { listRows, updateRow } from '../rows/rows.repository';

/** How far back a long absence is followed. */
const LONGEST_ABSENCE_DAYS = 400;

interface Search {
  childIds: string[];
  /** The day that the absence must cover, if any. */
  day?: Day;
  answeredTo?: Day | null;
}

async function readDays(
  change: FamilyChange,
  { childIds, answeredTo }: Search,
  from: Day,
): Promise<FamilyDay[]> {
  const to = shiftDay(change.family.today, -1);
  const days = [];
  for (const childId of childIds) {
    const restDays = await listRestDaysFrom(change.db, { childId, from });
    const tallies = await listTallies(change.db, { childId, from, to });
    days.push(
      ...tallies.filter(({ date }) => date > (answeredTo ?? '') && !isRestDay(date, restDays)),
    );
  }
  return familyDaysOf(days);
}

async function findAbsence(change: FamilyChange, search: Search): Promise<Absence | null> {
  const { day } = search;
  const { today } = change.family;
  const firstDay = firstCachedDay(day ?? today);
  const days = await readDays(change, search, firstDay);
  const near = absencesOf(days).find((absence) => !day || isWithin(day, absence));
  // Only one that has no life at home before it can have begun earlier.
  if (!near || near.from > (days[HOME_DAYS - 1]?.date ?? today)) return near ?? null;

  const whole = absencesOf(
    await readDays(change, search, shiftDay(firstDay, -LONGEST_ABSENCE_DAYS)),
  );
  return whole.find((absence) => isWithin(near.to, absence)) ?? near;
}

/** For children who were away while the family was not, as at a camp. */
async function findOwnAbsences(
  change: FamilyChange,
  childIds: string[],
  day: Day,
): Promise<Absence | null> {
  const found = [];
  for (const childId of childIds)
    found.push(await findAbsence(change, { childIds: [childId], day }));
  const absences = found.filter((absence) => absence !== null);
  if (absences.length === 0) return null;
  const days = spanOf({ from: day, to: day }, absences);
  return { ...days, childIds: absences.flatMap((absence) => absence.childIds) };
}

/** The absence that a day belongs to. Without a day, the family's first recent one that has had no answer. */
export async function readAbsence(
  change: FamilyChange,
  { day }: { day?: Day },
): Promise<{ absence: Absence | null }> {
  const childIds = (await listRows(change, 'children', { deletedAt: null }))
    .map(({ id }) => id)
    .sort();
  const search = day
    ? { childIds, day }
    : { childIds, answeredTo: change.family.absenceAnsweredTo };
  const absence = await findAbsence(change, search);
  return { absence: absence ?? (day ? await findOwnAbsences(change, childIds, day) : null) };
}

/** One parent's answer stands for both. */
export async function answerAbsence(change: FamilyChange, { to }: { to: Day }): Promise<void> {
  const { family } = change;
  const latest = latestOf(to, family.absenceAnsweredTo ?? null) ?? to;
  const absenceAnsweredTo = latest < family.today ? latest : shiftDay(family.today, -1);
  change.family = await updateRow(change, 'families', family, { absenceAnsweredTo });
}

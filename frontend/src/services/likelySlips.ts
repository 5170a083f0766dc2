import {
  ageOn,
  daysBetween,
  formatDay,
  isFarFrom,
  isSameName,
  isUnlikelyBirthDate,
  isUnlikelyBreak,
  isUnlikelyGoalEnd,
  isUnlikelyNoteDay,
  type Child,
  type Day,
  type DayRange,
  type Goal,
  type Note,
} from '@aile-panosu/core';
import { formatDayRange } from '../locales/formatDays';
import { translate } from '../locales/i18n';
import { useClockStore } from '../store/clockStore';
import { askToConfirm } from '../store/confirmationStore';
import { readFamilyView } from '../store/viewStore';

// Each resolves to whether the form may be saved. A value that is stored already raises no question.

const today = (): Day => useClockStore.getState().today;

/** All of a form's doubts go into one question. */
async function confirmDespite(...doubts: (string | false | undefined)[]): Promise<boolean> {
  const body = doubts.filter(Boolean).join('\n\n');
  if (body === '') return true;
  return askToConfirm({
    title: translate('slip.question'),
    body,
    confirmLabel: translate('slip.confirm'),
  });
}

function describeBirthDate(birthDate: Day): string {
  const age = ageOn(birthDate, today());
  const day = formatDay(birthDate, 'numeric');
  return age > 0 ? translate('slip.age', { day, age }) : translate('slip.baby', { day });
}

/** By id, since a new child whose save got no reply may be stored already. */
export function confirmChild(
  childId: string,
  { name, birthDate }: Pick<Child, 'name' | 'birthDate'>,
): Promise<boolean> {
  const { children } = readFamilyView();
  const stored = children.find(({ id }) => id === childId);
  const keepsName = stored !== undefined && isSameName(stored.name, name);
  const namesake = children.find((child) => isSameName(child.name, name));
  return confirmDespite(
    !keepsName && namesake && translate('slip.namesake', { name: namesake.name }),
    birthDate !== stored?.birthDate &&
      isUnlikelyBirthDate(birthDate, today()) &&
      describeBirthDate(birthDate),
  );
}

export function confirmBreak(range: DayRange): Promise<boolean> {
  const n = daysBetween(range.from, range.to) + 1;
  return confirmDespite(
    isUnlikelyBreak(range, today()) &&
      translate('slip.break', { days: formatDayRange(range, 'numeric'), n }),
  );
}

export function confirmGoalEnd(
  typed: Pick<Goal, 'period' | 'endDate'>,
  storedEnd?: Day,
): Promise<boolean> {
  return confirmDespite(
    typed.endDate !== storedEnd &&
      isUnlikelyGoalEnd(typed, today()) &&
      translate('slip.goalEnd', { day: formatDay(typed.endDate, 'numeric') }),
  );
}

export function confirmNoteDay(
  { type, day }: { type: Note['type']; day: Day },
  storedDay?: Day,
): Promise<boolean> {
  return confirmDespite(
    day !== storedDay &&
      isUnlikelyNoteDay(type, day, today()) &&
      translate('slip.noteDay', { day: formatDay(day, 'numeric') }),
  );
}

export function confirmOneOffDay(day: Day, storedDay?: Day | null): Promise<boolean> {
  return confirmDespite(
    day !== storedDay &&
      isFarFrom(today(), day) &&
      translate('slip.oneOffDay', { day: formatDay(day, 'numeric') }),
  );
}

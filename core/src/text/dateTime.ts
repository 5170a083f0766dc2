import { normalizeLine } from './turkish';

const twoDigits = (digits = ''): string => digits.padStart(2, '0');

/** Reads "4.5.2019", "04/05/2019" and "04052019" as `2019-05-04`. Other text comes back trimmed. */
export function parseDay(text: string): string {
  const typed = normalizeLine(text);
  const [, day, month, year] =
    /^(\d\d?) ?[./, -] ?(\d\d?) ?[./, -] ?(\d{4})$/.exec(typed) ??
    /^(\d\d)(\d\d)(\d{4})$/.exec(typed) ??
    [];
  return year ? `${year}-${twoDigits(month)}-${twoDigits(day)}` : typed;
}

/** Reads "7:30", "07.30" and "730" as `07:30`, and "19" as `19:00`. Other text comes back trimmed. */
export function parseTime(text: string): string {
  const typed = normalizeLine(text);
  const [, hour, minute] = /^(\d\d?)(?: ?[:.,]? ?(\d\d))?$/.exec(typed) ?? [];
  return hour ? `${twoDigits(hour)}:${twoDigits(minute)}` : typed;
}

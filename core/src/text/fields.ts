import type { Day } from '../model/entities';
import { LIMITS } from '../model/limits';
import { dateToDay, dayToDate } from '../rules/days';
import { normalizeEmail, normalizeLine, normalizeText } from './turkish';

export type FieldProblem =
  | 'required'
  | 'too_long'
  | 'too_short'
  | 'bad_character'
  | 'not_email'
  | 'not_date'
  | 'not_time'
  | 'in_future'
  | 'in_past'
  | 'out_of_range'
  | 'password_too_long'
  | 'too_common';

/** The value to store, or what is wrong and the limit that it broke. */
export type ValidationResult<Value> = { value: Value } | { problem: FieldProblem; limit?: number };
export type FieldRule<Input, Value = Input> = (input: Input) => ValidationResult<Value>;

/** NUL and halves of surrogate pairs, which PostgreSQL cannot store. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const EMAIL = /^[^@]+@([^@.]+\.)+[a-z0-9-]+$/;
/** What comes along when an address is copied out of a sentence or a link. */
const AROUND_EMAIL = /[\s,;:<>()"“”]/;
const DAY = /^(19|20)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

function textRule(limit: number, normalize: (text: string) => string): FieldRule<string> {
  return (input) => {
    const value = normalize(input);
    if (UNSTORABLE.test(value)) return { problem: 'bad_character' };
    return [...value].length > limit ? { problem: 'too_long', limit } : { value };
  };
}

function narrowed(
  rule: FieldRule<string>,
  holds: (value: string) => boolean,
  problem: FieldProblem,
): FieldRule<string> {
  return (input) => {
    const checked = rule(input);
    return 'value' in checked && !holds(checked.value) ? { problem } : checked;
  };
}

const required = (rule: FieldRule<string>): FieldRule<string> =>
  narrowed(rule, (value) => value !== '', 'required');

function countRule(limit: number): FieldRule<number> {
  return (value) =>
    Number.isInteger(value) && value >= 1 && value <= limit
      ? { value }
      : { problem: 'out_of_range', limit };
}

const utf8Length = (text: string): number => encodeURIComponent(text).replace(/%../g, '.').length;

const password: FieldRule<string> = (input) => {
  // One keyboard writes "ş" as one code point, and another as two.
  const value = input.normalize('NFC');
  if (UNSTORABLE.test(value)) return { problem: 'bad_character' };
  if ([...value].length < LIMITS.passwordMinLength) {
    return { problem: 'too_short', limit: LIMITS.passwordMinLength };
  }
  return utf8Length(value) > LIMITS.passwordMaxBytes
    ? { problem: 'password_too_long', limit: LIMITS.passwordMaxBytes }
    : { value };
};

const day: FieldRule<string> = (value) => {
  if (value === '') return { problem: 'required' };
  // The round trip catches 30 February, which `Date` turns into March.
  return DAY.test(value) && dateToDay(dayToDate(value)) === value
    ? { value }
    : { problem: 'not_date' };
};

const time: FieldRule<string> = (value) =>
  /^([01]\d|2[0-3]):[0-5]\d$/.test(value) ? { value } : { problem: 'not_time' };

/** Each input's rule, for the app's forms and the server's validators alike. */
export const fieldRules = {
  name: required(textRule(LIMITS.nameLength, normalizeLine)),
  optionalName: textRule(LIMITS.nameLength, normalizeLine),
  title: required(textRule(LIMITS.titleLength, normalizeLine)),
  reason: textRule(LIMITS.titleLength, normalizeLine),
  note: required(textRule(LIMITS.noteLength, normalizeText)),
  optionalNote: textRule(LIMITS.noteLength, normalizeText),
  icon: textRule(LIMITS.iconLength, normalizeLine),
  email: narrowed(
    required(textRule(LIMITS.emailLength, normalizeEmail)),
    (value) => EMAIL.test(value) && !AROUND_EMAIL.test(value),
    'not_email',
  ),
  password,
  day,
  time,
  points: countRule(LIMITS.taskPoints),
  bonusPoints: countRule(LIMITS.bonusPoints),
  cost: countRule(LIMITS.rewardCost),
} as const;

export function birthDateRule(today: Day): FieldRule<string> {
  return narrowed(day, (value) => value <= today, 'in_future');
}

export function comingDayRule(today: Day): FieldRule<string> {
  return narrowed(day, (value) => value >= today, 'in_past');
}

const WHOLE_NUMBER = /^\+?(\d+|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:[.,]00?)?(?: ?puan)?$/i;

/** Reads "1250", "1 250", "1.250,00" and "+1.250 puan". Anything else, "1.5" too, is NaN. */
export function parseWholeNumber(text: string): number {
  const digits = WHOLE_NUMBER.exec(normalizeLine(text).normalize('NFKC'))?.[1];
  return digits === undefined ? NaN : Number(digits.replace(/[. ]/g, ''));
}

import { fieldRules, type FieldRule } from '@aile-panosu/core';
import { z } from 'zod';
import { HttpError } from './httpError';

/** Keeps the reply to a body full of mistakes small. */
const MAX_PROBLEMS = 50;

/** A field that is tidied and judged by one of the rules that the app's forms use too. */
function ruled<Value>(base: z.ZodType<Value>, rule: FieldRule<Value>): z.ZodType<Value> {
  return base.transform((input, context) => {
    const checked = rule(input);
    if ('value' in checked) return checked.value;
    context.issues.push({ code: 'custom', message: checked.problem, input });
    return z.NEVER;
  });
}

export const textField = (rule: FieldRule<string>): z.ZodType<string> => ruled(z.string(), rule);
export const countField = (rule: FieldRule<number>): z.ZodType<number> => ruled(z.number(), rule);

export const dayField = textField(fieldRules.day);

export const idField = z.uuid().toLowerCase();

export const editedField = z.array(z.string()).optional();

/** The length is checked first, so that a long list of junk is refused quickly. */
export function listField<Item>(item: z.ZodType<Item>, maxLength: number): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .refine((items) => items.length <= maxLength, 'too_long')
    .pipe(z.array(item));
}

/** ISO 8601 also allows `10:00Z`, `+0300` and `+03`, which Java, `date` and PostgreSQL write. */
const inFullForm = (instant: string): string =>
  instant
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)?$/, (_, hours: string, minutes = '00') => `${hours}:${minutes}`);

/** An ISO 8601 instant, rewritten in the one form that sorts as text. */
export const instantField = ruled(
  z
    .string()
    .transform(inFullForm)
    .pipe(z.iso.datetime({ offset: true, error: 'not_date' })),
  (input) => {
    const value = new Date(input).toISOString();
    return /^\d{4}-/.test(value) ? { value } : { problem: 'not_date' };
  },
);

const nameProblem: z.core.$ZodErrorMap = ({ input }) =>
  input === undefined ? 'required' : 'invalid';

/** The checked input, or a `validation` refusal that names each field's problem. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input ?? {}, { error: nameProblem });
  if (result.success) return result.data;
  const problems = result.error.issues.slice(0, MAX_PROBLEMS).map(({ path, message }) => {
    // A bad item in a list of plain values is a problem of the list.
    const field = path.join('.').replace(/\.\d+$/, '') || 'body';
    return [field, message] as const;
  });
  throw new HttpError('validation', Object.fromEntries(problems));
}

const idParams = z.object({ id: idField });

export function parseId(params: unknown): string {
  return parseInput(idParams, params).id;
}

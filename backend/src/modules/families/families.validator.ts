import { fieldRules, foldCase, normalizeLine } from '@aile-panosu/core';
import { z } from 'zod';
import { textField } from '../../utils/validation';

/** Node takes these too, and reads BST as Bangladesh. */
const AMBIGUOUS_ABBREVIATION = /^(?!UTC|GMT|[CEW]ET)[a-z]{3}$/i;

/** The zone as phones spell it, or null where there is no such zone. */
function parseTimeZone(input: string): string | null {
  const typed = normalizeLine(input).replaceAll('İ', 'I').replaceAll('ı', 'i').replaceAll(' ', '_');
  if (AMBIGUOUS_ABBREVIATION.test(typed)) return null;
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions().timeZone;
    // Only its spelling is taken: Node also turns Asia/Kolkata into its old name, unlike a phone.
    return foldCase(known) === foldCase(typed) ? known : typed;
  } catch {
    return null;
  }
}

const name = textField(fieldRules.name);
const timeZone = z.string().transform(parseTimeZone).pipe(z.string());
const displayName = textField(fieldRules.optionalName).optional();

export const familySchema = z.object({ name, timeZone });

export const createFamilySchema = z.object({
  name,
  displayName,
  timeZone: timeZone.default('Europe/Istanbul'),
});
export type CreateFamilyInput = z.infer<typeof createFamilySchema>;

/** The service reads the code, since `already_member` comes before `invalid`. */
export const joinFamilySchema = z.object({
  code: z.string(),
  displayName,
  leaveEmptyFamily: z.boolean().optional(),
});
export type JoinFamilyInput = z.infer<typeof joinFamilySchema>;

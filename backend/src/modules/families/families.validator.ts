import { fieldRules, foldCase, tidyLine } from '@aile-panosu/core';
import { z } from 'zod';
import { textField } from '../../utils/validation';

/** Node takes these too, and reads BST as Bangladesh. */
const AMBIGUOUS_ABBREVIATION = /^(?!UTC|GMT|[CEW]ET)[a-z]{3}$/i;

/** The zone as phones spell it, or null where there is no such zone. */
function readTimeZone(input: string): string | null {
  const typed = tidyLine(input).replaceAll('İ', 'I').replaceAll('ı', 'i').replaceAll(' ', '_');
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
const timeZone = z.string().transform(readTimeZone).pipe(z.string());
const displayName = textField(fieldRules.optionalName).optional();

export const familySchema = z.object({ name, timeZone });

export const foundingSchema = z.object({
  name,
  displayName,
  timeZone: timeZone.default('Europe/Istanbul'),
});
export type Founding = z.infer<typeof foundingSchema>;

/** The service reads the code, since `already_member` comes before `invalid`. */
export const joiningSchema = z.object({ code: z.string(), displayName });
export type Joining = z.infer<typeof joiningSchema>;

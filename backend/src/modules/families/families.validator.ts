import { fieldRules } from '@aile-panosu/core';
import { z } from 'zod';
import { textField } from '../../utils/validation';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const name = textField(fieldRules.name);
const timeZone = z.string().trim().refine(isTimeZone);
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

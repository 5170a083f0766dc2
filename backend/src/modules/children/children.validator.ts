import { fieldRules } from '@aile-panosu/core';
import { z } from 'zod';
import { dayField, textField } from '../../utils/validation';

export const childSchema = z.object({
  name: textField(fieldRules.name),
  // Whether it is in the future depends on the family's today, so the service checks that.
  birthDate: dayField,
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  icon: textField(fieldRules.icon),
  note: textField(fieldRules.optionalNote).optional(),
});

export const childRemovalSchema = z.object({
  purge: z.stringbool().default(false),
  ifDeleted: z.stringbool().default(false),
});
export type ChildRemoval = z.infer<typeof childRemovalSchema>;

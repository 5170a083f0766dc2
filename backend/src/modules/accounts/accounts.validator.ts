import { fieldRules } from '@aile-panosu/core';
import { z } from 'zod';
import { textField } from '../../utils/validation';

const email = textField(fieldRules.email);
const newPassword = textField(fieldRules.password);
/** A secret that is being checked is right or wrong, whatever its length. */
const typedSecret = z.string().refine((text) => text !== '', 'required');

export const signUpSchema = z.object({ email, password: newPassword });

export const credentialsSchema = z.object({ email, password: typedSecret });
export type Credentials = z.infer<typeof credentialsSchema>;

export const recoverySchema = z.object({ email, code: typedSecret, password: newPassword });
export type Recovery = z.infer<typeof recoverySchema>;

export const passwordCheckSchema = z.object({ password: typedSecret });

export const passwordChangeSchema = z.object({ currentPassword: typedSecret, newPassword });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const profileSchema = z.object({
  displayName: textField(fieldRules.optionalName).optional(),
  // The phone makes the hash. The server only keeps it for the parent's next phone.
  childModePinHash: z
    .string()
    .regex(/^[ -~]{1,512}$/)
    .nullish(),
  notesConsent: z.boolean().optional(),
});
export type ProfileEdits = z.infer<typeof profileSchema>;

export const erasureSchema = credentialsSchema.extend({ eraseAccount: z.boolean().optional() });
export type Erasure = z.infer<typeof erasureSchema>;

import { fieldRules, NOTE_TYPES } from '@aile-panosu/core';
import { z } from 'zod';
import { idField, instantField, textField } from '../../utils/validation';

export const noteSchema = z.object({
  childId: idField,
  type: z.enum(NOTE_TYPES),
  date: instantField.refine((at) => 'value' in fieldRules.day(at.slice(0, 10)), 'not_date'),
  text: textField(fieldRules.note),
  remind: z.boolean(),
});

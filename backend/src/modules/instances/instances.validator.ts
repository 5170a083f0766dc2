import { daysBetween, fieldRules, LIMITS, MARK_STATUSES } from '@aile-panosu/core';
import { z } from 'zod';
import { idField, instantField, textField } from '../../utils/validation';

const dayField = textField(fieldRules.day);

export const markSchema = z.object({
  taskId: idField,
  date: dayField,
  status: z.enum(MARK_STATUSES),
  at: instantField,
});

export const childDaysSchema = z
  .object({ childId: idField, from: dayField, to: dayField })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'out_of_range' });

export const instanceQuerySchema = childDaysSchema.refine(
  ({ from, to }) => daysBetween(from, to) < LIMITS.instanceRangeDays,
  { path: ['to'], error: 'out_of_range' },
);

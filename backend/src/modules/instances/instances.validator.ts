import { daysBetween, LIMITS, MARK_STATUSES } from '@aile-panosu/core';
import { z } from 'zod';
import { dayField, idField, instantField, listField } from '../../utils/validation';

const TAP_ID = /^\d{4}-\d\d-\d\dT[\d:.]{12}Z_[\da-f-]{36}$/;

export const markSchema = z.object({
  taskId: idField,
  date: dayField,
  status: z.enum(MARK_STATUSES),
  at: instantField,
  undoes: listField(z.string().regex(TAP_ID), LIMITS.tapsPerInstance).optional(),
});

export const childDaysSchema = z
  .object({ childId: idField, from: dayField, to: dayField })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'out_of_range' });

export const instanceQuerySchema = childDaysSchema.refine(
  ({ from, to }) => daysBetween(from, to) < LIMITS.instanceRangeDays,
  { path: ['to'], error: 'out_of_range' },
);

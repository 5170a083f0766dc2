import { AREAS, fieldRules, LIMITS, SLOTS } from '@aile-panosu/core';
import { z } from 'zod';
import {
  countField,
  dayField,
  editedField,
  idField,
  listField,
  textField,
} from '../../utils/validation';

export const taskSchema = z
  .object({
    childId: idField,
    title: textField(fieldRules.title),
    icon: textField(fieldRules.icon).optional(),
    area: z.enum(AREAS),
    points: countField(fieldRules.points),
    slot: z.enum(SLOTS),
    weekdays: z
      .array(z.int().min(1, 'out_of_range').max(7, 'out_of_range'))
      .transform((days) => [...new Set(days)].sort()),
    // Never kept where it is left out: a body with weekdays makes the task repeat.
    onceFrom: dayField.nullable().default(null),
    pausedUntil: dayField.nullish(),
    reminderTime: textField(fieldRules.time).nullish(),
    active: z.boolean(),
  })
  .refine(({ weekdays, onceFrom }) => onceFrom !== null || weekdays.length > 0, {
    path: ['weekdays'],
    error: 'required',
  })
  .refine(({ weekdays, onceFrom }) => onceFrom === null || weekdays.length === 0, {
    path: ['weekdays'],
    error: 'invalid',
  });

export const taskListSchema = z.object({
  tasks: listField(
    taskSchema.safeExtend({ id: idField, edited: editedField }),
    LIMITS.tasksPerChild,
  ).refine((tasks) => tasks.length > 0, 'required'),
});

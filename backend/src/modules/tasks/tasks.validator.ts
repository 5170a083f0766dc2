import { AREAS, fieldRules, LIMITS, SLOTS } from '@aile-panosu/core';
import { z } from 'zod';
import { countField, editedField, idField, listField, textField } from '../../utils/validation';

export const taskSchema = z.object({
  childId: idField,
  title: textField(fieldRules.title),
  icon: textField(fieldRules.icon).optional(),
  area: z.enum(AREAS),
  points: countField(fieldRules.points),
  slot: z.enum(SLOTS),
  weekdays: z
    .array(z.int().min(1, 'out_of_range').max(7, 'out_of_range'))
    .refine((days) => days.length > 0, 'required')
    .transform((days) => [...new Set(days)].sort()),
  reminderTime: textField(fieldRules.time).nullish(),
  active: z.boolean(),
});

export const taskListSchema = z.object({
  tasks: listField(
    taskSchema.extend({ id: idField, edited: editedField }),
    LIMITS.tasksPerChild,
  ).refine((tasks) => tasks.length > 0, 'required'),
});

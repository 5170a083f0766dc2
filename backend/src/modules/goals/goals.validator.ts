import { fieldRules, GOAL_PERIODS, LIMITS } from '@aile-panosu/core';
import { z } from 'zod';
import { dayField, editedField, idField, listField, textField } from '../../utils/validation';

export const goalSchema = z.object({
  childId: idField,
  title: textField(fieldRules.title),
  period: z.enum(GOAL_PERIODS),
  endDate: dayField,
});

export const goalStepSchema = z.object({
  goalId: idField,
  title: textField(fieldRules.title),
  done: z.boolean(),
  order: z.int32().min(0, 'out_of_range'),
});

export const goalWithStepsSchema = goalSchema.extend({
  id: idField,
  edited: editedField,
  steps: listField(
    z.object({ id: idField, title: goalStepSchema.shape.title }),
    LIMITS.stepsPerSave,
  ).default([]),
  removedStepIds: listField(idField, LIMITS.stepsPerSave).default([]),
});
export type GoalWithSteps = z.infer<typeof goalWithStepsSchema>;

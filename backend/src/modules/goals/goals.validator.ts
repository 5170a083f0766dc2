import { fieldRules, GOAL_PERIODS } from '@aile-panosu/core';
import { z } from 'zod';
import { idField, textField } from '../../utils/validation';

export const goalSchema = z.object({
  childId: idField,
  title: textField(fieldRules.title),
  period: z.enum(GOAL_PERIODS),
  endDate: textField(fieldRules.day),
});

export const goalStepSchema = z.object({
  goalId: idField,
  title: textField(fieldRules.title),
  done: z.boolean(),
  order: z.int32().min(0, 'out_of_range'),
});

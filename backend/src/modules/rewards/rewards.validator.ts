import { fieldRules } from '@aile-panosu/core';
import { z } from 'zod';
import { countField, idField, textField } from '../../utils/validation';

export const rewardSchema = z.object({
  title: textField(fieldRules.title),
  cost: countField(fieldRules.cost),
  icon: textField(fieldRules.icon),
  archived: z.boolean(),
});

export const redemptionSchema = z.object({
  id: idField,
  rewardId: idField,
  childId: idField,
  approve: z.boolean().optional(),
});

import { fieldRules, LIMITS } from '@aile-panosu/core';
import { z } from 'zod';
import { countField, idField, listField, textField } from '../../utils/validation';

export const rewardSchema = z.object({
  title: textField(fieldRules.title),
  cost: countField(fieldRules.cost),
  icon: textField(fieldRules.icon),
  archived: z.boolean(),
  childIds: listField(idField, LIMITS.storedPerFamily.children)
    .transform((ids) => [...new Set(ids)])
    .nullish(),
});

export const redemptionSchema = z.object({
  id: idField,
  rewardId: idField,
  childId: idField,
  cost: countField(fieldRules.cost).optional(),
  approve: z.boolean().optional(),
});

export const withdrawalSchema = z.object({ inTransit: z.boolean().default(false) });

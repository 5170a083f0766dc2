import { fieldRules } from '@aile-panosu/core';
import { z } from 'zod';
import { countField, idField, instantField, textField } from '../../utils/validation';

export const bonusSchema = z.object({
  childId: idField,
  points: countField(fieldRules.bonusPoints),
  reason: textField(fieldRules.reason)
    .nullish()
    .transform((reason) => reason ?? ''),
  at: instantField,
});

export const bonusRemovalSchema = z.object({ at: instantField.optional() });

const CURSOR = /^(\d{4}-\d\d-\d\dT[\d:.]{12}Z(_[\da-f-]{36}_[a-zA-Z]{1,20})?)?$/;

export const linesQuerySchema = z.object({
  id: idField,
  after: z.string().regex(CURSOR).default(''),
});

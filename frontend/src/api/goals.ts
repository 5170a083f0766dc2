import type { GoalDraft, GoalStepDraft } from '@aile-panosu/core';
import { sendEdit } from './client';

export const saveGoal = (id: string, draft: GoalDraft): Promise<void> =>
  sendEdit('PUT', `/goals/${id}`, draft);

export const removeGoal = (id: string): Promise<void> => sendEdit('DELETE', `/goals/${id}`);

export const saveGoalStep = (id: string, draft: GoalStepDraft): Promise<void> =>
  sendEdit('PUT', `/goal-steps/${id}`, draft);

export const removeGoalStep = (id: string): Promise<void> =>
  sendEdit('DELETE', `/goal-steps/${id}`);

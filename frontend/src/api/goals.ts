import type { Edit, GoalDraft, GoalStepDraft, StepEdits } from '@aile-panosu/core';
import { sendEdit } from './client';

/** Saves the goal and its steps, or nothing. */
export const saveGoal = (id: string, draft: Edit<GoalDraft> & StepEdits): Promise<void> =>
  sendEdit('PUT', '/goals', { ...draft, id });

export const removeGoal = (id: string): Promise<void> => sendEdit('DELETE', `/goals/${id}`);

export const saveGoalStep = (id: string, draft: Edit<GoalStepDraft>): Promise<void> =>
  sendEdit('PUT', `/goal-steps/${id}`, draft);

export const removeGoalStep = (id: string): Promise<void> =>
  sendEdit('DELETE', `/goal-steps/${id}`);

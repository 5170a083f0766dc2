import type { ChangeSet, GoalDraft, GoalStepDraft } from '@aile-panosu/core';
import { request } from './client';

export const putGoal = (id: string, draft: GoalDraft): Promise<ChangeSet> =>
  request('PUT', `/goals/${id}`, draft);

export const deleteGoal = (id: string): Promise<ChangeSet> => request('DELETE', `/goals/${id}`);

export const putGoalStep = (id: string, draft: GoalStepDraft): Promise<ChangeSet> =>
  request('PUT', `/goal-steps/${id}`, draft);

export const deleteGoalStep = (id: string): Promise<ChangeSet> =>
  request('DELETE', `/goal-steps/${id}`);

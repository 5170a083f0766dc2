import type { ChangeSet, GoalDraft, GoalStepDraft } from '@aile-panosu/core';
import { call } from './client';

export const putGoal = (id: string, draft: GoalDraft): Promise<ChangeSet> =>
  call('PUT', `/goals/${id}`, draft);

export const deleteGoal = (id: string): Promise<ChangeSet> => call('DELETE', `/goals/${id}`);

export const putGoalStep = (id: string, draft: GoalStepDraft): Promise<ChangeSet> =>
  call('PUT', `/goal-steps/${id}`, draft);

export const deleteGoalStep = (id: string): Promise<ChangeSet> =>
  call('DELETE', `/goal-steps/${id}`);

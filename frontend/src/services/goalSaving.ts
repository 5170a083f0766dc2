import { normalizeLine, type Edit, type GoalDraft } from '@aile-panosu/core';
import { saveGoal } from '../api/goals';

export interface TypedStep {
  stepId: string;
  title: string;
}

type SaveGoal = (
  goalId: string,
  draft: Edit<GoalDraft>,
  steps: readonly TypedStep[],
) => Promise<void>;

/** Saves one form's goal, and those of its steps that the form has changed since it last saved. */
export function createGoalSaver(openedWith: readonly TypedStep[]): SaveGoal {
  /** Each step's title on the server. Null where a call may or may not have arrived. */
  const sent = new Map<string, string | null>(openedWith.map((step) => [step.stepId, step.title]));

  return async (goalId, draft, typed) => {
    const filled = typed.filter(({ title }) => normalizeLine(title) !== '');
    const steps = filled
      .filter(({ stepId, title }) => sent.get(stepId) !== title)
      .map(({ stepId, title }) => ({ id: stepId, title }));
    const removedStepIds = [...sent.keys()].filter(
      (id) => !filled.some(({ stepId }) => stepId === id),
    );
    for (const { id } of steps) sent.set(id, null);
    await saveGoal(goalId, { ...draft, steps, removedStepIds });
    for (const { id, title } of steps) sent.set(id, title);
  };
}

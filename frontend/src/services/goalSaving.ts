import { normalizeLine, type GoalDraft } from '@aile-panosu/core';
import { removeGoalStep, saveGoal, saveGoalStep } from '../api/goals';
import { hasErrorCode } from '../api/requestError';
import { readFamilyView } from '../store/viewStore';

export interface TypedStep {
  stepId: string;
  title: string;
}

type SaveGoal = (draft: GoalDraft, steps: readonly TypedStep[]) => Promise<void>;

/** A step that the other parent removed meanwhile stays removed, and holds up no other. */
function ignoreGone(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}

/** The tick is read now, since the other parent may have set it while the form was open. */
function saveStepTitle(goalId: string, { stepId, title }: TypedStep): Promise<void> {
  const stored = readFamilyView().goalSteps.filter((step) => step.goalId === goalId);
  const atEnd = { done: false, order: (stored.at(-1)?.order ?? -1) + 1 };
  const { done, order } = stored.find(({ id }) => id === stepId) ?? atEnd;
  return saveGoalStep(stepId, { goalId, title, done, order });
}

/**
 * Saves one form's goal, and those of its steps that the form changed. It remembers how far it
 * came, so a save that failed half-way goes on from there, whatever was edited in between.
 */
export function goalSaverFor(goalId: string, openedWith: readonly TypedStep[]): SaveGoal {
  /** Each step's title on the server. Null where a call may or may not have arrived. */
  const sent = new Map<string, string | null>(openedWith.map((step) => [step.stepId, step.title]));

  return async (draft, typed) => {
    const steps = typed.filter(({ title }) => normalizeLine(title) !== '');
    await saveGoal(goalId, draft);
    for (const step of steps.filter(({ stepId, title }) => sent.get(stepId) !== title)) {
      sent.set(step.stepId, null);
      await saveStepTitle(goalId, step).catch(ignoreGone);
      sent.set(step.stepId, step.title);
    }
    for (const id of sent.keys()) {
      if (!steps.some(({ stepId }) => stepId === id)) await removeGoalStep(id).catch(ignoreGone);
    }
  };
}

import { suggestedEndDate, type Day, type Goal, type GoalStep } from '@aile-panosu/core';
import type { TypedStep } from '../../services/goalSaving';
import { newId } from '../../services/ids';

export interface GoalValues extends Pick<Goal, 'title' | 'period' | 'endDate'> {
  steps: TypedStep[];
}

/** A row gets its id when it is added, so saving it again makes no twin. */
export function blankStep(): TypedStep {
  return { stepId: newId(), title: '' };
}

export function valuesOfNewGoal(today: Day): GoalValues {
  const period = 'monthly';
  return { title: '', period, endDate: suggestedEndDate(period, today), steps: [blankStep()] };
}

export function valuesOfGoal({ title, period, endDate }: Goal, steps: GoalStep[]): GoalValues {
  const typedSteps = steps.map((step) => ({ stepId: step.id, title: step.title }));
  return { title, period, endDate, steps: steps.length > 0 ? typedSteps : [blankStep()] };
}

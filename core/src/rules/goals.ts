import type { Day, GoalStatus, GoalStep } from '../model/entities';

export function goalStatusOf(
  endDate: Day,
  steps: readonly Pick<GoalStep, 'done'>[],
  today: Day,
): GoalStatus {
  if (steps.length > 0 && steps.every(({ done }) => done)) return 'achieved';
  return endDate < today ? 'expired' : 'open';
}

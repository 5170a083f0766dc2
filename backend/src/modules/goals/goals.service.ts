import { goalStatusOf, type GoalDraft, type GoalStep, type GoalStepDraft } from '@aile-panosu/core';
import type { FamilyChange } from '../rows/familyChange';
import { listRows, updateRow } from '../rows/rows.repository';
import {
  createRow,
  eraseOnce,
  findChildRow,
  keepUnedited,
  requireChild,
  requireRow,
} from '../rows/rows.service';
import type { GoalWithSteps } from './goals.validator';

/** The most that the column holds. */
const MAX_ORDER = 2 ** 31 - 1;

async function refreshStatus(change: FamilyChange, goalId: string): Promise<void> {
  const goal = await requireRow(change, 'goals', goalId);
  const steps = await listRows(change, 'goalSteps', { childId: goal.childId, goalId });
  const status = goalStatusOf(goal.endDate, steps, change.family.today);
  await updateRow(change, 'goals', goal, { status });
}

export async function saveGoal(
  change: FamilyChange,
  id: string,
  { childId, ...edits }: GoalDraft,
): Promise<void> {
  await requireChild(change, childId);
  const stored = await findChildRow(change, 'goals', id);
  if (stored) await updateRow(change, 'goals', stored, edits);
  else await createRow(change, 'goals', { ...edits, id, childId, status: 'open' });
  await refreshStatus(change, id);
}

async function writeStep(
  change: FamilyChange,
  id: string,
  { goalId, ...edits }: GoalStepDraft,
): Promise<GoalStep> {
  const { childId } = await requireRow(change, 'goals', goalId);
  await requireChild(change, childId);
  const stored = await findChildRow(change, 'goalSteps', id);
  return stored
    ? updateRow(change, 'goalSteps', stored, edits)
    : createRow(change, 'goalSteps', { ...edits, id, goalId, childId });
}

export async function saveGoalStep(
  change: FamilyChange,
  id: string,
  draft: GoalStepDraft,
): Promise<void> {
  await refreshStatus(change, (await writeStep(change, id, draft)).goalId);
}

export async function removeGoalStep(change: FamilyChange, id: string): Promise<void> {
  const erased = await eraseOnce(change, 'goalSteps', id);
  if (erased) await refreshStatus(change, erased.goalId);
}

/** Steps that the call does not name stay as they are, and so do all ticks. */
export async function saveGoalWithSteps(
  change: FamilyChange,
  { id: goalId, edited, steps, removedStepIds, ...draft }: GoalWithSteps,
): Promise<void> {
  await saveGoal(change, goalId, await keepUnedited(change, 'goals', goalId, draft, edited));
  const stored = await listRows(change, 'goalSteps', { goalId });
  let order = Math.max(-1, ...stored.map((step) => step.order));
  for (const { id } of stored)
    if (removedStepIds.includes(id)) await eraseOnce(change, 'goalSteps', id);
  for (const { id, title } of steps) {
    order = Math.min(order + 1, MAX_ORDER);
    const added = { goalId, title, done: false, order };
    await writeStep(change, id, await keepUnedited(change, 'goalSteps', id, added, ['title']));
  }
  await refreshStatus(change, goalId);
}

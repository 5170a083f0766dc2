import type {
  ChildDraft,
  FamilyDraft,
  GoalDraft,
  GoalStepDraft,
  NoteDraft,
  RedemptionDraft,
  RestDayDraft,
  RewardDraft,
  TaskDraft,
} from '@aile-panosu/core';
import {
  deleteOrPurgeChild,
  deleteRestDay,
  postChildRestore,
  putChild,
  putRestDay,
} from '../api/children';
import { postCodeRenewal, putFamily } from '../api/families';
import { deleteGoal, deleteGoalStep, putGoal, putGoalStep } from '../api/goals';
import { deleteNote, putNote } from '../api/notes';
import { RequestError, hasErrorCode } from '../api/requestError';
import { postDecision, postRedemption, putReward, type Decision } from '../api/rewards';
import { deleteTask, putTask, putTasks } from '../api/tasks';
import { useAccountStore } from '../store/accountStore';
import { sendChange, syncFamily, trySync } from './sync/changes';
import { sendQueue } from './sync/queue';

// Unlike marks, these need a connection. Each rejects with a CallFailure.

export async function saveFamily(draft: FamilyDraft): Promise<void> {
  const familyId = useAccountStore.getState().parent?.familyId;
  if (!familyId) throw new RequestError('no_family');
  await sendChange(() => putFamily(familyId, draft));
}

export async function renewInviteCode(): Promise<void> {
  await postCodeRenewal();
  await syncFamily();
}

export const saveChild = (id: string, draft: ChildDraft): Promise<void> =>
  sendChange(() => putChild(id, draft));

export const removeChild = (id: string, purge: boolean): Promise<void> =>
  sendChange(() => deleteOrPurgeChild(id, purge));

export const restoreChild = (id: string): Promise<void> => sendChange(() => postChildRestore(id));

export const saveTask = (id: string, draft: TaskDraft): Promise<void> =>
  sendChange(() => putTask(id, draft));

/** Saves all of them or none. */
export const saveTasks = (tasks: (TaskDraft & { id: string })[]): Promise<void> =>
  sendChange(() => putTasks(tasks));

export const removeTask = (id: string): Promise<void> => sendChange(() => deleteTask(id));

export const saveReward = (id: string, draft: RewardDraft): Promise<void> =>
  sendChange(() => putReward(id, draft));

/** The queue goes first, since the points that pay for the reward may still be in it. */
export async function requestReward(draft: RedemptionDraft): Promise<void> {
  await sendQueue();
  await sendChange(() => postRedemption(draft));
}

/** When it rejects with `already_decided`, the cache holds what the other parent decided. */
export async function decideRequest(id: string, decision: Decision): Promise<void> {
  await sendQueue();
  try {
    await sendChange(() => postDecision(id, decision));
  } catch (error) {
    if (hasErrorCode(error, 'already_decided')) await trySync();
    throw error;
  }
}

export const saveRestDay = (id: string, draft: RestDayDraft): Promise<void> =>
  sendChange(() => putRestDay(id, draft));

export const removeRestDay = (id: string): Promise<void> => sendChange(() => deleteRestDay(id));

export const saveNote = (id: string, draft: NoteDraft): Promise<void> =>
  sendChange(() => putNote(id, draft));

export const removeNote = (id: string): Promise<void> => sendChange(() => deleteNote(id));

export const saveGoal = (id: string, draft: GoalDraft): Promise<void> =>
  sendChange(() => putGoal(id, draft));

export const removeGoal = (id: string): Promise<void> => sendChange(() => deleteGoal(id));

export const saveGoalStep = (id: string, draft: GoalStepDraft): Promise<void> =>
  sendChange(() => putGoalStep(id, draft));

export const removeGoalStep = (id: string): Promise<void> => sendChange(() => deleteGoalStep(id));

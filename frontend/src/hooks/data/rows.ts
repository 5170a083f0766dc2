import type {
  BadgeAward,
  Bonus,
  Child,
  ChildIdentity,
  Family,
  Goal,
  GoalStep,
  Note,
  Parent,
  Redemption,
  RestDay,
  Reward,
  Task,
} from '@aile-panosu/core';
import { useView } from './useView';

function ofChild<Row extends { childId: string }>(rows: Row[], childId?: string): Row[] {
  return childId === undefined ? rows : rows.filter((row) => row.childId === childId);
}

export const useFamily = (): Family | undefined => useView(({ families }) => families[0]);

/** In the order in which they joined. */
export const useParents = (): Parent[] => useView(({ parents }) => parents);

/** In the order in which they were added. */
export const useChildren = (): Child[] => useView(({ children }) => children);

/** For whatever shows no points: unlike `useChildren`, a mark does not wake it. */
export const useRoster = (): ChildIdentity[] => useView(({ roster }) => roster);

export const useDeletedChildren = (): Child[] => useView(({ deletedChildren }) => deletedChildren);

export const useChild = (id: string | null | undefined): Child | undefined =>
  useView(({ children }) => children.find((child) => child.id === id));

/** In the order in which they were added, inactive ones too. */
export const useTasks = (childId?: string): Task[] =>
  useView(({ tasks }) => ofChild(tasks, childId));

export const useTask = (id: string | null | undefined): Task | undefined =>
  useView(({ tasks }) => tasks.find((task) => task.id === id));

/** Deleted ones too. */
export const useTasksById = (): ReadonlyMap<string, Task> => useView(({ tasksById }) => tasksById);

/** Cheapest first, archived ones too. */
export const useRewards = (): Reward[] => useView(({ rewards }) => rewards);

/** Newest first: those under way, and those that changed on the cached days. */
export const useRedemptions = (childId?: string): Redemption[] =>
  useView(({ redemptions }) => ofChild(redemptions, childId));

/** The one that has waited longest comes first. */
export const useWaitingRequests = (): Redemption[] =>
  useView(({ redemptions }) =>
    redemptions.filter(({ status }) => status === 'requested').reverse(),
  );

/** Those of the cached days, oldest first. */
export const useBonuses = (childId: string): Bonus[] =>
  useView(({ bonuses }) => ofChild(bonuses, childId));

/** In the order in which they were earned. */
export const useBadges = (childId: string): BadgeAward[] =>
  useView(({ badges }) => ofChild(badges, childId));

/** Latest date first. */
export const useNotes = (childId: string): Note[] =>
  useView(({ notes }) => ofChild(notes, childId));

/** Earliest end date first. */
export const useGoals = (childId: string): Goal[] =>
  useView(({ goals }) => ofChild(goals, childId));

export const useGoalSteps = (goalId: string): GoalStep[] =>
  useView(({ goalSteps }) => goalSteps.filter((step) => step.goalId === goalId));

/** Earliest first. */
export const useRestDays = (childId?: string): RestDay[] =>
  useView(({ restDays }) => ofChild(restDays, childId));

import type { Day } from '@aile-panosu/core';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

type ForChild = { childId?: string } | undefined;

export type TabRoutes = {
  Board: undefined;
  Library: { childId?: string; tab?: 'templates' | 'packages' } | undefined;
  Store: undefined;
  Reports: undefined;
  Settings: undefined;
};

/** Parameters show in the web's address bar, so they hold ids and never a family's text. */
export type StackRoutes = {
  Welcome: undefined;
  Recovery: undefined;
  FamilySetup: undefined;
  Privacy: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ChildEditor: ForChild;
  ChildProfile: { childId: string };
  Points: { childId: string };
  TaskList: ForChild;
  TaskEditor:
    { taskId?: string; childId?: string; templateId?: string; from?: 'search' } | undefined;
  TaskPause: undefined;
  RewardEditor: { rewardId?: string; suggestionId?: string } | undefined;
  DayList: { day?: Day } | undefined;
  RestDays: { day?: Day } | undefined;
  Notes: ForChild;
  NoteEditor: { childId: string; noteId?: string };
  GoalEditor: { childId: string; goalId?: string };
  ChildModeEntry: undefined;
  PinChange: undefined;
  FamilyEditor: undefined;
  PasswordChange: undefined;
  DeletedChildren: undefined;
};

export type RouteProps<Name extends keyof (StackRoutes & TabRoutes)> = {
  route: RouteProp<StackRoutes & TabRoutes, Name>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}

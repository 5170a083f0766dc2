import type { ReactElement } from 'react';
import paths from '../config/paths.json';
import { useReminderPermissionPrompt } from '../hooks/useReminderPermissionPrompt';
import { ChildModeEntryScreen } from '../screens/childMode/ChildModeEntryScreen';
import { ChildEditorScreen } from '../screens/children/ChildEditorScreen';
import { DayListScreen } from '../screens/days/DayListScreen';
import { RestDaysScreen } from '../screens/days/RestDaysScreen';
import { GoalEditorScreen } from '../screens/goals/GoalEditorScreen';
import { NoteEditorScreen } from '../screens/notes/NoteEditorScreen';
import { NotesScreen } from '../screens/notes/NotesScreen';
import { PinChangeScreen } from '../screens/pin/PinChangeScreen';
import { PointsScreen } from '../screens/points/PointsScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ChildProfileScreen } from '../screens/profile/ChildProfileScreen';
import { RewardEditorScreen } from '../screens/rewards/RewardEditorScreen';
import { DeletedChildrenScreen } from '../screens/settings/DeletedChildrenScreen';
import { FamilyEditorScreen } from '../screens/settings/FamilyEditorScreen';
import { PasswordChangeScreen } from '../screens/settings/PasswordChangeScreen';
import { InvitationAnswer } from '../screens/setup/components/InvitationAnswer';
import { TaskEditorScreen } from '../screens/tasks/TaskEditorScreen';
import { TaskListScreen } from '../screens/tasks/TaskListScreen';
import { TaskPauseScreen } from '../screens/tasks/TaskPauseScreen';
import { ParentTabs } from './ParentTabs';
import { Stack, StackNavigator } from './StackNavigator';

const PATHS = { ...paths.pages, Tabs: { screens: paths.tabs } };

export function ParentNavigator(): ReactElement {
  useReminderPermissionPrompt();
  return (
    <>
      <StackNavigator first="Tabs" paths={PATHS}>
        <Stack.Screen name="Tabs" component={ParentTabs} />
        <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
        <Stack.Screen name="ChildProfile" component={ChildProfileScreen} />
        <Stack.Screen name="Points" component={PointsScreen} />
        <Stack.Screen name="TaskList" component={TaskListScreen} />
        <Stack.Screen name="TaskEditor" component={TaskEditorScreen} />
        <Stack.Screen name="TaskPause" component={TaskPauseScreen} />
        <Stack.Screen name="RewardEditor" component={RewardEditorScreen} />
        <Stack.Screen name="DayList" component={DayListScreen} />
        <Stack.Screen name="RestDays" component={RestDaysScreen} />
        <Stack.Screen name="Notes" component={NotesScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
        <Stack.Screen name="ChildModeEntry" component={ChildModeEntryScreen} />
        <Stack.Screen name="PinChange" component={PinChangeScreen} />
        <Stack.Screen name="FamilyEditor" component={FamilyEditorScreen} />
        <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
        <Stack.Screen name="DeletedChildren" component={DeletedChildrenScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </StackNavigator>
      <InvitationAnswer />
    </>
  );
}

import type { ReactElement } from 'react';
import paths from '../config/paths.json';
import { useReminderPermissionPrompt } from '../hooks/useReminderPermissionPrompt';
import { InvitationAnswer } from '../screens/setup/components/InvitationAnswer';
import { ParentTabs } from './ParentTabs';
import { Stack, StackNavigator } from './StackNavigator';
import { useLaterScreens } from './useLaterScreens';

const PATHS = { ...paths.pages, Tabs: { screens: paths.tabs } };

export function ParentNavigator(): ReactElement {
  const later = useLaterScreens();
  useReminderPermissionPrompt();
  return (
    <>
      <StackNavigator first="Tabs" paths={PATHS}>
        <Stack.Screen name="Tabs" component={ParentTabs} />
        <Stack.Screen name="ChildEditor" component={later('ChildEditorScreen')} />
        <Stack.Screen name="ChildProfile" component={later('ChildProfileScreen')} />
        <Stack.Screen name="Points" component={later('PointsScreen')} />
        <Stack.Screen name="TaskList" component={later('TaskListScreen')} />
        <Stack.Screen name="TaskEditor" component={later('TaskEditorScreen')} />
        <Stack.Screen name="TaskPause" component={later('TaskPauseScreen')} />
        <Stack.Screen name="RewardEditor" component={later('RewardEditorScreen')} />
        <Stack.Screen name="DayList" component={later('DayListScreen')} />
        <Stack.Screen name="RestDays" component={later('RestDaysScreen')} />
        <Stack.Screen name="Notes" component={later('NotesScreen')} />
        <Stack.Screen name="NoteEditor" component={later('NoteEditorScreen')} />
        <Stack.Screen name="GoalEditor" component={later('GoalEditorScreen')} />
        <Stack.Screen name="ChildModeEntry" component={later('ChildModeEntryScreen')} />
        <Stack.Screen name="PinChange" component={later('PinChangeScreen')} />
        <Stack.Screen name="FamilyEditor" component={later('FamilyEditorScreen')} />
        <Stack.Screen name="PasswordChange" component={later('PasswordChangeScreen')} />
        <Stack.Screen name="DeletedChildren" component={later('DeletedChildrenScreen')} />
        <Stack.Screen name="Privacy" component={later('PrivacyScreen')} />
      </StackNavigator>
      <InvitationAnswer />
    </>
  );
}

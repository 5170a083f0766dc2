import type { ReactElement } from 'react';
import paths from '../config/paths.json';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { FamilySetupScreen } from '../screens/setup/FamilySetupScreen';
import { RecoveryScreen } from '../screens/welcome/RecoveryScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { Stack, StackNavigator } from './StackNavigator';

export function SignedOutNavigator(): ReactElement {
  return (
    <StackNavigator first="Welcome" paths={paths.signedOut}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Recovery" component={RecoveryScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </StackNavigator>
  );
}

export function NoFamilyNavigator(): ReactElement {
  return (
    <StackNavigator first="FamilySetup" paths={paths.noFamily}>
      <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </StackNavigator>
  );
}

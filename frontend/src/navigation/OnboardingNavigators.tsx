import type { ReactElement } from 'react';
import paths from '../config/paths.json';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { Stack, StackNavigator } from './StackNavigator';
import { useLaterScreens } from './useLaterScreens';

export function SignedOutNavigator(): ReactElement {
  const later = useLaterScreens();
  return (
    <StackNavigator first="Welcome" paths={paths.signedOut}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Recovery" component={later('RecoveryScreen')} />
      <Stack.Screen name="Privacy" component={later('PrivacyScreen')} />
    </StackNavigator>
  );
}

export function NoFamilyNavigator(): ReactElement {
  const later = useLaterScreens();
  return (
    <StackNavigator first="FamilySetup" paths={paths.noFamily}>
      <Stack.Screen name="FamilySetup" component={later('FamilySetupScreen')} />
      <Stack.Screen name="Privacy" component={later('PrivacyScreen')} />
    </StackNavigator>
  );
}

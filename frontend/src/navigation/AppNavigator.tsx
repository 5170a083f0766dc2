import type { ReactElement } from 'react';
import { ChildModeScreen } from '../screens/childMode/ChildModeScreen';
import { useAccountStore } from '../store/accountStore';
import { useChildModeStore } from '../store/childModeStore';
import { useSetupStore } from '../store/setupStore';
import { NoFamilyNavigator, SignedOutNavigator } from './OnboardingNavigators';
import { ParentNavigator } from './ParentNavigator';

/** Exactly one is mounted. Child mode has no navigator, so no link or address leads out of it. */
export function AppNavigator(): ReactElement {
  const isSignedIn = useAccountStore(({ parent }) => parent !== null);
  const hasFamily = useAccountStore(({ parent }) => Boolean(parent?.familyId));
  const isCreatingFamily = useSetupStore((state) => state.isCreatingFamily);
  const isChildMode = useChildModeStore(({ childId }) => childId !== null);

  if (!isSignedIn) return <SignedOutNavigator />;
  if (!hasFamily || isCreatingFamily) return <NoFamilyNavigator />;
  return isChildMode ? <ChildModeScreen /> : <ParentNavigator />;
}

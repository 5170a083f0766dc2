import { createElement, type ReactElement } from 'react';
import { useAccountStore } from '../store/accountStore';
import { useChildModeStore } from '../store/childModeStore';
import { useSetupStore } from '../store/setupStore';
import { NoFamilyNavigator, SignedOutNavigator } from './OnboardingNavigators';
import { ParentNavigator } from './ParentNavigator';
import { useLaterScreens } from './useLaterScreens';

/** Exactly one is mounted. Child mode has no navigator, so no link or address leads out of it. */
export function AppNavigator(): ReactElement {
  const isSignedIn = useAccountStore(({ parent }) => parent !== null);
  const hasFamily = useAccountStore(({ parent }) => Boolean(parent?.familyId));
  const isCreatingFamily = useSetupStore((state) => state.isCreatingFamily);
  const isChildMode = useChildModeStore(({ childId }) => childId !== null);
  const later = useLaterScreens();

  if (!isSignedIn) return <SignedOutNavigator />;
  if (!hasFamily || isCreatingFamily) return <NoFamilyNavigator />;
  return isChildMode ? createElement(later('ChildModeScreen')) : <ParentNavigator />;
}

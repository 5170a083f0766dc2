import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppErrorBoundary } from './src/components/feedback/AppErrorBoundary';
import { ConfirmationSheet } from './src/components/feedback/ConfirmationSheet';
import { GestureRoot } from './src/components/layout/GestureRoot';
import { AppNavigator } from './src/navigation/AppNavigator';
import { ServerGate } from './src/navigation/ServerGate';
import { restoreChildMode } from './src/services/childMode';
import { followInviteLinks } from './src/services/inviteLinks';
import { initApp } from './src/services/lifecycle';
import { keepAppOffline } from './src/services/offlineApp';
import { restoreInstallHint } from './src/store/installHintStore';
import { DARK_PALETTE, LIGHT_PALETTE, PaletteContext, fontFamilies } from './src/theme';

const FONTS = {
  [fontFamilies.regular]: Nunito_500Medium,
  [fontFamilies.bold]: Nunito_700Bold,
  [fontFamilies.black]: Nunito_900Black,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

// None of these waits for the server.
const opening = Promise.allSettled([
  loadAsync(FONTS),
  initApp(),
  restoreChildMode(),
  followInviteLinks(),
  restoreInstallHint(),
]);
// Afterwards, so that its downloads do not slow the first screen.
void opening.then(keepAppOffline);

export function App(): ReactElement {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    void opening.then(() => setOpen(true));
  }, []);

  // Only once the first screen is drawn, or a blank one would flash in between.
  useEffect(() => {
    if (isOpen) SplashScreen.hide();
  }, [isOpen]);

  return (
    <GestureRoot>
      <SafeAreaProvider>
        <PaletteContext value={palette}>
          <StatusBar style="auto" />
          <AppErrorBoundary>
            {isOpen && (
              <ServerGate>
                <AppNavigator />
              </ServerGate>
            )}
          </AppErrorBoundary>
          <ConfirmationSheet />
        </PaletteContext>
      </SafeAreaProvider>
    </GestureRoot>
  );
}

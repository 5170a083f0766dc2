import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppErrorBoundary } from './src/components/feedback/AppErrorBoundary';
import { ConfirmationSheet } from './src/components/feedback/ConfirmationSheet';
import { GestureRoot } from './src/components/layout/GestureRoot';
import { loadFonts } from './src/components/text/fonts';
import { AppNavigator } from './src/navigation/AppNavigator';
import { loadLaterScreens } from './src/navigation/laterScreensStore';
import { ServerGate } from './src/navigation/ServerGate';
import { restoreChildMode } from './src/services/childMode';
import { afterFrame } from './src/services/device/afterFrame';
import { followInviteLinks } from './src/services/inviteLinks';
import { initApp } from './src/services/lifecycle';
import { keepAppOffline } from './src/services/offlineApp';
import { restoreInstallHint } from './src/store/installHintStore';
import { DARK_PALETTE, LIGHT_PALETTE, PaletteContext } from './src/theme';

void SplashScreen.preventAutoHideAsync();

let onFirstScreen: () => void;
const firstScreen = new Promise<void>((resolve) => (onFirstScreen = resolve));

// None of these waits for the server.
const opening = Promise.allSettled([
  loadFonts(),
  initApp(firstScreen),
  restoreChildMode(),
  followInviteLinks(),
  restoreInstallHint(),
]);
// Afterwards, so that their downloads do not slow the first screen.
void firstScreen.then(loadLaterScreens).then(keepAppOffline);

export function App(): ReactElement {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  const [isOpen, setOpen] = useState(false);

  useEffect(() => {
    void opening.then(() => setOpen(true));
  }, []);

  // Only once the first screen is drawn, or a blank one would flash in between.
  useEffect(() => {
    if (!isOpen) return;
    SplashScreen.hide();
    afterFrame(onFirstScreen);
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

import { DefaultTheme, NavigationContainer, type PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { DueReminders } from '../components/feedback/DueReminders';
import { NoticeLayer } from '../components/feedback/NoticeLayer';
import { Toast } from '../components/feedback/Toast';
import type { StackRoutes } from '../config/routes';
import { useUpdateHold } from '../hooks/useUpdateHold';
import { dismissConfirmation } from '../store/confirmationStore';
import { hideToast, useToastStore } from '../store/toastStore';
import { usePalette } from '../theme';
import { ScreenGuard } from './ScreenGuard';

export const Stack = createNativeStackNavigator<StackRoutes>();

interface Props {
  first: keyof StackRoutes;
  /** Each screen's address on the web. On a phone the only link is the invitation. */
  paths: PathConfigMap<StackRoutes>;
  children: ReactNode;
}

/** A question or a line of praise belongs to its screen. Word of a save follows the parent back. */
function leaveScreen(): void {
  dismissConfirmation();
  if (useToastStore.getState().toast?.tone === 'praise') hideToast();
}

function Notices({ hasWayBack }: { hasWayBack: boolean }): ReactElement {
  // A reload would reset what the parent chose on such a page, such as the day being marked.
  useUpdateHold(hasWayBack);
  return (
    <NoticeLayer isBesideBack={hasWayBack}>
      <Toast />
      <DueReminders />
    </NoticeLayer>
  );
}

export function StackNavigator({ first, paths, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { page } = usePalette();
  return (
    <NavigationContainer
      onStateChange={leaveScreen}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      documentTitle={{ formatter: () => t('appName') }}
      linking={{
        enabled: Platform.OS === 'web',
        prefixes: [],
        config: { initialRouteName: first, screens: paths },
      }}
    >
      <Stack.Navigator
        initialRouteName={first}
        screenOptions={{ headerShown: false }}
        layout={({ state, children: screens }) => (
          <>
            {screens}
            <Notices hasWayBack={state.index > 0} />
          </>
        )}
        screenLayout={({ route, navigation, children: screen }) => (
          <ScreenGuard
            name={route.name}
            onLeave={() => navigation.canGoBack() && navigation.goBack()}
          >
            {screen}
          </ScreenGuard>
        )}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

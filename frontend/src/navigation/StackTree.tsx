import { DefaultTheme, NavigationContainer, type PathConfigMap } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { NoticeToast } from '../components/feedback/NoticeToast';
import type { StackRoutes } from '../config/routes';
import { usePalette } from '../theme';
import { ScreenGuard } from './ScreenGuard';

export const Stack = createNativeStackNavigator<StackRoutes>();

interface Props {
  first: keyof StackRoutes;
  /** Each screen's address on the web. On a phone the only link is the invitation. */
  paths: PathConfigMap<StackRoutes>;
  children: ReactNode;
}

export function StackTree({ first, paths, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { page } = usePalette();
  return (
    <>
      <NavigationContainer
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
      <NoticeToast />
    </>
  );
}

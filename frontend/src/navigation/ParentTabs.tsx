import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBar } from '../components/navigation/TabBar';
import type { TabRoutes } from '../config/routes';
import { useIsWide } from '../hooks/useIsWide';
import { BoardScreen } from '../screens/board/BoardScreen';
import { useLaterScreensStore } from './laterScreensStore';
import { PreparedTab } from './PreparedTab';
import { ScreenGuard } from './ScreenGuard';
import { useLaterScreens } from './useLaterScreens';

// Off by default on the web, where the keyboard could then reach the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();

export function ParentTabs(): ReactElement {
  const later = useLaterScreens();
  const canPrepare = useLaterScreensStore(({ screens }) => screens !== null);
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      tabBar={(bar) => <TabBar {...bar} />}
      screenOptions={{
        headerShown: false,
        lazy: !canPrepare,
        // Quick taps can leave a frozen tab on top for good (react-native-screens 4.26).
        freezeOnBlur: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
      }}
      screenLayout={({ route, navigation, children }) => (
        <PreparedTab routeKey={route.key}>
          <ScreenGuard name={route.name} onLeave={() => navigation.navigate('Board')}>
            {children}
          </ScreenGuard>
        </PreparedTab>
      )}
    >
      <Tabs.Screen name="Board" component={BoardScreen} />
      <Tabs.Screen name="Library" component={later('LibraryScreen')} />
      <Tabs.Screen name="Store" component={later('StoreScreen')} />
      <Tabs.Screen name="Reports" component={later('ReportsScreen')} />
      <Tabs.Screen name="Settings" component={later('SettingsScreen')} />
    </Tabs.Navigator>
  );
}

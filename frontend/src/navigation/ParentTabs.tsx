import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { TabBar } from '../components/navigation/TabBar';
import type { TabRoutes } from '../config/routes';
import { useIsWide } from '../hooks/useIsWide';
import { BoardScreen } from '../screens/board/BoardScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { StoreScreen } from '../screens/rewards/StoreScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ScreenGuard } from './ScreenGuard';

// Off by default on the web, where the keyboard could then reach the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator<TabRoutes>();

export function ParentTabs(): ReactElement {
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      tabBar={(bar) => <TabBar {...bar} />}
      screenOptions={{
        headerShown: false,
        // Quick taps can leave a frozen tab on top for good (react-native-screens 4.26).
        freezeOnBlur: false,
        tabBarPosition: isWide ? 'left' : 'bottom',
      }}
      screenLayout={({ route, navigation, children }) => (
        <ScreenGuard name={route.name} onLeave={() => navigation.navigate('Board')}>
          {children}
        </ScreenGuard>
      )}
    >
      <Tabs.Screen name="Board" component={BoardScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Store" component={StoreScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CalendarScreen } from '../features/calendar';
import { JobsTodayScreen } from '../features/jobs';
import { MessagesScreen } from '../features/messages';
import { BalancesScreen } from '../features/payments';
import { RoundTodayScreen } from '../features/round';
import { SettingsScreen, useRejectionToasts } from '../features/settings';
import { useAccountState } from '../store/accountStore';
import type { TabRoutes } from './routes';
import TabBar from './TabBar';
import TabStoreProvider from './TabStoreProvider';
import { usePushToasts } from './usePushToasts';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

function renderTabLayout({
  route,
  children,
}: {
  route: { key: string };
  children: ReactElement;
}): ReactElement {
  return <TabStoreProvider routeKey={route.key}>{children}</TabStoreProvider>;
}

export default function TabNavigator(): ReactElement {
  const isRoundWorker = useAccountState(state => state.profile.role === 'round');
  usePushToasts();
  useRejectionToasts();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderTabLayout}
      tabBar={renderTabBar}
    >
      <Tab.Screen name="Today" component={isRoundWorker ? RoundTodayScreen : JobsTodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      {isRoundWorker && <Tab.Screen name="Balances" component={BalancesScreen} />}
      {isRoundWorker && <Tab.Screen name="Messages" component={MessagesScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

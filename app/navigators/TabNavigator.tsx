import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useStore } from 'zustand';

import type { TabParamList } from '@/app/routes';
import { MessagesScreen } from '@/app/tabs/messages/MessagesScreen';
import { ReportsScreen } from '@/app/tabs/reports/ReportsScreen';
import { SettingsScreen } from '@/app/tabs/settings/SettingsScreen';
import { TabBar } from '@/app/tabs/TabBar';
import { TripListScreen } from '@/app/tabs/trips/TripListScreen';
import { useDriverServices } from '@/context/services';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const unreadCount = useStore(useDriverServices().messages.store, (state) => state.unreadCount);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} unreadMessageCount={unreadCount} />}
    >
      <Tab.Screen name="Trips" component={TripListScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

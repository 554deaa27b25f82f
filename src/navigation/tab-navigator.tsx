import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalendarScreen } from '../screens/calendar/calendar-screen';
import { ProgressScreen } from '../screens/progress/progress-screen';
import { TodayScreen } from '../screens/today/today-screen';
import { UrgesScreen } from '../screens/urges/urges-screen';
import type { RouteProps, TabParamList } from './routes';
import { TabBar } from './tab-bar';
import { useExternalEvents } from './useExternalEvents';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ navigation }: RouteProps<'Tabs'>): ReactElement {
  useExternalEvents(navigation);
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Urges" component={UrgesScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  );
}

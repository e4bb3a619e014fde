import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { CalendarScreen } from '../screens/Calendar/CalendarScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { QiblaScreen } from '../screens/Qibla/QiblaScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Times" component={HomeScreen} />
      <Tab.Screen name="Duas" component={LibraryScreen} />
      <Tab.Screen name="Qibla" component={QiblaScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

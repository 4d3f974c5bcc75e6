import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {TabParamList} from '../../types/navigation';
import {CalendarScreen} from '../Screens/Calendar/CalendarScreen';
import {HomeScreen} from '../Screens/Home/HomeScreen';
import {JoinScreen} from '../Screens/Join/JoinScreen';
import {SettingsScreen} from '../Screens/Settings/SettingsScreen';
import {NavigationRequests} from './NavigationRequests';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
        <Tab.Screen name="Counters" component={HomeScreen} />
        <Tab.Screen name="Calendar" component={CalendarScreen} />
        <Tab.Screen name="Join" component={JoinScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <NavigationRequests />
    </>
  );
}

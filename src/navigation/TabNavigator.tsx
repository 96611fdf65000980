import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {AnnouncementsScreen} from '../screens/announcements/AnnouncementsScreen';
import {GuideScreen} from '../screens/guide/GuideScreen';
import {NewsScreen} from '../screens/news/NewsScreen';
import {PricesScreen} from '../screens/prices/PricesScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import type {TabParamList} from './navigation.types';
import {TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Announcements" component={AnnouncementsScreen} />
      <Tab.Screen name="Prices" getComponent={() => PricesScreen} />
      <Tab.Screen name="Guide" getComponent={() => GuideScreen} />
      <Tab.Screen name="News" getComponent={() => NewsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}

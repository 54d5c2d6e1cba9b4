import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AccountScreen } from '../features/account';
import { FavouritesScreen } from '../features/favourites';
import { NearbyScreen } from '../features/nearby';
import { TicketsScreen } from '../features/tickets';
import type { HomeTabParamList } from '../types/navigation';
import { PlanStack } from './PlanStack';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<HomeTabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function HomeTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="PlanTab" getComponent={() => PlanStack} />
      <Tab.Screen name="Nearby" getComponent={() => NearbyScreen} />
      <Tab.Screen name="Tickets" getComponent={() => TicketsScreen} />
      <Tab.Screen name="Favourites" getComponent={() => FavouritesScreen} />
      <Tab.Screen name="Account" getComponent={() => AccountScreen} />
    </Tab.Navigator>
  );
}

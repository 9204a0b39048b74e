import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '../components/common/TabBar.tsx';
import { FeedScreen } from '../screens/FeedScreen.tsx';
import { MapHomeScreen } from '../screens/MapHomeScreen.tsx';
import type { TabParams } from '../utils/routes.ts';
import { frameScreen } from './ScreenFrame.tsx';

const Tab = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={frameScreen}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Map" component={MapHomeScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
    </Tab.Navigator>
  );
}

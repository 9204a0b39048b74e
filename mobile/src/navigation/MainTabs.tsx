import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '../components/common/TabBar.tsx';
import { useRead } from '../hooks/useRead.ts';
import { FeedScreen } from '../screens/FeedScreen.tsx';
import { FriendsScreen } from '../screens/FriendsScreen.tsx';
import { MapHomeScreen } from '../screens/MapHomeScreen.tsx';
import { MeScreen } from '../screens/MeScreen.tsx';
import type { TabParams } from '../utils/routes.ts';
import { frameScreen } from './ScreenFrame.tsx';

const Tab = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactNode {
  const requestCount = useRead('friends', {}).data?.incoming.length;
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={frameScreen}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Map" component={MapHomeScreen} />
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen
        name="Friends"
        component={FriendsScreen}
        options={{ tabBarBadge: requestCount }}
      />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { renderWithFocusedStore } from './FocusedStoreProvider';
import { PillTabBar } from './PillTabBar';
import { ReferenceNavigator } from './ReferenceNavigator';
import type { TabParams } from './types';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { LearnScreen } from '../screens/Learn/LearnScreen';
import { PracticeScreen } from '../screens/Practice/PracticeScreen';
import { ProgressScreen } from '../screens/Progress/ProgressScreen';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={props => <PillTabBar {...props} />}
      screenLayout={renderWithFocusedStore}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Learn" getComponent={() => LearnScreen} />
      <Tab.Screen name="Practice" getComponent={() => PracticeScreen} />
      <Tab.Screen name="Reference" getComponent={() => ReferenceNavigator} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
    </Tab.Navigator>
  );
}

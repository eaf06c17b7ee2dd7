import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ReferenceParams } from './types';
import { INITIAL_PAGE_STATE, type PageState } from '../screens/Reference/pageState';
import { ReferencePageScreen } from '../screens/Reference/ReferencePageScreen';
import { ReferenceScreen } from '../screens/Reference/ReferenceScreen';

const Stack = createNativeStackNavigator<ReferenceParams>();

export function ReferenceNavigator(): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  const [pageState, setPageState] = useState(INITIAL_PAGE_STATE);

  function updatePageState(changes: Partial<PageState>): void {
    setPageState(current => ({ ...current, ...changes }));
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="ReferenceList">
        {props => <ReferenceScreen {...props} state={pageState} onChange={updatePageState} />}
      </Stack.Screen>
      <Stack.Screen name="ReferencePage">
        {props => <ReferencePageScreen {...props} state={pageState} onChange={updatePageState} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}

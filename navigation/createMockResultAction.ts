import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';

import type { StackParams } from './types';

/** These routes form a cycle: a result opens Readiness, which starts the next session. */
const REPLACED_ROUTE_NAMES: (keyof StackParams)[] = ['MockResult', 'Readiness', 'MockSession'];

/** Returns the action that removes REPLACED_ROUTE_NAMES and pushes the result of `attemptId`. */
export function createMockResultAction(
  state: NavigationState<StackParams>,
  attemptId: string,
): NavigationAction {
  const retainedRoutes = state.routes.filter(route => !REPLACED_ROUTE_NAMES.includes(route.name));
  const params: StackParams['MockResult'] = { attemptId, isJustSubmitted: true };
  return CommonActions.reset({
    ...state,
    routes: [...retainedRoutes, { key: `MockResult-${attemptId}`, name: 'MockResult', params }],
    index: retainedRoutes.length,
  });
}

import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/** A router override: a double tap on Back or Close must not also close the screen behind. */
export function ignoreRepeatedBack<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) => {
      const isFromClosedScreen =
        action.source !== undefined && !state.routes.some(route => route.key === action.source);
      if (action.type === 'GO_BACK' && isFromClosedScreen) return state;
      return router.getStateForAction(state, action, options);
    },
  };
}

import { createMockResultAction } from './createMockResultAction';
import type { StackParams } from './types';

type RouteNames = (keyof StackParams)[];

function buildStackState(routeNames: RouteNames) {
  const routes = routeNames.map(name => ({ key: name, name }));
  return {
    key: 'stack',
    type: 'stack',
    stale: false as const,
    routeNames,
    routes,
    index: routes.length - 1,
  };
}

it.each<[RouteNames, RouteNames]>([
  [['Tabs', 'MockSession'], ['Tabs']],
  [['Tabs', 'Readiness', 'MockSession'], ['Tabs']],
  [
    ['Tabs', 'MockExams', 'MockResult', 'Readiness', 'MockSession'],
    ['Tabs', 'MockExams'],
  ],
])('resets %j to %j and the new result', (routeNames, expectedNames) => {
  const action = createMockResultAction(buildStackState(routeNames), 'attempt-2');

  expect(action.payload).toMatchObject({
    index: expectedNames.length,
    routes: [
      ...buildStackState(expectedNames).routes,
      { name: 'MockResult', params: { attemptId: 'attempt-2', isJustSubmitted: true } },
    ],
  });
});

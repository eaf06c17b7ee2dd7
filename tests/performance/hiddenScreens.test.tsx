import { recordRouteActivity } from './support/routeActivity';
import { pressRadio, pressTab, startMock, startPractice } from '../support/actions';
import { CORRECT_OPTION } from '../support/fixturePack';
import { launchPaidApp } from '../support/launchApp';

beforeEach(async () => {
  await launchPaidApp();
  // A tab mounts on its first visit.
  for (const tabName of ['Learn', 'Practice', 'Reference', 'Progress', 'Home']) {
    await pressTab(tabName);
  }
});

describe.each([
  { routeName: 'PracticeRound', startFlow: startPractice },
  { routeName: 'MockSession', startFlow: () => startMock('Core') },
])('an answer in $routeName', ({ routeName, startFlow }) => {
  beforeEach(() => startFlow());

  it('runs no selector of a hidden screen', async () => {
    const { selectingRoutes } = await recordRouteActivity(() => pressRadio(CORRECT_OPTION));

    expect(selectingRoutes).toEqual([routeName]);
  });

  it('renders no hidden screen', async () => {
    const { renderedRoutes } = await recordRouteActivity(() => pressRadio(CORRECT_OPTION));

    expect(renderedRoutes).toEqual([routeName]);
  });
});

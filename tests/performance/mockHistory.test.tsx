import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '../support/actions';
import { buildSubmittedMock } from '../support/fixtureHistory';
import { launchPaidApp } from '../support/launchApp';

const ATTEMPT_COUNT = 200;
const MAX_MOUNTED_ROW_COUNT = 20;

function countMountedRows(): number {
  return screen.getAllByRole('button', { name: /^Core mock.*20\/25/ }).length;
}

beforeEach(async () => {
  const attempts = Array.from({ length: ATTEMPT_COUNT }, (_, index) =>
    buildSubmittedMock('core', [20], ATTEMPT_COUNT - index),
  );
  await launchPaidApp({ events: attempts.flat() });
});

it('mounts a bounded number of history rows in Mock Exams', async () => {
  await pressButton('Mock Exams');

  expect(countMountedRows()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

it('mounts a bounded number of history rows in Progress', async () => {
  await pressTab('Progress');

  expect(countMountedRows()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

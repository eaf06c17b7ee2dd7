import { screen } from '@testing-library/react-native';

import { pressButton, queryButton, startLightningRound } from '../support/actions';
import { advanceTime, setAppState } from '../support/device';
import { launchApp } from '../support/launchApp';

beforeEach(async () => {
  await launchApp();
  await startLightningRound();
  await advanceTime(30_000);
  await setAppState('background');
  await advanceTime(90_000);
  await setAppState('active');
});

it('has 30 seconds left on return after the app is backgrounded at 30 seconds', () => {
  expect(screen.getByRole('timer')).toHaveAccessibleName('30 seconds left');
});

it('ends exactly 30 seconds after the round is resumed', async () => {
  await pressButton('Resume');

  await advanceTime(29_999);
  expect(queryButton('Play again')).toBeNull();
  await advanceTime(1);
  expect(queryButton('Play again')).toBeOnTheScreen();
});

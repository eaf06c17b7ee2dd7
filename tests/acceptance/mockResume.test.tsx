import { screen } from '@testing-library/react-native';

import {
  answerQuestions,
  getShownStem,
  pressButton,
  startMock,
  submitIncompleteMock,
} from '../support/actions';
import { CORRECT_OPTION, WRONG_OPTION } from '../support/fixturePack';
import { launchApp, relaunchApp } from '../support/launchApp';

it('resumes at question 10 with the earlier answers kept after a force-quit', async () => {
  const services = await launchApp();
  await startMock('Core');
  await answerQuestions(8, CORRECT_OPTION);
  await answerQuestions(1, WRONG_OPTION);
  const expectedStem = getShownStem();

  await relaunchApp(services);
  await pressButton(/^Continue Core mock/);

  expect(screen.getByText('Question 10 of 25')).toBeOnTheScreen();
  expect(getShownStem()).toBe(expectedStem);
  await pressButton('Previous');
  expect(screen.getByRole('radio', { name: WRONG_OPTION })).toBeChecked();
  await submitIncompleteMock();
  expect(screen.getByText('8/25 · 32%')).toBeOnTheScreen();
});

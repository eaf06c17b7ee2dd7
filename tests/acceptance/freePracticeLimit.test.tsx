import {
  answerQuestions,
  pressButton,
  pressRadio,
  queryPaywall,
  startPractice,
} from '../support/actions';
import { CORRECT_OPTION } from '../support/fixturePack';
import { launchApp } from '../support/launchApp';

it('opens the Paywall on Next after the fifteenth free Core question', async () => {
  await launchApp();
  await startPractice();
  await answerQuestions(14);
  await pressRadio(CORRECT_OPTION);
  expect(queryPaywall()).toBeNull();

  await pressButton('Next');

  expect(queryPaywall()).toBeOnTheScreen();
});

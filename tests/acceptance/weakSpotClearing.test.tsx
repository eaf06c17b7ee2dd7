import { answerQuestions, pressButton, queryHeading } from '../support/actions';
import { buildAnswers } from '../support/fixtureHistory';
import { CORRECT_OPTION } from '../support/fixturePack';
import { launchApp } from '../support/launchApp';

it('shows the empty state after the only weak spot is answered correctly', async () => {
  await launchApp({ events: buildAnswers(1, { correct: false }) });
  await pressButton('Weak Spots, 1 waiting');

  await answerQuestions(1, CORRECT_OPTION);

  expect(queryHeading('No weak spots — keep practising')).toBeOnTheScreen();
});

import {
  answerQuestions,
  closeToHome,
  getStatValue,
  pressTab,
  queryButton,
  startPractice,
} from '../support/actions';
import { buildAnswers } from '../support/fixtureHistory';
import { launchApp } from '../support/launchApp';

beforeEach(async () => {
  await launchApp({ events: [4, 3, 2].flatMap(daysAgo => buildAnswers(1, { daysAgo })) });
  await startPractice();
  await answerQuestions(1);
  await closeToHome();
});

it('resets a streak of 3 to 1 when the last activity was two days ago', () => {
  expect(queryButton('Streak: 1 day')).toBeOnTheScreen();
});

it('keeps the best streak', async () => {
  await pressTab('Progress');

  expect(getStatValue('Best streak')).toBe('3');
});

import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createBillingFake } from '../../dev/billing-fake';
import { type ProgressEvent } from '../../domain/types/events';
import {
  answerQuestions,
  getShownStem,
  openLesson,
  pressButton,
  pressRadio,
  pressTab,
  queryButton,
  queryHeading,
  queryPaywall,
  setSwitch,
  startPractice,
  startQuiz,
  submitCompleteMock,
} from '../support/actions';
import { buildMonthlyEntitlement, TEST_START_TIME } from '../support/createTestServices';
import {
  buildAnswer,
  buildAnswers,
  buildMockInProgress,
  buildSubmittedMock,
  FREE_QUESTIONS,
  PAID_QUESTION_ID,
} from '../support/fixtureHistory';
import { buildQuestion, CORRECT_OPTION, fixturePack, WRONG_OPTION } from '../support/fixturePack';
import { launchApp } from '../support/launchApp';

describe('lessons', () => {
  it('opens the first lesson of a unit with its quiz of paid questions', async () => {
    await launchApp();

    await openLesson('Lesson core-beta 1');
    await startQuiz();

    expect(getShownStem()).toBe('Stem of core-beta-q1?');
  });

  it('opens the Paywall for the second lesson of a unit', async () => {
    await launchApp();

    await openLesson('Lesson core-alpha 2');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('opens the Paywall for a feedback link to a locked lesson', async () => {
    const questions = [buildQuestion({ freeTier: true, lessonId: 'core-alpha-l2' })];
    await launchApp({ contentPack: { ...fixturePack, questions } });
    await startPractice();
    await pressRadio(WRONG_OPTION);

    await pressButton('Lesson: Lesson core-alpha 2');

    expect(queryPaywall()).toBeOnTheScreen();
  });
});

describe('the 15 Practice questions', () => {
  it('continues an interrupted pass with its unanswered questions', async () => {
    const expectedStems = FREE_QUESTIONS.slice(12).map(question => question.stem);
    await launchApp({ events: buildAnswers(12) });
    await startPractice();

    const stems = await answerQuestions(3);

    expect(stems.sort()).toEqual(expectedStems);
  });

  it('ends an interrupted pass at the Paywall', async () => {
    await launchApp({ events: buildAnswers(12) });
    await startPractice();

    await answerQuestions(3);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('counts the rest of an interrupted pass on the start button', async () => {
    await launchApp({ events: buildAnswers(12) });

    await pressTab('Practice');

    expect(queryButton(/^Start/)).toHaveAccessibleName('Start 3 questions');
  });

  it('does not count answers that were given outside Practice', async () => {
    await launchApp({ events: buildAnswers(14, { mode: 'lightning' }) });
    await startPractice();

    await answerQuestions(1);

    expect(screen.getByText('2 of 15')).toBeOnTheScreen();
  });

  it('stays open to repeat, and a second pass ends at the Paywall too', async () => {
    await launchApp({ events: buildAnswers(15) });
    await startPractice();

    await answerQuestions(15);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('shows the round summary when the Paywall is closed', async () => {
    await launchApp({ events: buildAnswers(14) });
    await startPractice();
    await answerQuestions(1);

    await pressButton('Close');

    expect(queryHeading('1 of 1 correct')).toBeOnTheScreen();
  });
});

describe('the paid questions', () => {
  it.each(['Practice', 'Progress'])('opens the Paywall for a locked unit in %s', async tabName => {
    await launchApp();
    await pressTab(tabName);

    await pressButton(/^Unit core-beta/);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('opens the Paywall for Practice in another section', async () => {
    await launchApp();
    await pressTab('Practice');
    await pressTab('Type I');

    await pressButton('Unlock these questions');

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('keeps a bookmarked one locked', async () => {
    await launchApp({
      events: [{ type: 'bookmarkChanged', questionId: PAID_QUESTION_ID, bookmarked: true }],
    });
    await pressTab('Practice');

    await setSwitch('Bookmarked only', true);

    expect(queryButton('Unlock these questions')).toBeOnTheScreen();
  });

  it('leaves them out of Review', async () => {
    await launchApp({ events: buildAnswers(20, { daysAgo: 30 }) });

    expect(queryButton('Review, 15 waiting')).toBeOnTheScreen();
  });

  it('serves a missed one in Weak Spots', async () => {
    await launchApp({ events: [buildAnswer(PAID_QUESTION_ID, { correct: false })] });

    await pressButton('Weak Spots, 1 waiting');

    expect(getShownStem()).toBe(`Stem of ${PAID_QUESTION_ID}?`);
  });
});

describe('mocks', () => {
  it.each([/^Type I mock/, /^Universal mock/])('opens the Paywall for %s', async name => {
    await launchApp();
    await pressButton('Mock Exams');

    await pressButton(name);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('resumes the Core attempt without offering to start over', async () => {
    await launchApp({ events: buildMockInProgress('core', 3) });
    await pressButton('Mock Exams');

    await pressButton(/^Core mock/);

    expect(screen.getByText('Question 4 of 25')).toBeOnTheScreen();
  });

  it('opens the Paywall for a second Core attempt', async () => {
    await launchApp({ events: buildSubmittedMock('core', [20]) });
    await pressButton('Mock Exams');

    await pressButton(/^Core mock.*Locked/);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it('keeps the review of the Core attempt open', async () => {
    await launchApp({ events: buildSubmittedMock('core', [20]) });
    await pressButton('Mock Exams');

    await pressButton(/^Core mock.*Pass/);
    await pressButton('Review answers');
    await pressTab('Missed 5');

    expect(screen.getAllByText(/^Explanation of/)).toHaveLength(5);
  });
});

describe('a lapsed plan', () => {
  async function launchLapsedApp(events: ProgressEvent[]) {
    const entitlement = buildMonthlyEntitlement(-5 * millisecondsInDay);
    const billing = createBillingFake({ mode: 'expiredMonthly', entitlement });
    await launchApp({ entitlement, events, services: { billing } });
  }

  it('keeps the history readable', async () => {
    await launchLapsedApp(buildSubmittedMock('t2', [24], 10));
    await pressButton('Mock Exams');

    await pressButton(/^Type II mock.*Pass/);
    await pressButton('Review answers');
    await pressTab('Missed 1');

    expect(screen.getByText(/^Explanation of t2-/)).toBeOnTheScreen();
  });

  it('lets a paid mock in progress be finished', async () => {
    await launchLapsedApp(buildMockInProgress('t2', 24));

    await pressButton(/^Continue Type II mock/);
    await pressRadio(CORRECT_OPTION);
    await submitCompleteMock();

    expect(screen.getByText('25/25 · 100%')).toBeOnTheScreen();
  });

  it('locks a paid lesson that was started earlier', async () => {
    const at = TEST_START_TIME.toISOString();
    await launchLapsedApp([
      { type: 'lessonCardViewed', lessonId: 'core-alpha-l2', cardIndex: 1, at },
    ]);

    await openLesson('Lesson core-alpha 2');

    expect(queryPaywall()).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { createRemindersFake } from '../../dev/reminders-fake';
import {
  answerQuestions,
  getShownStem,
  getShownXp,
  openLesson,
  pressButton,
  pressTab,
  queryButton,
  queryHeading,
  startQuiz,
  submitIncompleteMock,
} from '../support/actions';
import { buildAnswers, buildMockInProgress } from '../support/fixtureHistory';
import { fixturePack } from '../support/fixturePack';
import { launchApp } from '../support/launchApp';

/** Returns the fixture pack with an empty citation on each question that `idPattern` matches. */
function invalidateQuestions(idPattern: RegExp) {
  const questions = fixturePack.questions.map(question =>
    idPattern.test(question.id) ? { ...question, citation: '' } : question,
  );
  return { ...fixturePack, questions };
}

describe('an invalid question', () => {
  const contentPack = invalidateQuestions(/^core-alpha-q1$/);

  it('is logged', async () => {
    const logError = jest.fn();

    await launchApp({ contentPack, services: { logError } });

    expect(logError.mock.calls).toEqual([[expect.stringMatching(/index 0: citation/)]]);
  });

  it('is left out of Practice', async () => {
    await launchApp({ contentPack });

    await pressTab('Practice');

    expect(queryButton('Start 14 questions')).toBeEnabled();
  });

  it('is skipped in the quiz that names it', async () => {
    await launchApp({ contentPack });
    await openLesson('Lesson core-alpha 1');
    await startQuiz();

    const stems = await answerQuestions(2);

    expect(stems).toEqual(['Stem of core-alpha-q2?', 'Stem of core-alpha-q3?']);
    expect(queryHeading('Lesson complete')).toBeOnTheScreen();
  });

  it('lets a lesson finish when its whole quiz is invalid', async () => {
    await launchApp({ contentPack: invalidateQuestions(/^core-alpha/) });
    await openLesson('Lesson core-alpha 1');

    await startQuiz();

    expect(queryHeading('Lesson complete')).toBeOnTheScreen();
  });

  it('is skipped in Weak Spots', async () => {
    await launchApp({ contentPack, events: buildAnswers(2, { correct: false }) });

    await pressButton('Weak Spots, 1 waiting');

    expect(getShownStem()).toBe('Stem of core-alpha-q2?');
  });

  it('is still graded in a stored attempt', async () => {
    await launchApp({
      contentPack: invalidateQuestions(/^core/),
      events: buildMockInProgress('core', 18),
    });
    await pressButton(/^Continue Core mock/);

    await submitIncompleteMock();

    expect(screen.getByText('18/25 · 72%')).toBeOnTheScreen();
  });
});

describe('a screen that fails to render', () => {
  const renderError = new Error('TimePicker failed to render');
  const logError = jest.fn();

  function FailingTimePicker(): never {
    throw renderError;
  }

  beforeEach(async () => {
    const reminders = createRemindersFake('granted');
    await launchApp({
      settings: { reminderTime: '19:00' },
      events: buildAnswers(1),
      services: { reminders, logError, TimePicker: FailingTimePicker },
    });
    await pressButton('Settings');
    // React reports every error that a boundary catches to console.error.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    await pressButton(/^Reminder time/);
    consoleError.mockRestore();
  });

  it('shows the error screen and logs the error', () => {
    expect(queryHeading('Something went wrong')).toBeOnTheScreen();
    expect(logError).toHaveBeenCalledWith(expect.any(String), renderError);
  });

  it('returns to Home on Retry with the progress kept', async () => {
    await pressButton('Retry');

    expect(getShownXp()).toBe(10);
  });
});

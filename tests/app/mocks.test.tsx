import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { ProgressEvent } from '../../domain/types/events';
import {
  answerQuestions,
  changeSetting,
  doubleTapControl,
  getShownOptions,
  getShownStem,
  pressButton,
  pressRadio,
  pressTab,
  queryButton,
  queryHeading,
  startMock,
  submitIncompleteMock,
} from '../support/actions';
import { rotateToLandscape } from '../support/device';
import { buildMockInProgress, buildSubmittedMock } from '../support/fixtureHistory';
import { CORRECT_OPTION, fixturePack, WRONG_OPTION } from '../support/fixturePack';
import { launchApp, launchPaidApp, relaunchApp } from '../support/launchApp';

async function closeMockToHome() {
  await pressButton('Close');
  await pressButton('Back');
}

async function openResult(events: ProgressEvent[]) {
  await launchPaidApp({ events });
  await pressButton('Mock Exams');
  await pressButton(/ mock.*(Pass|Fail)$/);
}

describe('starting a mock', () => {
  it('lists the visible sections, without the Universal mock for another target', async () => {
    await launchPaidApp({ settings: { target: 't2' } });

    await pressButton('Mock Exams');

    const titles = screen.getAllByText(/ mock$/).map(title => title.props.children);
    expect(titles).toEqual(['Core mock', 'Type II mock']);
  });

  it('opens the free attempt, and not the Paywall, for a double tap', async () => {
    await launchApp();
    await pressButton('Mock Exams');
    await pressButton(/^Core mock/);

    await doubleTapControl('button', 'Start mock');

    expect(screen.getByText('Question 1 of 25')).toBeOnTheScreen();
  });

  it('is unavailable for a section with 24 valid questions, and for Universal', async () => {
    const contentPack = { ...fixturePack, questions: fixturePack.questions.slice(0, -6) };
    await launchPaidApp({ contentPack });

    await pressButton('Mock Exams');

    expect(screen.getAllByText(/^Unavailable/)).toHaveLength(2);
    expect(queryButton(/^(Type III|Universal) mock/)).toBeNull();
  });
});

describe('starting over', () => {
  beforeEach(async () => {
    await launchPaidApp({
      events: [...buildMockInProgress('core', 3), ...buildMockInProgress('t1', 5)],
    });
    await pressButton('Mock Exams');
    await pressButton(/^Core mock/);
  });

  it('asks first, and Resume keeps the attempt', async () => {
    expect(screen.getByText(/Starting over discards its answers/)).toBeOnTheScreen();

    await pressButton('Resume');

    expect(screen.getByText('Question 4 of 25')).toBeOnTheScreen();
  });

  it('keeps the dialog open through rotation', async () => {
    await rotateToLandscape();

    expect(queryButton('Start over')).toBeOnTheScreen();
  });

  it('abandons only the attempt of the same section', async () => {
    await pressButton('Start over');

    await pressButton('Close');
    expect(queryButton(/^Core mock/)).toHaveTextContent(/0 of 25 answered/);
    expect(queryButton(/^Type I mock/)).toHaveTextContent(/5 of 25 answered/);
  });

  it('scores nothing for the abandoned attempt', async () => {
    await pressButton('Start over');

    await pressButton('Close');
    expect(queryHeading('No attempts yet')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByText('0 / 100 XP')).toBeOnTheScreen();
  });
});

describe('a mock session', () => {
  let services: Awaited<ReturnType<typeof launchApp>>;

  beforeEach(async () => {
    services = await launchPaidApp({ services: { playHaptic: jest.fn() } });
    await startMock('Core');
  });

  it.each([CORRECT_OPTION, WRONG_OPTION])('gives no feedback on "%s"', async option => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressRadio(option);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(option);
    expect(screen.queryByText(/^(Correct|Not quite|Explanation of)/)).toBeNull();
    expect(announce).not.toHaveBeenCalled();
    expect(jest.mocked(services.playHaptic).mock.calls).toEqual([['selection']]);
  });

  it('changes no XP, weak spot or readiness before Submit', async () => {
    await answerQuestions(1, CORRECT_OPTION);
    await answerQuestions(1, WRONG_OPTION);

    await closeMockToHome();

    expect(screen.getByText('0 / 100 XP')).toBeOnTheScreen();
    expect(queryButton(/^Weak Spots/)).toHaveAccessibleName('Weak Spots');
    expect(queryButton(/^Readiness in Core: .*, 0 of 100/)).toBeOnTheScreen();
  });

  it('counts only the first selection on a question toward the daily goal', async () => {
    await pressRadio(WRONG_OPTION);
    await pressRadio(CORRECT_OPTION);

    await closeMockToHome();

    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });

  it('adds nothing to the daily goal at Submit', async () => {
    await answerQuestions(2);

    await submitIncompleteMock();

    await relaunchApp(services);
    expect(screen.getByText('2 of 20')).toBeOnTheScreen();
  });

  it('keeps the question, its option order and its answer through rotation', async () => {
    await answerQuestions(1);
    await pressRadio(WRONG_OPTION);
    const expectedOptions = getShownOptions();

    await rotateToLandscape();

    expect(screen.getByText('Question 2 of 25')).toBeOnTheScreen();
    expect(getShownOptions()).toEqual(expectedOptions);
    expect(screen.getByRole('radio', { name: WRONG_OPTION })).toBeChecked();
  });

  it('keeps the option order through a resume and in the review', async () => {
    const expectedOptions = getShownOptions();

    await relaunchApp(services);
    await pressButton(/^Continue Core mock/);
    expect(getShownOptions()).toEqual(expectedOptions);
    await submitIncompleteMock();
    await pressButton('Review answers');
    expect(getShownOptions()).toEqual(expectedOptions);
  });

  it('marks a flagged question in the grid and lists it in the review', async () => {
    await pressButton('Next');
    const expectedStem = getShownStem();

    await pressButton('Flag question');

    await pressButton('All questions');
    await pressButton('Question 2, not answered, flagged');
    await submitIncompleteMock();
    await pressButton('Review answers');
    await pressTab('Flagged 1');
    expect(getShownStem()).toBe(expectedStem);
  });

  it('asks before submitting with unanswered questions, and returns to the first', async () => {
    await answerQuestions(1);
    await pressButton('Next');
    await answerQuestions(1);

    await pressButton('All questions');
    await pressButton('Submit');
    expect(queryHeading('23 questions are unanswered')).toBeOnTheScreen();
    await pressButton('Keep going');

    expect(screen.getByText('Question 2 of 25')).toBeOnTheScreen();
  });

  it('submits once for a double tap', async () => {
    await pressButton('All questions');
    await pressButton('Submit');

    await doubleTapControl('button', 'Submit anyway');

    await pressButton('Back');
    expect(screen.getAllByText('Fail')).toHaveLength(1);
  });
});

describe('a mock result', () => {
  it('starts Weak Spots with the unanswered questions on Retry missed', async () => {
    await openResult(buildSubmittedMock('core', [20]));

    await pressButton('Retry missed');

    expect(screen.getByText('5 left')).toBeOnTheScreen();
  });

  it('links a missed unit to its lesson', async () => {
    await openResult(buildSubmittedMock('core', [0]));

    await pressButton(/^Unit core-beta/);

    expect(queryHeading('Lesson core-beta 1')).toBeOnTheScreen();
  });

  it('names no card for a section mock', async () => {
    await openResult(buildSubmittedMock('core', [25]));

    expect(queryHeading('You passed')).toBeOnTheScreen();
    expect(screen.queryByText(/would earn/)).toBeNull();
  });

  it('notes the open-book pass mark for Type I', async () => {
    await openResult(buildSubmittedMock('t1', [18]));

    expect(screen.getByText(/open-book.*21 of 25/)).toBeOnTheScreen();
  });

  it.each([
    [[18, 18, 18, 18], 'Universal passed', /would earn the Universal card/],
    [[18, 18, 18, 17], '3 of 4 passed', /would earn Type I and Type II\./],
    [[18, 17, 17, 18], '2 of 4 passed', /would earn Type III\./],
    [[17, 25, 25, 25], '3 of 4 passed', /would earn no card/],
    [[25, 17, 17, 17], '1 of 4 passed', /would earn no card/],
  ])('names the card for Universal scores %j', async (scores, expectedTitle, expectedCard) => {
    await openResult(buildSubmittedMock('universal', scores));

    expect(queryHeading(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedCard)).toBeOnTheScreen();
  });
});

describe('the Mock Exams screen', () => {
  it('stays open after a double tap on the Close of a session', async () => {
    await launchPaidApp();
    await startMock('Core');

    await doubleTapControl('button', 'Close');

    expect(queryHeading('Mock Exams')).toBeOnTheScreen();
  });

  it('lists an earlier Universal attempt under another target', async () => {
    await launchPaidApp();
    await startMock('Universal');
    await submitIncompleteMock();
    await pressButton('Back');
    await pressButton('Back');

    await changeSetting(/^Type III/);
    await pressButton('Mock Exams');

    expect(queryButton(/^Universal mock.*Fail$/)).toBeOnTheScreen();
  });
});

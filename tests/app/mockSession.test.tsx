import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  answerQuestions,
  doubleTapControl,
  getShownOptions,
  getShownStem,
  getShownXp,
  pressButton,
  pressButtons,
  pressRadio,
  pressTab,
  queryButton,
  queryHeading,
  startMock,
  submitIncompleteMock,
} from '../support/actions';
import { rotateToLandscape } from '../support/device';
import { CORRECT_OPTION, WRONG_OPTION } from '../support/fixturePack';
import type { launchApp } from '../support/launchApp';
import { launchPaidApp, relaunchApp } from '../support/launchApp';

async function closeMockToHome() {
  await pressButton('Close');
  await pressButton('Back');
}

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

    expect(getShownXp()).toBe(0);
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

  it('keeps the option order through a resume', async () => {
    const expectedOptions = getShownOptions();

    await relaunchApp(services);
    await pressButton(/^Continue Core mock/);

    expect(getShownOptions()).toEqual(expectedOptions);
  });

  it('keeps the option order in the review', async () => {
    const expectedOptions = getShownOptions();

    await submitIncompleteMock();
    await pressButton('Review answers');

    expect(getShownOptions()).toEqual(expectedOptions);
  });

  it('marks a flagged question in the grid', async () => {
    await pressButton('Flag question');

    await pressButton('All questions');

    expect(queryButton(/flagged$/)).toHaveAccessibleName('Question 1, not answered, flagged');
  });

  it('lists a flagged question in the review', async () => {
    await pressButton('Next');
    const expectedStem = getShownStem();
    await pressButton('Flag question');

    await submitIncompleteMock();
    await pressButton('Review answers');
    await pressTab('Flagged 1');

    expect(getShownStem()).toBe(expectedStem);
  });

  it('asks before submitting with unanswered questions', async () => {
    await answerQuestions(2);

    await pressButtons('All questions', 'Submit');

    expect(queryHeading('23 questions are unanswered')).toBeOnTheScreen();
  });

  it('returns to the first unanswered question on Keep going', async () => {
    await answerQuestions(1);
    await pressButton('Next');
    await answerQuestions(1);

    await pressButtons('All questions', 'Submit', 'Keep going');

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

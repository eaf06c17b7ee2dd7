import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  answerQuestions,
  closeToHome,
  doubleTapControl,
  getShownOptions,
  getShownStem,
  getShownXp,
  getStatValue,
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
  queryButton,
  queryHeading,
  setSwitch,
  startPractice,
} from '../support/actions';
import { returnAfterDays, rotateToLandscape } from '../support/device';
import { buildAnswers, buildSubmittedMock } from '../support/fixtureHistory';
import {
  CORRECT_OPTION,
  FIXTURE_CITATION,
  fixturePack,
  WRONG_OPTION,
} from '../support/fixturePack';
import { launchApp, launchPaidApp, relaunchApp } from '../support/launchApp';

describe('a question', () => {
  it('records one answer for a double tap', async () => {
    await launchApp();
    await startPractice();

    await doubleTapControl('radio', CORRECT_OPTION);

    await closeToHome();
    expect(getShownXp()).toBe(10);
  });

  it('advances by one unanswered question for a double tap on Next', async () => {
    await launchApp();
    await startPractice();
    await pressRadio(CORRECT_OPTION);

    await doubleTapControl('button', 'Next');

    expect(screen.getByText('2 of 15')).toBeOnTheScreen();
    expect(queryButton('Next')).toBeDisabled();
  });

  it('keeps its stem, option order and feedback through rotation', async () => {
    await launchApp();
    await startPractice();
    const expectedStem = getShownStem();
    const expectedOptions = getShownOptions();
    await pressRadio(WRONG_OPTION);

    await rotateToLandscape();

    expect(getShownStem()).toBe(expectedStem);
    expect(getShownOptions()).toEqual(expectedOptions);
    expect(screen.getByText(/^Explanation of/)).toBeOnTheScreen();
  });

  it.each([
    [CORRECT_OPTION, `Correct. ${CORRECT_OPTION}`],
    [WRONG_OPTION, `Incorrect. The answer is: ${CORRECT_OPTION}`],
  ])('announces the result of choosing "%s" once', async (option, expectedAnnouncement) => {
    await launchApp();
    await startPractice();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressRadio(option);

    expect(announce.mock.calls).toEqual([[expectedAnnouncement]]);
  });

  it('names the correct and the chosen option in words', async () => {
    await launchApp();
    await startPractice();

    await pressRadio(WRONG_OPTION);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/incorrect$/);
    expect(screen.getByRole('radio', { name: /Correct answer$/ })).toHaveTextContent(
      CORRECT_OPTION,
    );
  });

  it('shows the rationale of the chosen wrong option only', async () => {
    await launchApp();
    await startPractice();

    await pressRadio('Second wrong option');

    expect(screen.getByText(/rationale/)).toHaveTextContent('Second rationale.');
  });

  it('opens the summary of its citation', async () => {
    await launchApp();
    await startPractice();
    await pressRadio(CORRECT_OPTION);

    await pressButton(FIXTURE_CITATION);

    expect(screen.getByText('Summary of the fixture rule.')).toBeOnTheScreen();
  });

  it('links to the official text of its citation', async () => {
    const openUrl = jest.fn().mockResolvedValue(undefined);
    await launchApp({ services: { openUrl } });
    await startPractice();
    await pressRadio(CORRECT_OPTION);
    await pressButton(FIXTURE_CITATION);

    await pressButton('Read the official text');

    expect(openUrl).toHaveBeenCalledWith(fixturePack.citations[FIXTURE_CITATION].url);
  });
});

describe('a Practice round', () => {
  it('serves unseen questions first, then the least recently seen', async () => {
    await launchPaidApp({ events: buildAnswers(19) });
    await pressTab('Practice');
    await pressControl('checkbox', /^Unit core-alpha/);
    await pressButton('Start 20 questions');

    const stems = await answerQuestions(3);

    expect(stems).toEqual([20, 1, 2].map(number => `Stem of core-alpha-q${number}?`));
  });

  it('serves only the chosen section and topic', async () => {
    await launchPaidApp();
    await pressTab('Practice');
    await pressTab('Type II');
    await pressControl('checkbox', /^Unit t2-beta/);
    await pressButton('Start 10 questions');

    const stems = await answerQuestions(10);

    expect(stems.filter(stem => !stem.includes('t2-beta'))).toEqual([]);
  });

  it('ends in a summary with the score, the XP and the missed question', async () => {
    await launchPaidApp();
    await startPractice();
    const expectedOptions = getShownOptions();
    const [missedStem] = await answerQuestions(1, WRONG_OPTION);

    await answerQuestions(19);

    expect(queryHeading('19 of 20 correct')).toBeOnTheScreen();
    expect(getStatValue('Accuracy')).toBe('95%');
    expect(getStatValue('XP earned')).toBe('+190');
    expect(getShownStem()).toBe(missedStem);
    expect(getShownOptions()).toEqual(expectedOptions);
  });
});

describe('bookmarks', () => {
  async function startBookmarkedRound() {
    await pressTab('Practice');
    await setSwitch('Bookmarked only', true);
    await pressButton('Start 1 question');
  }

  it('serves a bookmarked question under the filter after a relaunch', async () => {
    const services = await launchApp();
    await startPractice();
    const expectedStem = getShownStem();
    await pressButton('Bookmark');

    await relaunchApp(services);
    await startBookmarkedRound();

    expect(getShownStem()).toBe(expectedStem);
  });

  it('disables the start button when no question is bookmarked', async () => {
    await launchApp();
    await pressTab('Practice');

    await setSwitch('Bookmarked only', true);

    expect(queryButton('No questions match')).toBeDisabled();
  });

  it('offers other filters when the last bookmark is removed before another round', async () => {
    await launchApp({
      events: [{ type: 'bookmarkChanged', questionId: 'core-alpha-q1', bookmarked: true }],
    });
    await startBookmarkedRound();
    await pressButton('Remove bookmark');
    await answerQuestions(1);

    await pressButton('Another round');

    expect(queryButton('Change filters')).toBeOnTheScreen();
  });
});

describe('Weak Spots', () => {
  it('moves a question that is missed again to the end of the queue', async () => {
    await launchApp({ events: buildAnswers(2, { correct: false }) });
    await pressButton('Weak Spots, 2 waiting');

    const [missedStem] = await answerQuestions(1, WRONG_OPTION);
    const [clearedStem] = await answerQuestions(1, CORRECT_OPTION);

    expect(clearedStem).not.toBe(missedStem);
    expect(getShownStem()).toBe(missedStem);
    expect(screen.getByText('1 left')).toBeOnTheScreen();
  });

  it('shuffles the options at each presentation of the same question', async () => {
    await launchApp({ events: buildAnswers(1, { correct: false }) });
    await pressButton('Weak Spots, 1 waiting');

    const optionOrders = new Set<string>();
    for (let presentationIndex = 0; presentationIndex < 4; presentationIndex += 1) {
      optionOrders.add(getShownOptions().join());
      await answerQuestions(1, WRONG_OPTION);
    }

    expect(optionOrders.size).toBeGreaterThan(1);
  });

  it('keeps a question that is answered correctly in another mode', async () => {
    await launchApp({ events: buildAnswers(15, { correct: false }) });
    await startPractice();

    await answerQuestions(1);

    await closeToHome();
    expect(queryButton('Weak Spots, 15 waiting')).toBeOnTheScreen();
  });
});

describe('Review', () => {
  it('leads to Practice when nothing is due', async () => {
    await launchApp();
    await pressButton('Review');

    await pressButton('Go to Practice');

    expect(screen.getByRole('tab', { name: 'Practice' })).toBeSelected();
  });

  it('brings a cleared weak spot back days later, and not the next day', async () => {
    await launchApp({ events: buildAnswers(1, { correct: false }) });
    await pressButton('Weak Spots, 1 waiting');
    const [expectedStem] = await answerQuestions(1);
    await pressButton('Close');

    await returnAfterDays(1);
    expect(queryButton('Review, 1 waiting')).toBeNull();
    await returnAfterDays(4);
    await pressButton('Review, 1 waiting');

    expect(getShownStem()).toBe(expectedStem);
  });

  it('has nothing due after the due questions are answered', async () => {
    await launchApp({ events: buildAnswers(2, { daysAgo: 30 }) });
    await pressButton('Review, 2 waiting');

    await answerQuestions(2);

    await pressButton('Done');
    await pressButton('Review');
    expect(screen.getByText(/^Your next review is due in \d+ days/)).toBeOnTheScreen();
  });

  it('continues with the questions that did not fit in a round of 20', async () => {
    await launchPaidApp({ events: buildSubmittedMock('core', [22], 30) });
    await pressButton('Review, 22 waiting');
    await answerQuestions(20);

    await pressButton('Review 2 more');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });
});

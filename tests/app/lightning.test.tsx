import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import {
  getShownOptions,
  getShownStem,
  getShownXp,
  getStatValue,
  pressButton,
  pressRadio,
  queryHeading,
  startLightningRound,
} from '../support/actions';
import { advanceTime, rotateToLandscape, setAppState } from '../support/device';
import { FREE_QUESTIONS } from '../support/fixtureHistory';
import { CORRECT_OPTION, fixturePack, WRONG_OPTION } from '../support/fixturePack';
import { launchApp, launchPaidApp, relaunchApp } from '../support/launchApp';

const ROUND_DURATION_MS = 60_000;
const RESULT_DURATION_MS = 500;

/** Chooses `option` on `itemCount` items. Returns the stems that were shown. */
async function answerItems(itemCount: number, option = CORRECT_OPTION) {
  const stems: string[] = [];
  while (stems.length < itemCount) {
    stems.push(getShownStem());
    await pressRadio(option);
    await advanceTime(RESULT_DURATION_MS);
  }
  return stems;
}

describe('scoring', () => {
  it('scores 1 for a correct answer and 0 for a wrong one', async () => {
    await launchApp();
    await startLightningRound();

    await answerItems(2, CORRECT_OPTION);
    await answerItems(1, WRONG_OPTION);
    await advanceTime(ROUND_DURATION_MS);

    expect(getStatValue('Score')).toBe('2');
    expect(getStatValue('Answered')).toBe('3');
  });

  it('lists a missed question with its explanation at the end', async () => {
    await launchApp();
    await startLightningRound();
    await answerItems(1, CORRECT_OPTION);
    const [missedStem] = await answerItems(1, WRONG_OPTION);

    await advanceTime(ROUND_DURATION_MS);

    expect(getShownStem()).toBe(missedStem);
    expect(screen.getByText(/^Explanation of/)).toBeOnTheScreen();
  });

  it('scores a double tap once and leaves the next item unanswered', async () => {
    await launchApp();
    await startLightningRound();

    await pressRadio(CORRECT_OPTION);
    await advanceTime(300);
    await pressRadio(/^Right option/);
    await advanceTime(200);

    expect(queryHeading('Score 1')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('does not score an answer that is tapped after the clock reaches 0', async () => {
    const getMonotonicMs = jest.fn(() => 0);
    await launchApp({ services: { clock: { getTimeMs: () => Date.now(), getMonotonicMs } } });
    await startLightningRound();

    getMonotonicMs.mockReturnValue(ROUND_DURATION_MS);
    await pressRadio(CORRECT_OPTION);

    await advanceTime(ROUND_DURATION_MS);
    expect(getStatValue('Score')).toBe('0');
    await pressButton('Done');
    expect(getShownXp()).toBe(0);
  });

  it('reports a new best score', async () => {
    await launchApp();
    await startLightningRound();

    await answerItems(1);
    await advanceTime(ROUND_DURATION_MS);

    expect(queryHeading('New best score')).toBeOnTheScreen();
    expect(getStatValue('Best score')).toBe('1');
  });

  it('keeps the best score after a worse round and a relaunch', async () => {
    const services = await launchApp();
    await startLightningRound();
    await answerItems(2);
    await advanceTime(ROUND_DURATION_MS);

    await pressButton('Play again');
    await answerItems(1);
    await advanceTime(ROUND_DURATION_MS);
    await relaunchApp(services);

    await pressButton('Lightning');
    expect(getStatValue('Best score')).toBe('2');
  });
});

describe('a true-or-false item', () => {
  const questions = fixturePack.questions.map(question => ({
    ...question,
    supportsTrueFalse: true,
  }));

  /** Answers wrongly, so that the score stays 0, until an item proposes `proposalPattern`. */
  async function skipToProposal(proposalPattern: RegExp) {
    for (;;) {
      const proposal = screen.queryByTestId('proposed-answer')?.props.children;
      if (proposal === undefined) await answerItems(1, WRONG_OPTION);
      else if (proposalPattern.test(proposal)) return;
      else await answerItems(1, proposal === CORRECT_OPTION ? 'False' : 'True');
    }
  }

  it.each([
    { proposal: /^Right/, choice: 'True', expectedScore: 1 },
    { proposal: /^Right/, choice: 'False', expectedScore: 0 },
    { proposal: /wrong/, choice: 'True', expectedScore: 0 },
    { proposal: /wrong/, choice: 'False', expectedScore: 1 },
  ])(
    'scores $expectedScore for $choice on $proposal',
    async ({ proposal, choice, expectedScore }) => {
      await launchApp({ contentPack: { ...fixturePack, questions } });
      await startLightningRound();
      await skipToProposal(proposal);

      await pressRadio(choice);

      expect(queryHeading(`Score ${expectedScore}`)).toBeOnTheScreen();
    },
  );
});

describe('the pool', () => {
  it('is the 15 free questions on the free tier, each used once before any repeats', async () => {
    const expectedStems = FREE_QUESTIONS.map(question => question.stem).sort();
    await launchApp();
    await startLightningRound();

    const firstPassStems = await answerItems(15);
    const secondPassStems = await answerItems(15);

    expect(firstPassStems.sort()).toEqual(expectedStems);
    expect(secondPassStems.sort()).toEqual(expectedStems);
  });

  it('is the visible sections on the paid tier', async () => {
    await launchPaidApp({ settings: { target: 't2' } });

    await pressButton('Lightning');

    expect(getStatValue('Questions in play')).toBe('60');
  });
});

describe('the clock', () => {
  beforeEach(async () => {
    await launchApp();
    await startLightningRound();
    await advanceTime(20_000);
  });

  it('keeps the time, the question and its option order through rotation', async () => {
    const expectedStem = getShownStem();
    const expectedOptions = getShownOptions();

    await rotateToLandscape();

    expect(screen.getByRole('timer')).toHaveAccessibleName('40 seconds left');
    expect(getShownStem()).toBe(expectedStem);
    expect(getShownOptions()).toEqual(expectedOptions);
  });

  it('pauses and hides the question while the app is inactive', async () => {
    await setAppState('inactive');

    expect(queryHeading('Paused')).toBeOnTheScreen();
    expect(screen.queryByText(/^Stem of/, { includeHiddenElements: true })).toBeNull();
  });

  it('does not offer an answered item again after a pause', async () => {
    const answeredStem = getShownStem();
    await pressRadio(CORRECT_OPTION);

    await pressButton('Pause');
    await pressButton('Resume');

    expect(getShownStem()).not.toBe(answeredStem);
  });

  it('ignores a change of the wall clock', async () => {
    jest.setSystemTime(Date.now() - millisecondsInHour);

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('39 seconds left');
  });
});

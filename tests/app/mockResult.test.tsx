import { screen } from '@testing-library/react-native';

import {
  answerQuestions,
  getShownStem,
  pressButton,
  pressButtons,
  queryButton,
} from '../support/actions';
import { rotateToLandscape, rotateToPortrait } from '../support/device';
import { buildAnswers, buildSubmittedMock } from '../support/fixtureHistory';
import { CORRECT_OPTION, WRONG_OPTION } from '../support/fixturePack';
import { launchPaidApp } from '../support/launchApp';
import { scrollListToIndex } from '../support/lists';
import { openMockResult } from '../support/mockActions';

const MOCK_EVENTS = buildSubmittedMock('t2', [22]);
const MOCK_STEMS = MOCK_EVENTS[0].attempt.questionIds.map(id => `Stem of ${id}?`);

const getFirstTag = () => screen.getAllByText(/^Question \d+$/)[0];

describe('Retry missed', () => {
  it.each([CORRECT_OPTION, WRONG_OPTION])(
    'serves the 3 misses of the attempt before older weak spots, answered with "%s"',
    async option => {
      await openMockResult([...buildAnswers(5, { correct: false }), ...MOCK_EVENTS]);

      await pressButton('Retry missed');

      expect(new Set(await answerQuestions(3, option))).toEqual(new Set(MOCK_STEMS.slice(22)));
      expect(getShownStem()).toBe('Stem of core-alpha-q1?');
    },
  );
});

describe('Study these next', () => {
  it('names the section after a Universal mock', async () => {
    await openMockResult(buildSubmittedMock('universal', [25, 25, 0, 25]));

    expect(screen.getByText('Type II · 8 missed')).toBeOnTheScreen();
  });

  it('omits the section after a section mock', async () => {
    await openMockResult(buildSubmittedMock('t2', [0]));

    expect(screen.getByText('8 missed')).toBeOnTheScreen();
  });
});

it('labels misses "errores" in Spanish', async () => {
  await launchPaidApp({ events: buildSubmittedMock('t2', [0]), settings: { locale: 'es' } });

  await pressButtons('Simulacros', /Reprobado$/);

  expect(screen.getByText('8 errores')).toBeOnTheScreen();
  expect(queryButton('Repasar errores')).toBeOnTheScreen();
});

describe('Review answers, scrolled to question 14', () => {
  beforeEach(async () => {
    await openMockResult(MOCK_EVENTS);
    await pressButton('Review answers');
    await scrollListToIndex('Question 1', 13);
    await rotateToLandscape();
  });

  it('shows it in the detail pane in landscape', () => {
    expect(getShownStem()).toBe(MOCK_STEMS[13]);
  });

  it('starts at it after a rotation back to portrait', async () => {
    await rotateToPortrait();

    expect(getFirstTag()).toHaveTextContent('Question 14');
  });

  it('restores the earlier questions on request', async () => {
    await rotateToPortrait();

    await pressButton('Show earlier questions');

    expect(getFirstTag()).toHaveTextContent('Question 1');
  });
});

it('starts Review answers in portrait at the question selected in landscape', async () => {
  await openMockResult(MOCK_EVENTS);
  await rotateToLandscape();
  await pressButtons('Review answers', /^Question 6/);

  await rotateToPortrait();

  expect(getFirstTag()).toHaveTextContent('Question 6');
});

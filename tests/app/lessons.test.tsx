import { screen } from '@testing-library/react-native';

import { bundledPack } from '../../content/bundledPack';
import {
  answerQuestions,
  closeToHome,
  getShownOptions,
  getShownStem,
  getShownXp,
  openLesson,
  pressButton,
  pressRadio,
  pressTab,
  queryButton,
  queryHeading,
  startPractice,
  startQuiz,
} from '../support/actions';
import { TEST_START_TIME } from '../support/createTestServices';
import { rotateToLandscape } from '../support/device';
import { buildMockInProgress } from '../support/fixtureHistory';
import { CORRECT_OPTION, WRONG_OPTION } from '../support/fixturePack';
import { launchApp, launchPaidApp, relaunchApp } from '../support/launchApp';

const FIRST_LESSON_TITLE = 'Lesson core-alpha 1';

async function answerFirstQuiz(option: string) {
  await openLesson(FIRST_LESSON_TITLE);
  await startQuiz();
  await answerQuestions(3, option);
}

async function finishFirstLesson(option: string) {
  await answerFirstQuiz(option);
  await pressButton('Back to Learn');
}

describe('a lesson', () => {
  it('returns to Learn marked complete', async () => {
    await launchApp();

    await finishFirstLesson(CORRECT_OPTION);

    expect(queryButton(/^Lesson core-alpha 1/)).toHaveTextContent(/Done · Quiz 3 of 3/);
  });

  it('awards its 30 XP once when it is finished twice', async () => {
    await launchApp();

    await finishFirstLesson(WRONG_OPTION);
    await finishFirstLesson(WRONG_OPTION);

    await pressTab('Home');
    expect(getShownXp()).toBe(30);
  });

  it('keeps the best quiz score after a worse retake', async () => {
    await launchApp();
    await finishFirstLesson(CORRECT_OPTION);

    await finishFirstLesson(WRONG_OPTION);

    expect(screen.getByText('Done · Quiz 3 of 3')).toBeOnTheScreen();
  });

  it.each([
    [3, 60],
    [2, 20],
  ])('closed on the feedback of question %i of 3 earns %i XP', async (number, expectedXp) => {
    await launchApp();
    await openLesson(FIRST_LESSON_TITLE);
    await startQuiz();
    await answerQuestions(number - 1);
    await pressRadio(CORRECT_OPTION);

    await closeToHome();

    expect(getShownXp()).toBe(expectedXp);
  });

  it('includes its 30 XP in the summary of a first completion', async () => {
    await launchApp();

    await answerFirstQuiz(WRONG_OPTION);

    expect(screen.getByText('+30')).toBeOnTheScreen();
  });

  it('celebrates a perfect quiz', async () => {
    await launchApp();

    await answerFirstQuiz(CORRECT_OPTION);

    expect(screen.queryAllByTestId('celebration-particle')).not.toHaveLength(0);
  });

  it('does not celebrate a quiz with no correct answer', async () => {
    await launchApp();

    await answerFirstQuiz(WRONG_OPTION);

    expect(screen.queryAllByTestId('celebration-particle')).toHaveLength(0);
  });

  it('labels a card "Página" in Spanish', async () => {
    await launchApp({ settings: { locale: 'es' } });
    await pressTab('Aprender');

    await pressButton(/^Lesson core-alpha 1/);

    expect(screen.getByText('Página 1 de 3')).toBeOnTheScreen();
  });

  it('keeps its card through rotation', async () => {
    await launchApp();
    await openLesson(FIRST_LESSON_TITLE);
    await pressButton('Next');

    await rotateToLandscape();

    expect(screen.getByText('Second text.')).toBeOnTheScreen();
  });

  it('keeps its quiz question and option order through rotation', async () => {
    await launchApp();
    await openLesson(FIRST_LESSON_TITLE);
    await startQuiz();
    await answerQuestions(1);
    const expectedOptions = getShownOptions();

    await rotateToLandscape();

    expect(getShownStem()).toBe('Stem of core-alpha-q2?');
    expect(getShownOptions()).toEqual(expectedOptions);
  });

  it('returns to the answer feedback that linked to it', async () => {
    await launchApp();
    await startPractice();
    const expectedStem = getShownStem();
    await pressRadio(WRONG_OPTION);

    await pressButton(`Lesson: ${FIRST_LESSON_TITLE}`);
    await startQuiz();
    await answerQuestions(3);
    await pressButton('Done');

    expect(getShownStem()).toBe(expectedStem);
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
  });
});

describe('Back to Learn after a Type II lesson opened from Home', () => {
  beforeEach(async () => {
    const at = TEST_START_TIME.toISOString();
    await launchApp({
      events: [{ type: 'lessonCardViewed', lessonId: 't2-beta-l1', cardIndex: 0, at }],
    });
    // Mounts Learn at Core first.
    await pressTab('Learn');
    await pressTab('Home');
    await pressButton(/^Continue lesson/);
    await startQuiz();
    await answerQuestions(3);
    await pressButton('Back to Learn');
  });

  it('selects the section of the lesson', () => {
    expect(screen.getByRole('tab', { name: 'Type II' })).toBeSelected();
  });

  it('selects the unit of the lesson', async () => {
    await rotateToLandscape();

    expect(queryButton(/^Lesson t2-beta 1/)).toBeOnTheScreen();
  });

  it('keeps a later section choice through a tab change', async () => {
    await pressTab('Type I');

    await pressTab('Home');
    await pressTab('Learn');

    expect(screen.getByRole('tab', { name: 'Type I' })).toBeSelected();
  });
});

describe('the Continue card', () => {
  it('resumes a lesson at its last card after a relaunch', async () => {
    const services = await launchApp();
    await openLesson(FIRST_LESSON_TITLE);
    await pressButton('Next');

    await relaunchApp(services);
    await pressButton(/^Continue lesson/);

    expect(queryHeading('Second card')).toBeOnTheScreen();
  });

  it('offers the lesson when it was used after the mock', async () => {
    await launchApp({ events: buildMockInProgress('core', 3) });

    await openLesson(FIRST_LESSON_TITLE);

    await closeToHome();
    expect(queryButton(/^Continue/)).toHaveTextContent(/^Continue lesson/);
  });

  it('offers the mock again once the lesson is finished', async () => {
    await launchApp({ events: buildMockInProgress('core', 3) });

    await finishFirstLesson(CORRECT_OPTION);

    await pressTab('Home');
    expect(queryButton(/^Continue/)).toHaveTextContent(/^Continue Core mock/);
  });
});

describe('the bundled pack', () => {
  /** Emphasis, code, heading, table, link, image, quote and list syntax, and HTML. */
  const RAW_MARKDOWN = /[*_`#|\\]|\]\(|!\[|^[>-] |<\/?\w+>|&\w+;/;

  it.each(bundledPack.lessons)('renders each card of $id without raw markdown', async lesson => {
    const at = TEST_START_TIME.toISOString();
    await launchPaidApp({
      contentPack: bundledPack,
      events: [{ type: 'lessonCardViewed', lessonId: lesson.id, cardIndex: 0, at }],
    });
    await pressButton(/^Continue lesson/);

    for (const [cardIndex, card] of lesson.cards.entries()) {
      if (cardIndex > 0) await pressButton('Next');

      const expectedHeading = card.slice('## '.length, card.indexOf('\n'));
      expect(screen.getAllByRole('heading').at(-1)).toHaveTextContent(expectedHeading);
      expect(screen.queryAllByRole('img')).toHaveLength(card.includes('(figure:') ? 1 : 0);
      expect(screen.queryByText(RAW_MARKDOWN)).toBeNull();
    }
  });
});

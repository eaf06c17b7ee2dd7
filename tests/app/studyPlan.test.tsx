import { screen, within } from '@testing-library/react-native';

import {
  answerQuestions,
  pressButton,
  pressButtons,
  queryButton,
  queryHeading,
} from '../support/actions';
import { TEST_START_TIME, type TestSetup } from '../support/createTestServices';
import { resizeWindow, rotateToLandscape } from '../support/device';
import { getDateAt } from '../support/domainBuilders';
import {
  buildAnswer,
  buildAnswers,
  buildMockInProgress,
  buildSubmittedMock,
} from '../support/fixtureHistory';
import { fixturePack } from '../support/fixturePack';
import { launchApp, launchPaidApp } from '../support/launchApp';

/** Two perfect mocks, which bring `sectionId` to the advice `book`. */
function buildPerfectMocks(sectionId: 'core' | 't1') {
  return [3, 0].flatMap(daysAgo => buildSubmittedMock(sectionId, [25], daysAgo));
}

/** Answers each of the 60 questions of Core and Type I. */
function buildAllAnswers(options?: Parameters<typeof buildAnswer>[1]) {
  return fixturePack.questions.slice(0, 60).map(({ id }) => buildAnswer(id, options));
}

function buildLessonInProgress(lessonId: string) {
  const at = TEST_START_TIME.toISOString();
  return { type: 'lessonCardViewed', lessonId, cardIndex: 1, at } as const;
}

const getPlanSection = () => queryHeading("Today's plan")!.parent!.parent!;

describe.each([
  ['the plan', []],
  ['Readiness', [/^Readiness in Core/]],
])('the free mock, opened from %s', (_, buttonNames) => {
  beforeEach(async () => {
    await launchApp({ events: buildAnswers(15) });
    await pressButtons(...buttonNames, /^Core mock/);
  });

  it('warns that it is the only one', () => {
    expect(screen.getByText(/^This is your one free mock/)).toBeOnTheScreen();
  });

  it('stays unused when the rules are closed', async () => {
    await pressButtons('Close', /^Core mock/);

    expect(queryButton('Start mock')).toBeOnTheScreen();
  });

  it('starts from the rules after a rotation', async () => {
    await rotateToLandscape();

    await pressButton('Start mock');

    expect(screen.getByText('Question 1 of 25')).toBeOnTheScreen();
  });
});

it('plans nothing for a ready learner who skipped 100 lessons, with the exam in 3 days', async () => {
  const lessons = Array.from({ length: 100 }, (_, index) => ({
    ...fixturePack.lessons[0]!,
    id: `core-alpha-l${index + 3}`,
    order: index + 3,
  }));

  await launchPaidApp({
    settings: { target: 't1', examDate: getDateAt(3) },
    events: [...buildPerfectMocks('core'), ...buildPerfectMocks('t1'), ...buildAllAnswers()],
    contentPack: { ...fixturePack, lessons: [...fixturePack.lessons, ...lessons] },
  });

  expect(getPlanSection()).toHaveTextContent(/^Today's plan\s?Nothing else for today/);
});

describe('the minutes a day', () => {
  const settings = { target: 't1', examDate: getDateAt(2) } as const;

  // Each section has 4 lessons (16 minutes), 2 mocks (40) and 30 questions (15).
  it.each([
    ['no question work', buildAllAnswers(), 60],
    ['60 due reviews', buildAllAnswers({ daysAgo: 30 }), 75],
    ['60 weak spots', buildAllAnswers({ correct: false }), 75],
    ['only Type I left to study', buildPerfectMocks('core'), 40],
  ])('count %s', async (_, events, expectedMinutes) => {
    await launchPaidApp({ settings, events });

    expect(getPlanSection()).toHaveTextContent(new RegExp(`About ${expectedMinutes} minutes`));
  });

  it('say on the free tier that most of the course is paid', async () => {
    await launchApp({ settings });

    expect(screen.getByText(/minutes a day\. Most of it needs a paid plan/)).toBeOnTheScreen();
  });
});

it.each([
  ['paid', launchPaidApp],
  ['free', launchApp],
])('lists one item on exam day on the %s tier', async (_, launchTier) => {
  const events = [
    ...buildAnswers(3, { daysAgo: 30 }),
    buildAnswer('core-alpha-q9', { correct: false }),
  ];

  await launchTier({ settings: { examDate: getDateAt(0) }, events });

  expect(within(getPlanSection()).getByRole('button')).toHaveTextContent(/^Review 3 questions/);
});

it('lowers the count of due reviews after a round', async () => {
  await launchPaidApp({ events: buildAllAnswers({ daysAgo: 30 }) });
  await pressButton(/^Review 20 questions\s?60 still due/);

  await answerQuestions(20);
  await pressButton('Done');

  expect(queryButton(/^Review 20 questions/)).toHaveTextContent(/40 still due today$/);
});

it('gives the next lesson no count without an exam date', async () => {
  await launchPaidApp();

  expect(queryButton(/^Lesson core-alpha 1/)).toHaveTextContent(/Next lesson$/);
});

it('does not call a unit with no wrong answer the weakest', async () => {
  await launchApp({ events: buildAnswers(15) });

  expect(queryButton(/^Practice: /)).toHaveTextContent(/Core · Keep it fresh, 100% correct$/);
});

describe('the top card', () => {
  it('skips a started lesson that is now locked', async () => {
    await launchApp({
      events: [...buildMockInProgress('t2', 3), buildLessonInProgress('core-alpha-l2')],
    });

    expect(queryButton(/^Continue/)).toHaveTextContent(/^Continue Type II mock/);
  });

  it.each<[string, TestSetup['events'], RegExp]>([
    ['the first step', [], /Lesson core-alpha 1/],
    ['a started lesson', [buildLessonInProgress('core-alpha-l1')], /Lesson core-alpha 1/],
    ['a started mock', buildMockInProgress('core', 3), /Core mock/],
  ])('is the only control for %s', async (_, events, name) => {
    await launchPaidApp({ events });

    await resizeWindow(1024, 768);

    expect(screen.getAllByRole('button', { name })).toHaveLength(1);
  });
});

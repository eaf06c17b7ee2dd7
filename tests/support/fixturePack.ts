import { fixtureReference } from './fixtureReference';
import type { ContentPack } from '../../content/ContentPack';
import { FREE_QUESTION_COUNT } from '../../domain/access';
import { type Question, SECTION_IDS, type SectionId } from '../../domain/types/content';

const UNIT_SIZES = { alpha: 20, beta: 10 };
const QUIZ_SIZE = 3;

export const FIXTURE_CITATION = '40 CFR 82.156(b)';
export const CORRECT_OPTION = 'Right option';
export const WRONG_OPTION = 'First wrong option';

export function buildQuestion(overrides: Partial<Question> = {}): Question {
  const { id = 'core-alpha-q1', topic = 'core-alpha' } = overrides;
  return {
    id,
    topic,
    sectionId: 'core',
    objectiveId: 'fixture.objective',
    lessonId: `${topic}-l1`,
    stem: `Stem of ${id}?`,
    options: [WRONG_OPTION, CORRECT_OPTION, 'Second wrong option', 'Third wrong option'],
    correctIndex: 1,
    explanation: `Explanation of ${id}.`,
    optionRationales: ['First rationale.', null, 'Second rationale.', 'Third rationale.'],
    citation: FIXTURE_CITATION,
    supportsTrueFalse: false,
    freeTier: false,
    contentVersion: '0.1',
    ...overrides,
  };
}

function buildUnit(sectionId: SectionId, name: keyof typeof UNIT_SIZES, order: number) {
  const id = `${sectionId}-${name}`;
  const questions = Array.from({ length: UNIT_SIZES[name] }, (_, index) =>
    buildQuestion({
      id: `${id}-q${index + 1}`,
      sectionId,
      topic: id,
      freeTier: id === 'core-alpha' && index < FREE_QUESTION_COUNT,
    }),
  );
  const lessons = [1, 2].map(lessonOrder => ({
    id: `${id}-l${lessonOrder}`,
    unitId: id,
    order: lessonOrder,
    title: `Lesson ${id} ${lessonOrder}`,
    cards: [
      '## First card\n\nFirst text.',
      '## Second card\n\nSecond text.',
      '## Remember\n\n- Last text.',
    ],
    quizQuestionIds: questions
      .slice((lessonOrder - 1) * QUIZ_SIZE, lessonOrder * QUIZ_SIZE)
      .map(question => question.id),
  }));
  const unit = { id, sectionId, order, title: `Unit ${id}`, spanishTitle: `Unidad ${id}` };
  return { unit, questions, lessons };
}

const builtUnits = SECTION_IDS.flatMap(sectionId => [
  buildUnit(sectionId, 'alpha', 1),
  buildUnit(sectionId, 'beta', 2),
]);

/** Each section has two units of 20 and 10 questions, and each unit has two lessons. */
export const fixturePack = {
  manifest: { contentVersion: '0.1', rulesCheckedOn: '2027-01-09' },
  units: builtUnits.map(({ unit }) => unit),
  lessons: builtUnits.flatMap(({ lessons }) => lessons),
  questions: builtUnits.flatMap(({ questions }) => questions),
  citations: {
    [FIXTURE_CITATION]: {
      title: 'Fixture rule',
      summary: 'Summary of the fixture rule.',
      url: 'https://www.ecfr.gov/current/title-40/section-82.156',
    },
  },
  figures: [],
  reference: fixtureReference,
} satisfies ContentPack;

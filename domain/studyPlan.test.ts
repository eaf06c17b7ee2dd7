import type { UnitCoverage } from './coverage';
import {
  buildStudyPlan,
  getNextStep,
  type PlanItem,
  type SectionPlanInput,
  type StudyPlanInput,
} from './studyPlan';
import type { StudySchedule } from './studySchedule';
import { fixturePack } from '../tests/support/fixturePack';

const FREE_ACCESS = { isPaid: false, hasStartedCoreMock: false };
const firstUnit = fixturePack.units[0]!;
const secondUnit = fixturePack.units[1]!;
const freeLesson = fixturePack.lessons[0]!;
const paidLesson = fixturePack.lessons[1]!;

function buildCoverage(overrides: Partial<UnitCoverage> = {}): UnitCoverage {
  const { seenCount = 0 } = overrides;
  return {
    unit: firstUnit,
    questionCount: 20,
    openQuestionCount: 20,
    openSeenCount: seenCount,
    seenCount,
    attemptCount: seenCount,
    accuracyPercent: seenCount > 0 ? 90 : null,
    ...overrides,
  };
}

function buildSection(overrides: Partial<SectionPlanInput> = {}): SectionPlanInput {
  return {
    sectionId: 'core',
    advice: 'needsMocks',
    units: [buildCoverage()],
    unfinishedLessons: [freeLesson, paidLesson],
    hasMockToday: false,
    hasMockInProgress: false,
    ...overrides,
  };
}

function buildSchedule(daysLeft: number, lessonsLeftToday = 1): StudySchedule {
  return { status: 'onTrack', daysLeft, minutesPerDay: 30, lessonsLeftToday };
}

function buildInput(overrides: Partial<StudyPlanInput>): StudyPlanInput {
  return {
    sections: [buildSection()],
    schedule: { status: 'noDate' },
    access: { isPaid: true, hasStartedCoreMock: false },
    dueReviewCount: 0,
    weakSpotCount: 0,
    ...overrides,
  };
}

function findItem(kind: PlanItem['kind'], overrides: Partial<StudyPlanInput>) {
  return buildStudyPlan(buildInput(overrides)).find(item => item.kind === kind);
}

describe('the list', () => {
  it('starts a new learner with the first lesson and the first unit', () => {
    expect(buildStudyPlan(buildInput({}))).toEqual([
      { kind: 'lesson', lesson: freeLesson, lessonsLeftToday: null },
      { kind: 'practice', unit: firstUnit, reason: 'unseen', accuracyPercent: null },
    ]);
  });

  it.each<[Partial<StudyPlanInput>, string[]]>([
    [{}, ['review', 'lesson', 'weakSpots', 'practice', 'mock']],
    [{ schedule: { status: 'datePassed' } }, ['review', 'lesson', 'weakSpots', 'practice', 'mock']],
    [{ schedule: { status: 'examToday' } }, ['review']],
    [{ schedule: { status: 'examToday' }, dueReviewCount: 0 }, ['weakSpots']],
    [{ sections: [buildSection({ advice: 'book' })] }, ['review', 'weakSpots']],
    [{ access: FREE_ACCESS }, ['review', 'lesson', 'weakSpots', 'practice', 'mock', 'unlock']],
  ])('with work of every kind and %j is %j', (overrides, expectedKinds) => {
    const sections = [buildSection({ hasMockInProgress: true })];
    const input = buildInput({ sections, dueReviewCount: 1, weakSpotCount: 1, ...overrides });

    expect(buildStudyPlan(input).map(item => item.kind)).toEqual(expectedKinds);
  });

  it.each([
    ['review', 4],
    ['weakSpots', 7],
  ] as const)('gives %s its question count', (kind, questionCount) => {
    expect(findItem(kind, { dueReviewCount: 4, weakSpotCount: 7 })).toEqual({
      kind,
      questionCount,
    });
  });
});

describe('the lesson', () => {
  it("carries the rest of today's share", () => {
    expect(findItem('lesson', { schedule: buildSchedule(10, 2) })).toMatchObject({
      lessonsLeftToday: 2,
    });
  });

  it("is omitted once today's share is done", () => {
    expect(findItem('lesson', { schedule: buildSchedule(10, 0) })).toBeUndefined();
  });

  it('is the first open one on the free tier', () => {
    const sections = [buildSection({ unfinishedLessons: [paidLesson, freeLesson] })];

    expect(findItem('lesson', { sections, access: FREE_ACCESS })).toMatchObject({
      lesson: freeLesson,
    });
  });

  it("counts no locked lesson in today's share", () => {
    const item = findItem('lesson', { schedule: buildSchedule(10, 2), access: FREE_ACCESS });

    expect(item).toMatchObject({ lessonsLeftToday: 1 });
  });
});

describe('practice', () => {
  it.each<[string, Partial<UnitCoverage>, Partial<UnitCoverage>, string]>([
    ['a weak unit to an unseen one', {}, { seenCount: 3, accuracyPercent: 66 }, 'weakest'],
    [
      'a unit with unseen questions to a complete one',
      { seenCount: 20 },
      { seenCount: 19 },
      'unseen',
    ],
    [
      'a unit whose open questions are unseen, though locked ones were seen',
      { seenCount: 20 },
      { seenCount: 5, openQuestionCount: 2, openSeenCount: 0 },
      'unseen',
    ],
    [
      'the least accurate unit',
      { seenCount: 20 },
      { seenCount: 20, accuracyPercent: 85 },
      'leastAccurate',
    ],
    [
      'an open unit to a locked one',
      { seenCount: 3, accuracyPercent: 0, openQuestionCount: 0 },
      {},
      'unseen',
    ],
  ])('prefers %s', (_, otherCoverage, preferredCoverage, reason) => {
    const units = [otherCoverage, { ...preferredCoverage, unit: secondUnit }].map(buildCoverage);

    const item = findItem('practice', { sections: [buildSection({ units })] });

    expect(item).toMatchObject({ unit: secondUnit, reason });
  });

  describe('for a section that lacks only the pass estimate', () => {
    const sections = [buildSection(), buildSection({ sectionId: 't2', advice: 'estimateTooLow' })];

    it('covers the whole section', () => {
      expect(findItem('sectionPractice', { sections })).toMatchObject({ sectionId: 't2' });
    });

    it('stays with an open unit on the free tier', () => {
      expect(findItem('practice', { sections, access: FREE_ACCESS })).toMatchObject({
        unit: firstUnit,
      });
    });
  });
});

describe('the mock', () => {
  type MockCase = [string, Partial<SectionPlanInput>, Partial<StudyPlanInput>];
  const afterFreeMock = { access: { ...FREE_ACCESS, hasStartedCoreMock: true } };

  it.each<MockCase>([
    ['the lessons are done', { unfinishedLessons: [] }, {}],
    ['the open lessons are done', { unfinishedLessons: [paidLesson] }, { access: FREE_ACCESS }],
    ['half of the questions are seen', { units: [buildCoverage({ seenCount: 10 })] }, {}],
    ['the exam is in 3 days', {}, { schedule: buildSchedule(3) }],
    ['the free mock is in progress', { hasMockInProgress: true }, afterFreeMock],
  ])('is due when %s', (_, section, overrides) => {
    const item = findItem('mock', { sections: [buildSection(section)], ...overrides });

    expect(item).toEqual({ kind: 'mock', sectionId: 'core' });
  });

  it.each<MockCase>([
    ['under half of the questions are seen', { units: [buildCoverage({ seenCount: 9 })] }, {}],
    ['the exam is in 4 days', {}, { schedule: buildSchedule(4) }],
    ['one was submitted today', { unfinishedLessons: [], hasMockToday: true }, {}],
    ['the advice is to book', { unfinishedLessons: [], advice: 'book' }, {}],
    ['the free mock is used', { unfinishedLessons: [] }, afterFreeMock],
  ])('is not due when %s', (_, section, overrides) => {
    expect(findItem('mock', { sections: [buildSection(section)], ...overrides })).toBeUndefined();
  });

  it('is the one in progress before a new one of an earlier section', () => {
    const sections = [
      buildSection({ unfinishedLessons: [] }),
      buildSection({ sectionId: 't2', hasMockInProgress: true }),
    ];

    expect(findItem('mock', { sections })).toMatchObject({ sectionId: 't2' });
  });
});

describe('getNextStep', () => {
  it.each<[Partial<SectionPlanInput>, string]>([
    [{}, 'lesson'],
    [{ hasMockInProgress: true }, 'mock'],
    [{ unfinishedLessons: [], hasMockToday: true, advice: 'needsMocks' }, 'mock'],
    [{ unfinishedLessons: [], hasMockToday: true, advice: 'scoreTooLow' }, 'practice'],
    [{ unfinishedLessons: [], hasMockToday: true, advice: 'estimateTooLow' }, 'sectionPractice'],
  ])('for a section with %j is %s, whatever the schedule', (section, kind) => {
    const input = buildInput({ sections: [buildSection(section)], schedule: buildSchedule(2, 0) });

    expect(getNextStep('core', input)).toMatchObject({ kind });
  });

  it.each([
    ['needsMocks', 'needsMocks', { kind: 'mock', sectionId: 't2' }],
    ['needsMocks', 'book', { kind: 'mock', sectionId: 'core' }],
    ['book', 'book', null],
  ] as const)('for t2, with core at %s and t2 at %s, is %j', (coreAdvice, advice, expectedStep) => {
    const sections = [
      buildSection({ unfinishedLessons: [], advice: coreAdvice }),
      buildSection({ unfinishedLessons: [], advice, sectionId: 't2' }),
    ];

    expect(getNextStep('t2', buildInput({ sections }))).toEqual(expectedStep);
  });

  it('is to unlock when nothing in the section is open', () => {
    const units = [buildCoverage({ openQuestionCount: 0 })];
    const sections = [buildSection({ sectionId: 't2', units, unfinishedLessons: [paidLesson] })];

    expect(getNextStep('t2', buildInput({ sections, access: FREE_ACCESS }))).toEqual({
      kind: 'unlock',
    });
  });
});

import { type AccessContext, getAccess } from './access';
import type { BookingAdvice } from './bookingAdvice';
import { sumValues } from './collections';
import { rankWeakUnits, sortByAccuracy, type UnitCoverage } from './coverage';
import { FINAL_MOCK_DAY_COUNT, type StudySchedule } from './studySchedule';
import type { Lesson, SectionId, Unit } from './types/content';

/** The fraction of seen questions from which a mock is planned despite unfinished lessons. */
const MOCK_MIN_SEEN_SHARE = 0.5;

export type SectionPlanInput = {
  sectionId: SectionId;
  advice: BookingAdvice;
  units: UnitCoverage[];
  /** In course order. */
  unfinishedLessons: Lesson[];
  hasMockToday: boolean;
  hasMockInProgress: boolean;
};

export type StudyPlanInput = {
  sections: SectionPlanInput[];
  schedule: StudySchedule;
  access: AccessContext;
  dueReviewCount: number;
  weakSpotCount: number;
};

type PracticeReason = 'weakest' | 'unseen' | 'leastAccurate';

export type PlanItem =
  | { kind: 'review'; questionCount: number }
  | { kind: 'weakSpots'; questionCount: number }
  /** `lessonsLeftToday` is null without a future exam date. */
  | { kind: 'lesson'; lesson: Lesson; lessonsLeftToday: number | null }
  | { kind: 'practice'; unit: Unit; reason: PracticeReason; accuracyPercent: number | null }
  | { kind: 'sectionPractice' | 'mock'; sectionId: SectionId }
  | { kind: 'unlock' };

/** Returns the `sections` that still have work to plan: those whose advice is not `book`. */
export function getUnreadySections<Section extends { advice: BookingAdvice }>(
  sections: readonly Section[],
): Section[] {
  return sections.filter(({ advice }) => advice !== 'book');
}

function getOpenLessons(section: SectionPlanInput, access: AccessContext): Lesson[] {
  return section.unfinishedLessons.filter(
    lesson => getAccess(access, { kind: 'lesson', lesson }) === 'open',
  );
}

function planLesson({ sections, schedule, access }: StudyPlanInput): PlanItem | null {
  const openLessons = sections.flatMap(section => getOpenLessons(section, access));
  const [lesson] = openLessons;
  const lessonsLeftToday =
    'lessonsLeftToday' in schedule ? Math.min(schedule.lessonsLeftToday, openLessons.length) : null;
  if (!lesson || lessonsLeftToday === 0 || schedule.status === 'examToday') return null;
  return { kind: 'lesson', lesson, lessonsLeftToday };
}

function createPracticeItem(
  coverage: UnitCoverage | undefined,
  reason: PracticeReason,
): PlanItem | null {
  if (!coverage) return null;
  return {
    kind: 'practice',
    unit: coverage.unit,
    reason,
    accuracyPercent: coverage.accuracyPercent,
  };
}

/** Picks the weakest unit, or the first with unseen questions, or else the least accurate. */
function planUnitPractice(sections: readonly SectionPlanInput[]): PlanItem | null {
  const units = sections
    .flatMap(section => section.units)
    .filter(unit => unit.openQuestionCount > 0);
  const unseenUnit = units.find(unit => unit.openSeenCount < unit.openQuestionCount);
  return (
    createPracticeItem(rankWeakUnits(units)[0], 'weakest') ??
    createPracticeItem(unseenUnit, 'unseen') ??
    createPracticeItem(sortByAccuracy(units)[0], 'leastAccurate')
  );
}

function planPractice({ sections, access }: StudyPlanInput): PlanItem | null {
  // Repeating one unit daily adds almost nothing to the pass estimate. Long-unseen questions do.
  const section = sections.find(({ advice }) => advice === 'estimateTooLow');
  if (section && access.isPaid) return { kind: 'sectionPractice', sectionId: section.sectionId };
  return planUnitPractice(sections);
}

function isMockDue(section: SectionPlanInput, { schedule, access }: StudyPlanInput): boolean {
  if (section.advice === 'book' || section.hasMockToday) return false;
  if (getAccess(access, { kind: 'mock', examId: section.sectionId }) === 'locked') return false;

  const seenCount = sumValues(section.units.map(unit => unit.seenCount));
  const questionCount = sumValues(section.units.map(unit => unit.questionCount));
  return (
    getOpenLessons(section, access).length === 0 ||
    seenCount >= questionCount * MOCK_MIN_SEEN_SHARE ||
    ('daysLeft' in schedule && schedule.daysLeft <= FINAL_MOCK_DAY_COUNT)
  );
}

function planMock(input: StudyPlanInput): PlanItem | null {
  const section =
    input.sections.find(candidate => candidate.hasMockInProgress) ??
    input.sections.find(candidate => isMockDue(candidate, input));
  if (!section || input.schedule.status === 'examToday') return null;
  return { kind: 'mock', sectionId: section.sectionId };
}

/**
 * Returns today's list, which has at most one item on the exam date. Every item but the closing
 * `unlock` is open on the learner's tier.
 */
export function buildStudyPlan(input: StudyPlanInput): PlanItem[] {
  const { dueReviewCount, weakSpotCount, access, schedule } = input;
  const isExamToday = schedule.status === 'examToday';
  const unreadyInput = { ...input, sections: getUnreadySections(input.sections) };
  const items: (PlanItem | null)[] = [
    dueReviewCount > 0 ? { kind: 'review', questionCount: dueReviewCount } : null,
    planLesson(unreadyInput),
    weakSpotCount > 0 ? { kind: 'weakSpots', questionCount: weakSpotCount } : null,
    planPractice(unreadyInput),
    planMock(input),
    access.isPaid || isExamToday ? null : { kind: 'unlock' },
  ];
  const plan = items.filter(item => item !== null);
  return isExamToday ? plan.slice(0, 1) : plan;
}

/**
 * Returns the highest-priority item for `sectionId`. When its advice is `book`, uses the first
 * section with other advice, and returns null when there is none.
 */
export function getNextStep(sectionId: SectionId, input: StudyPlanInput): PlanItem | null {
  const unreadySections = getUnreadySections(input.sections);
  const section =
    unreadySections.find(candidate => candidate.sectionId === sectionId) ?? unreadySections[0];
  if (!section) return null;

  // `buildStudyPlan` allows one mock per section and day. Here `needsMocks` overrides that limit.
  const hasMockToday = section.hasMockToday && section.advice !== 'needsMocks';
  const sectionInput: StudyPlanInput = {
    ...input,
    sections: [{ ...section, hasMockToday }],
    schedule: { status: 'noDate' },
  };
  const step = planMock(sectionInput) ?? planLesson(sectionInput) ?? planPractice(sectionInput);
  return step ?? { kind: 'unlock' };
}

import { type AccessContext, getAccess } from './access';
import type { BookingAdvice } from './bookingAdvice';
import { sumValues } from './collections';
import { rankWeakUnits, type UnitCoverage } from './coverage';
import { FINAL_MOCK_DAY_COUNT, type StudySchedule } from './studySchedule';
import type { Lesson, SectionId, Unit } from './types/content';

/** With this share of a section's questions seen, a mock is worth taking before its lessons end. */
const MOCK_MIN_SEEN_SHARE = 0.5;

export type SectionStanding = {
  sectionId: SectionId;
  advice: BookingAdvice;
  units: UnitCoverage[];
  /** In course order. */
  unfinishedLessons: Lesson[];
  hasMockToday: boolean;
  hasMockInProgress: boolean;
};

export type StudyPlanInput = {
  sections: SectionStanding[];
  schedule: StudySchedule;
  access: AccessContext;
  dueReviewCount: number;
  weakSpotCount: number;
};

export type PlanItem =
  | { kind: 'review'; questionCount: number }
  | { kind: 'weakSpots'; questionCount: number }
  | { kind: 'lesson'; lesson: Lesson; lessonsLeftToday: number }
  | { kind: 'practice'; unit: Unit; accuracyPercent: number | null }
  | { kind: 'sectionPractice' | 'mock'; sectionId: SectionId }
  | { kind: 'unlock' };

function getOpenLessons(section: SectionStanding, access: AccessContext): Lesson[] {
  return section.unfinishedLessons.filter(
    lesson => getAccess(access, { kind: 'lesson', lesson }) === 'open',
  );
}

function planLesson({ sections, schedule, access }: StudyPlanInput): PlanItem | null {
  const openLessons = sections.flatMap(section => getOpenLessons(section, access));
  const [lesson] = openLessons;
  const lessonsLeftToday =
    'lessonsLeftToday' in schedule ? Math.min(schedule.lessonsLeftToday, openLessons.length) : 1;
  if (!lesson || lessonsLeftToday === 0 || schedule.status === 'examToday') return null;
  return { kind: 'lesson', lesson, lessonsLeftToday };
}

/** Picks the weakest unit, or the first with unseen questions, or else the least accurate. */
function planUnitPractice(sections: readonly SectionStanding[]): PlanItem | null {
  const units = sections
    .flatMap(section => section.units)
    .filter(unit => unit.openQuestionCount > 0);
  const [weakestUnit] = rankWeakUnits(units);
  if (weakestUnit) {
    return {
      kind: 'practice',
      unit: weakestUnit.unit,
      accuracyPercent: weakestUnit.accuracyPercent,
    };
  }
  const unseenUnit = units.find(unit => unit.openSeenCount < unit.openQuestionCount);
  if (unseenUnit) return { kind: 'practice', unit: unseenUnit.unit, accuracyPercent: null };

  const [leastAccurate] = units.sort((a, b) => (a.accuracyPercent ?? 0) - (b.accuracyPercent ?? 0));
  if (!leastAccurate) return null;
  return {
    kind: 'practice',
    unit: leastAccurate.unit,
    accuracyPercent: leastAccurate.accuracyPercent,
  };
}

function planPractice({ sections, access }: StudyPlanInput): PlanItem | null {
  // Repeating one unit daily adds almost nothing to the pass estimate. Long-unseen questions do.
  const section = sections.find(({ advice }) => advice === 'estimateTooLow');
  if (section && access.isPaid) return { kind: 'sectionPractice', sectionId: section.sectionId };
  return planUnitPractice(sections);
}

function isMockDue(section: SectionStanding, { schedule, access }: StudyPlanInput): boolean {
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

/** Returns today's list. Every item but the closing `unlock` is open on the learner's tier. */
export function buildStudyPlan(input: StudyPlanInput): PlanItem[] {
  const { dueReviewCount, weakSpotCount, access } = input;
  const items: (PlanItem | null)[] = [
    dueReviewCount > 0 ? { kind: 'review', questionCount: dueReviewCount } : null,
    planLesson(input),
    weakSpotCount > 0 ? { kind: 'weakSpots', questionCount: weakSpotCount } : null,
    planPractice(input),
    planMock(input),
    access.isPaid ? null : { kind: 'unlock' },
  ];
  return items.filter(item => item !== null);
}

/**
 * Returns the one step that does most for `sectionId`, or for the first other section that needs
 * work when that one is ready to book. Null when every section is.
 */
export function getNextStep(sectionId: SectionId, input: StudyPlanInput): PlanItem | null {
  const unreadySections = input.sections.filter(({ advice }) => advice !== 'book');
  const section =
    unreadySections.find(candidate => candidate.sectionId === sectionId) ?? unreadySections[0];
  if (!section) return null;

  // The daily list spaces mocks out. Here a missing mock is the step even if one was taken today.
  const hasMockToday = section.hasMockToday && section.advice !== 'needsMocks';
  const sectionInput: StudyPlanInput = {
    ...input,
    sections: [{ ...section, hasMockToday }],
    schedule: { status: 'noDate' },
  };
  const step = planMock(sectionInput) ?? planLesson(sectionInput) ?? planPractice(sectionInput);
  return step ?? { kind: 'unlock' };
}

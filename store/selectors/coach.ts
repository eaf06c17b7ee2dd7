import { createSelector } from '@reduxjs/toolkit';

import { assessSection, type SectionAssessment } from '../../domain/bookingAdvice';
import { groupItems, sumValues } from '../../domain/collections';
import { calculateCoverage } from '../../domain/coverage';
import { type LocalDate, toLocalDate } from '../../domain/localDate';
import { getMockExamId } from '../../domain/mockDraw';
import { estimatePassProbability } from '../../domain/passEstimate';
import {
  buildStudyPlan,
  type SectionStanding,
  type StudyPlanInput,
  type UnitCoverage,
} from '../../domain/studyPlan';
import { calculateStudySchedule } from '../../domain/studySchedule';
import type { SectionId } from '../../domain/types/content';
import type { Progress } from '../../domain/types/progress';
import type { RootState } from '../types';
import { selectAccessContext, selectOpenQuestions } from './access';
import {
  selectCatalog,
  selectLessonProgress,
  selectQuestionStats,
  selectSettings,
  selectToday,
  selectVisibleLessons,
  selectVisibleSectionIds,
  selectVisibleUnits,
} from './base';
import { selectSubmittedMocks, selectVisibleActiveMocks } from './mocks';
import { selectReviewQueue, selectWeakSpots } from './queues';

export type AssessedSection = SectionAssessment & { sectionId: SectionId };

const selectSectionProgress = (state: RootState): Progress['sections'] => state.progress.sections;

function isOnDate(time: string | null | undefined, date: LocalDate): boolean {
  return typeof time === 'string' && toLocalDate(Date.parse(time)) === date;
}

export const selectAssessedSections = createSelector(
  [selectVisibleSectionIds, selectSectionProgress, selectToday],
  (sectionIds, sections, today): AssessedSection[] =>
    sectionIds.map(sectionId => ({ sectionId, ...assessSection(sections[sectionId], today) })),
);

export const selectTargetEstimate = createSelector(
  [selectVisibleSectionIds, selectSectionProgress, selectToday],
  (sectionIds, sections, today) =>
    estimatePassProbability(
      sectionIds.map(sectionId => sections[sectionId].passEvidence),
      today,
    ),
);

export function selectIsTimeToBook(state: RootState): boolean {
  return selectAssessedSections(state).every(section => section.advice === 'book');
}

export const selectUnitCoverage = createSelector(
  [selectCatalog, selectVisibleUnits, selectOpenQuestions, selectQuestionStats],
  (catalog, units, openQuestions, stats): UnitCoverage[] => {
    const openQuestionsByUnitId = groupItems(openQuestions, question => question.topic);
    return units.map(unit => {
      const openCoverage = calculateCoverage(openQuestionsByUnitId.get(unit.id) ?? [], stats);
      return {
        unit,
        openQuestionCount: openCoverage.questionCount,
        openSeenCount: openCoverage.seenCount,
        ...calculateCoverage(catalog.questionsByUnitId.get(unit.id) ?? [], stats),
      };
    });
  },
);

const selectSectionStandings = createSelector(
  [
    selectAssessedSections,
    selectUnitCoverage,
    selectCatalog,
    selectLessonProgress,
    selectSubmittedMocks,
    selectVisibleActiveMocks,
    selectToday,
  ],
  (sections, unitCoverage, catalog, lessonProgress, submittedMocks, activeMocks, today) =>
    sections.map(({ sectionId, advice }): SectionStanding => {
      const units = unitCoverage.filter(({ unit }) => unit.sectionId === sectionId);
      const latestMock = submittedMocks.find(mock => mock.sectionIds.includes(sectionId));
      return {
        sectionId,
        advice,
        units,
        unfinishedLessons: units
          .flatMap(({ unit }) => catalog.lessonsByUnitId.get(unit.id) ?? [])
          .filter(lesson => !lessonProgress[lesson.id]?.completedAt),
        hasMockToday: isOnDate(latestMock?.submittedAt, today),
        hasMockInProgress: activeMocks.some(attempt => getMockExamId(attempt) === sectionId),
      };
    }),
);

const selectLessonsCompletedToday = createSelector(
  [selectVisibleLessons, selectLessonProgress, selectToday],
  (lessons, lessonProgress, today) =>
    lessons.filter(lesson => isOnDate(lessonProgress[lesson.id]?.completedAt, today)).length,
);

export const selectStudySchedule = createSelector(
  [
    selectSectionStandings,
    selectAssessedSections,
    selectLessonsCompletedToday,
    selectSettings,
    selectToday,
  ],
  (standings, sections, lessonsCompletedToday, { examDate }, today) => {
    const units = standings.flatMap(standing => standing.units);
    const unreadySections = sections.filter(section => section.advice !== 'book');
    return calculateStudySchedule(today, examDate, {
      lessonCount: sumValues(standings.map(standing => standing.unfinishedLessons.length)),
      lessonsCompletedToday,
      unseenQuestionCount: sumValues(units.map(unit => unit.questionCount - unit.seenCount)),
      mockCount: sumValues(
        unreadySections.map(({ readiness }) => Math.max(1, readiness.missingMockCount)),
      ),
    });
  },
);

export const selectStudyPlanInput = createSelector(
  [
    selectSectionStandings,
    selectStudySchedule,
    selectAccessContext,
    selectReviewQueue,
    selectWeakSpots,
  ],
  (sections, schedule, access, reviewQueue, weakSpots): StudyPlanInput => ({
    sections,
    schedule,
    access,
    dueReviewCount: reviewQueue.dueQuestions.length,
    weakSpotCount: weakSpots.length,
  }),
);

export const selectStudyPlan = createSelector([selectStudyPlanInput], buildStudyPlan);

import { createSelector } from '@reduxjs/toolkit';

import { selectAccessContext } from './access';
import {
  selectCatalog,
  selectLessonProgress,
  selectSettings,
  selectToday,
  selectVisibleLessons,
} from './base';
import { selectSubmittedMocks, selectVisibleActiveMocks } from './mocks';
import { selectReviewQueue, selectWeakSpots } from './queues';
import { selectAssessedSections, selectUnitCoverage } from './readiness';
import { sumValues } from '../../domain/collections';
import { type LocalDate, toLocalDate } from '../../domain/localDate';
import { findMockAttempt } from '../../domain/mockExam';
import { buildStudyPlan, type SectionPlanInput, type StudyPlanInput } from '../../domain/studyPlan';
import { calculateStudySchedule } from '../../domain/studySchedule';

function isOnDate(time: string | null | undefined, date: LocalDate): boolean {
  return typeof time === 'string' && toLocalDate(Date.parse(time)) === date;
}

const selectSectionPlanInputs = createSelector(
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
    sections.map(({ sectionId, advice }): SectionPlanInput => {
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
        hasMockInProgress: findMockAttempt(activeMocks, sectionId) !== undefined,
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
    selectSectionPlanInputs,
    selectAssessedSections,
    selectLessonsCompletedToday,
    selectSettings,
    selectToday,
  ],
  (sectionInputs, sections, lessonsCompletedToday, { examDate }, today) => {
    const units = sectionInputs.flatMap(input => input.units);
    const unreadySections = sections.filter(section => section.advice !== 'book');
    return calculateStudySchedule(today, examDate, {
      lessonCount: sumValues(sectionInputs.map(input => input.unfinishedLessons.length)),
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
    selectSectionPlanInputs,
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

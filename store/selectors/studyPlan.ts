import { createSelector } from '@reduxjs/toolkit';

import { selectAccessContext } from './access';
import {
  selectCatalog,
  selectExamDate,
  selectLessonProgress,
  selectToday,
  selectVisibleLessons,
} from './base';
import { selectSubmittedMocks, selectVisibleActiveMocks } from './mocks';
import { selectReviewQueue, selectWeakSpots } from './queues';
import { selectAssessedSections, selectUnitCoverage } from './readiness';
import { sumValues } from '../../domain/collections';
import { type LocalDate, toLocalDate } from '../../domain/localDate';
import { findMockAttempt } from '../../domain/mockExam';
import {
  buildStudyPlan,
  getUnreadySections,
  type SectionPlanInput,
  type StudyPlanInput,
} from '../../domain/studyPlan';
import { calculateStudySchedule, type RemainingWork } from '../../domain/studySchedule';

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

const selectRemainingWork = createSelector(
  [
    selectSectionPlanInputs,
    selectAssessedSections,
    selectLessonsCompletedToday,
    selectReviewQueue,
    selectWeakSpots,
  ],
  (sectionInputs, sections, lessonsCompletedToday, { dueQuestions }, weakSpots): RemainingWork => {
    const unreadyInputs = getUnreadySections(sectionInputs);
    const units = unreadyInputs.flatMap(input => input.units);
    const queuedQuestions = [...dueQuestions, ...weakSpots].filter(question =>
      unreadyInputs.some(input => input.sectionId === question.sectionId),
    );
    return {
      lessonCount: sumValues(unreadyInputs.map(input => input.unfinishedLessons.length)),
      lessonsCompletedToday,
      unseenQuestionCount: sumValues(units.map(unit => unit.questionCount - unit.seenCount)),
      queuedQuestionCount: queuedQuestions.length,
      mockCount: sumValues(
        getUnreadySections(sections).map(({ readiness }) =>
          Math.max(1, readiness.missingMockCount),
        ),
      ),
    };
  },
);

export const selectStudySchedule = createSelector(
  [selectToday, selectExamDate, selectRemainingWork],
  calculateStudySchedule,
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

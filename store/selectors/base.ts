import { createSelector } from '@reduxjs/toolkit';

import type { Catalog } from '../../content/catalog';
import type { LocalDate } from '../../domain/localDate';
import { getVisibleSectionIds } from '../../domain/sections';
import type { Progress, QuestionStats } from '../../domain/types/progress';
import type { Appearance, Locale, Settings, Target } from '../../domain/types/settings';
import type { RootState } from '../types';

export const selectCatalog = (state: RootState): Catalog => state.catalog;
export const selectSettings = (state: RootState): Settings => state.settings.values;
export const selectTarget = (state: RootState): Target => state.settings.values.target;
export const selectLocale = (state: RootState): Locale => state.settings.values.locale;
export const selectAppearance = (state: RootState): Appearance => state.settings.values.appearance;
export const selectExamDate = (state: RootState): LocalDate | null =>
  state.settings.values.examDate;
export const selectToday = (state: RootState): LocalDate => state.device.today;
export const selectQuestionStats = (state: RootState): QuestionStats =>
  state.progress.questionStats;
export const selectLessonProgress = (state: RootState): Progress['lessons'] =>
  state.progress.lessons;

/** Whether the exam date is today or later. */
export function selectHasUpcomingExam(state: RootState): boolean {
  const examDate = selectExamDate(state);
  return examDate !== null && examDate >= selectToday(state);
}

export const selectVisibleSectionIds = createSelector([selectTarget], getVisibleSectionIds);

export const selectVisibleUnits = createSelector(
  [selectCatalog, selectVisibleSectionIds],
  (catalog, sectionIds) => catalog.units.filter(unit => sectionIds.includes(unit.sectionId)),
);

export const selectVisibleQuestions = createSelector(
  [selectCatalog, selectVisibleSectionIds],
  (catalog, sectionIds) =>
    catalog.questions.filter(({ sectionId }) => sectionIds.includes(sectionId)),
);

export const selectVisibleLessons = createSelector(
  [selectCatalog, selectVisibleUnits],
  (catalog, units) => units.flatMap(unit => catalog.lessonsByUnitId.get(unit.id) ?? []),
);

import { createSelector } from '@reduxjs/toolkit';

import { assessSection, type SectionAssessment } from '../../domain/bookingAdvice';
import { groupItems } from '../../domain/collections';
import { calculateCoverage, type UnitCoverage } from '../../domain/coverage';
import { estimatePassProbability } from '../../domain/passEstimate';
import type { SectionId } from '../../domain/types/content';
import type { Progress } from '../../domain/types/progress';
import type { RootState } from '../types';
import { selectOpenQuestions } from './access';
import {
  selectCatalog,
  selectQuestionStats,
  selectToday,
  selectVisibleSectionIds,
  selectVisibleUnits,
} from './base';

type AssessedSection = SectionAssessment & { sectionId: SectionId };

export const selectSectionProgress = (state: RootState): Progress['sections'] =>
  state.progress.sections;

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

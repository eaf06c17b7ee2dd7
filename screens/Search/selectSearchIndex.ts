import { createSelector } from '@reduxjs/toolkit';

import { buildSearchIndex } from './searchIndex';
import type { AccessContext } from '../../domain/access';
import {
  buildSearchDocument,
  type SearchDocument,
  type SearchItem,
} from '../../domain/reference/searchDocuments';
import { selectAccessContext } from '../../store/selectors/access';
import {
  selectCatalog,
  selectVisibleLessons,
  selectVisibleQuestions,
} from '../../store/selectors/base';
import { selectVisibleKeyNumbers, selectVisibleRuleChanges } from '../../store/selectors/reference';

const selectSearchItems = createSelector(
  [
    selectCatalog,
    selectVisibleLessons,
    selectVisibleKeyNumbers,
    selectVisibleRuleChanges,
    selectVisibleQuestions,
  ],
  ({ reference }, lessons, keyNumbers, ruleChanges, questions): SearchItem[] => [
    ...reference.loadGlossary().map(term => ({ kind: 'term' as const, term })),
    ...lessons.map(lesson => ({ kind: 'lesson' as const, lesson })),
    ...keyNumbers.map(keyNumber => ({ kind: 'keyNumber' as const, keyNumber })),
    ...ruleChanges.map(ruleChange => ({ kind: 'ruleChange' as const, ruleChange })),
    ...reference
      .loadRefrigerants()
      .map(refrigerant => ({ kind: 'refrigerant' as const, refrigerant })),
    ...questions.map(question => ({ kind: 'question' as const, question })),
  ],
);

/** Lazy, so that each document's text is extracted in the step that indexes it. */
function* generateDocuments(items: SearchItem[], access: AccessContext): Generator<SearchDocument> {
  for (const item of items) yield buildSearchDocument(item, access);
}

/** Built on first use, and again when the target or the access context changes. */
export const selectSearchIndex = createSelector(
  [selectSearchItems, selectAccessContext],
  (items, access) => buildSearchIndex(generateDocuments(items, access)),
);

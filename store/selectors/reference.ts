import { createSelector } from '@reduxjs/toolkit';

import { selectCatalog, selectVisibleSectionIds } from './base';

export const selectVisibleKeyNumbers = createSelector(
  [selectCatalog, selectVisibleSectionIds],
  ({ reference }, visibleIds) =>
    reference.loadKeyNumbers().filter(({ sectionId }) => visibleIds.includes(sectionId)),
);

export const selectVisibleRuleChanges = createSelector(
  [selectCatalog, selectVisibleSectionIds],
  ({ reference }, visibleIds) =>
    reference
      .loadRuleChanges()
      .filter(({ sectionIds }) => sectionIds.some(sectionId => visibleIds.includes(sectionId))),
);

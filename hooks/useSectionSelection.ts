import { useState } from 'react';

import type { SectionId } from '../domain/types/content';
import { useAppSelector } from '../store/hooks';
import { selectVisibleSectionIds } from '../store/selectors/base';

type SectionSelection = {
  sectionIds: SectionId[];
  value: SectionId;
  onChange: (sectionId: SectionId) => void;
};

/** Returns SectionTabs props. `value` falls back to `core` when the target hides the selection. */
export function useSectionSelection(initialId: SectionId = 'core'): SectionSelection {
  const sectionIds = useAppSelector(selectVisibleSectionIds);
  const [selectedId, setSelectedId] = useState(initialId);
  return {
    sectionIds,
    value: sectionIds.includes(selectedId) ? selectedId : 'core',
    onChange: setSelectedId,
  };
}

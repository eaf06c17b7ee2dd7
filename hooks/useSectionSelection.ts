import { useState } from 'react';

import type { SectionId } from '../domain/types/content';
import { useAppSelector } from '../store/hooks';
import { selectVisibleSectionIds } from '../store/selectors/base';

type SectionSelection = {
  sectionIds: SectionId[];
  value: SectionId;
  onChange: (sectionId: SectionId) => void;
};

/** The props of SectionTabs. It falls back to Core when a new target hides the selected section. */
export function useSectionSelection(): SectionSelection {
  const sectionIds = useAppSelector(selectVisibleSectionIds);
  const [selectedId, setSelectedId] = useState<SectionId>('core');
  return {
    sectionIds,
    value: sectionIds.includes(selectedId) ? selectedId : 'core',
    onChange: setSelectedId,
  };
}

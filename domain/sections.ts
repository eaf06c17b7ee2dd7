import { SECTION_IDS, type SectionId } from './types/content';
import type { MockExamId } from './types/mock';
import type { Target } from './types/settings';

export function getVisibleSectionIds(target: Target): SectionId[] {
  return target === 'universal' ? [...SECTION_IDS] : ['core', target];
}

export function getVisibleMockExamIds(target: Target): MockExamId[] {
  return target === 'universal' ? [...SECTION_IDS, 'universal'] : getVisibleSectionIds(target);
}

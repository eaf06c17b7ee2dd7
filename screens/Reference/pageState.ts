import type { Refrigerant } from '../../domain/reference/types';
import type { SectionId } from '../../domain/types/content';
import { INITIAL_TOOL_STATE, type ToolState } from '../shared/examTools/toolState';

/** What is typed or selected on the pages. The navigator holds it across layout changes. */
export type PageState = ToolState & {
  sectionId: SectionId;
  family: Refrigerant['family'] | 'all';
  glossaryQuery: string;
  /** The first visible item of the list that was scrolled last. */
  listPosition?: { listId: string; index: number };
};

export const INITIAL_PAGE_STATE: PageState = {
  ...INITIAL_TOOL_STATE,
  sectionId: 'core',
  family: 'all',
  glossaryQuery: '',
};

export type PageStateProps = { state: PageState; onChange: (changes: Partial<PageState>) => void };

export type PageProps = PageStateProps & { pane?: 'right' };

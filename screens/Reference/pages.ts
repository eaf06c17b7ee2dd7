import type { ComponentType } from 'react';

import { ExamDayPage } from './ExamDayPage';
import { GlossaryPage } from './GlossaryPage';
import { KeyNumbersPage } from './KeyNumbersPage';
import type { PageProps } from './pageState';
import { RefrigerantsPage } from './RefrigerantsPage';
import { RuleChangesPage } from './RuleChangesPage';
import { CalculatorPage, ChartPage } from './ToolPages';
import type { ReferencePageId } from '../../consts/referencePages';
import { type AccessContext, getAccess } from '../../domain/access';

type PageDefinition = { Body: ComponentType<PageProps>; isPaid?: boolean };

export const PAGES: Record<ReferencePageId, PageDefinition> = {
  chart: { Body: ChartPage },
  calculator: { Body: CalculatorPage },
  keyNumbers: { Body: KeyNumbersPage, isPaid: true },
  ruleChanges: { Body: RuleChangesPage, isPaid: true },
  refrigerants: { Body: RefrigerantsPage, isPaid: true },
  glossary: { Body: GlossaryPage },
  examDay: { Body: ExamDayPage },
};

export function isPageLocked(pageId: ReferencePageId, access: AccessContext): boolean {
  return PAGES[pageId].isPaid === true && getAccess(access, { kind: 'paidReference' }) === 'locked';
}

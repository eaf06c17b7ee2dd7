import CalculatorIcon from 'lucide-react-native/icons/calculator';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CylinderIcon from 'lucide-react-native/icons/cylinder';
import HashIcon from 'lucide-react-native/icons/hash';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import ScaleIcon from 'lucide-react-native/icons/scale';
import ThermometerIcon from 'lucide-react-native/icons/thermometer';
import type { ComponentType } from 'react';

import { ExamDayPage } from './ExamDayPage';
import { KeyNumbersPage } from './KeyNumbersPage';
import type { PageProps } from './pageState';
import { RefrigerantsPage } from './RefrigerantsPage';
import { RuleChangesPage } from './RuleChangesPage';
import { CalculatorPage, ChartPage } from './ToolPages';
import type { AreaStyle } from '../../consts/areas';
import { type AccessContext, getAccess } from '../../domain/access';
import type { ReferencePageId } from '../../navigation/types';
import { GlossaryPage } from '../Glossary/GlossaryPage';

type PageDefinition = AreaStyle & { Body: ComponentType<PageProps>; isPaid?: boolean };

export const PAGES: Record<ReferencePageId, PageDefinition> = {
  chart: { icon: ThermometerIcon, accent: 'blue', Body: ChartPage },
  calculator: { icon: CalculatorIcon, accent: 'teal', Body: CalculatorPage },
  keyNumbers: { icon: HashIcon, accent: 'orange', Body: KeyNumbersPage, isPaid: true },
  ruleChanges: { icon: ScaleIcon, accent: 'rose', Body: RuleChangesPage, isPaid: true },
  refrigerants: { icon: CylinderIcon, accent: 'yellow', Body: RefrigerantsPage, isPaid: true },
  glossary: { icon: LanguagesIcon, accent: 'purple', Body: GlossaryPage },
  examDay: { icon: CalendarCheckIcon, accent: 'green', Body: ExamDayPage },
};

export function isPageLocked(pageId: ReferencePageId, access: AccessContext): boolean {
  return PAGES[pageId].isPaid === true && getAccess(access, { kind: 'paidReference' }) === 'locked';
}

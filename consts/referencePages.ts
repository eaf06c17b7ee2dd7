import CalculatorIcon from 'lucide-react-native/icons/calculator';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import CylinderIcon from 'lucide-react-native/icons/cylinder';
import HashIcon from 'lucide-react-native/icons/hash';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import ScaleIcon from 'lucide-react-native/icons/scale';
import ThermometerIcon from 'lucide-react-native/icons/thermometer';

import type { AreaStyle } from './areas';

export const REFERENCE_PAGE_STYLES = {
  chart: { icon: ThermometerIcon, accent: 'blue' },
  calculator: { icon: CalculatorIcon, accent: 'teal' },
  keyNumbers: { icon: HashIcon, accent: 'orange' },
  ruleChanges: { icon: ScaleIcon, accent: 'rose' },
  refrigerants: { icon: CylinderIcon, accent: 'yellow' },
  glossary: { icon: LanguagesIcon, accent: 'purple' },
  examDay: { icon: CalendarCheckIcon, accent: 'green' },
} satisfies Record<string, AreaStyle>;

export type ReferencePageId = keyof typeof REFERENCE_PAGE_STYLES;

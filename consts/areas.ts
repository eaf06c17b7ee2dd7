import type { LucideIcon } from 'lucide-react-native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import HouseIcon from 'lucide-react-native/icons/house';
import LibraryIcon from 'lucide-react-native/icons/library';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import LockIcon from 'lucide-react-native/icons/lock';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import TargetIcon from 'lucide-react-native/icons/target';
import ZapIcon from 'lucide-react-native/icons/zap';

import type { AccentName } from './palette';

export type AreaStyle = { icon: LucideIcon; accent: AccentName };

/** Each area's icon and accent, wherever the area is shown. */
export const AREAS = {
  home: { icon: HouseIcon, accent: 'green' },
  learn: { icon: BookOpenIcon, accent: 'teal' },
  practice: { icon: ListChecksIcon, accent: 'blue' },
  mock: { icon: ClipboardListIcon, accent: 'purple' },
  weakSpots: { icon: TargetIcon, accent: 'rose' },
  lightning: { icon: ZapIcon, accent: 'yellow' },
  review: { icon: RepeatIcon, accent: 'green' },
  reference: { icon: LibraryIcon, accent: 'blue' },
  progress: { icon: ChartLineIcon, accent: 'green' },
} satisfies Record<string, AreaStyle>;

export type AreaName = keyof typeof AREAS;

export const LOCKED_STYLE: AreaStyle = { icon: LockIcon, accent: 'gray' };

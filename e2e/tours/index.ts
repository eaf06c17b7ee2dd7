import { referenceTours } from './referenceTours';
import { settingsTours } from './settingsTours';
import { mockTours } from './mockTours';
import { overviewTours } from './overviewTours';
import { studyTours } from './studyTours';

export const TOURS = {
  ...overviewTours,
  ...studyTours,
  ...mockTours,
  ...referenceTours,
  ...settingsTours,
};

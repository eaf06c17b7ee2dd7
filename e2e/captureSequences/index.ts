import { mockSequences } from './mockSequences';
import { overviewSequences } from './overviewSequences';
import { referenceSequences } from './referenceSequences';
import { settingsSequences } from './settingsSequences';
import { studySequences } from './studySequences';

export const CAPTURE_SEQUENCES = {
  ...overviewSequences,
  ...studySequences,
  ...mockSequences,
  ...referenceSequences,
  ...settingsSequences,
};

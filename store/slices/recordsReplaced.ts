import { createAction } from '@reduxjs/toolkit';

import type { Progress } from '../../domain/types/progress';
import type { Settings } from '../../domain/types/settings';

/** Reset or a restored backup. The database already holds these records. */
export const recordsReplaced = createAction<{
  isOnboarded: boolean;
  settings: Settings;
  progress: Progress;
}>('records/replaced');

import { createSelector } from '@reduxjs/toolkit';

import { type AccessContext, getAccess } from '../../domain/access';
import { isPaidAt } from '../../domain/entitlement';
import type { Tier } from '../../domain/types/entitlement';
import type { RootState } from '../types';
import { selectVisibleQuestions } from './base';

export function selectIsPaid(state: RootState): boolean {
  return isPaidAt(state.entitlement, state.device.timeMs);
}

/** The effective tier: `free` once a monthly plan is past its grace period. */
export function selectActiveTier(state: RootState): Tier {
  return selectIsPaid(state) ? state.entitlement.tier : 'free';
}

export const selectAccessContext = createSelector(
  [selectIsPaid, (state: RootState) => state.progress.hasStartedCoreMock],
  (isPaid, hasStartedCoreMock): AccessContext => ({ isPaid, hasStartedCoreMock }),
);

/** The questions of the visible sections that Practice, Lightning and Review may serve. */
export const selectOpenQuestions = createSelector(
  [selectVisibleQuestions, selectAccessContext],
  (questions, access) =>
    questions.filter(question => getAccess(access, { kind: 'question', question }) === 'open'),
);

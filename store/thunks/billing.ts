import { mergeGrant, mergeStoreAnswer } from '../../domain/entitlementMerge';
import type { StoreAnswer } from '../../domain/types/storeAnswer';
import type {
  BillingFailure,
  OffersResult,
  ProductId,
  PurchaseResult,
  RestoreResult,
} from '../../services/billing/BillingService';
import { selectIsPaid } from '../selectors/access';
import { clockRead } from '../slices/deviceSlice';
import { entitlementChanged } from '../slices/entitlementSlice';
import { milestoneReached } from '../slices/noticesSlice';
import type { AppThunk } from '../types';

function applyStoreAnswer(merge: typeof mergeGrant, answer: StoreAnswer): AppThunk {
  return (dispatch, getState, { services }) => {
    dispatch(clockRead(services.clock.getTimeMs()));
    // The cached tier, so that a renewal verified after the grace period is not an unlock.
    const wasFree = getState().entitlement.tier === 'free';
    dispatch(entitlementChanged(merge(getState().entitlement, answer)));
    if (wasFree && selectIsPaid(getState())) dispatch(milestoneReached({ kind: 'unlocked' }));
  };
}

function logFailure(operationName: string, { reason, cause }: BillingFailure): AppThunk {
  return (_dispatch, _getState, { services }) =>
    services.logError(`Billing ${operationName} failed with reason ${reason}`, cause);
}

export function fetchOffers(): AppThunk<Promise<OffersResult>> {
  return async (dispatch, _, { services }) => {
    const result = await services.billing.getOffers();
    if (result.status === 'failed') dispatch(logFailure('getOffers', result));
    return result;
  };
}

/** Re-verifies the cached entitlement. A store that cannot be reached changes nothing. */
export function verifyEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _, { services }) => {
    const result = await services.billing.getEntitlement();
    if (result.status === 'answered') dispatch(applyStoreAnswer(mergeStoreAnswer, result.answer));
  };
}

/** Runs a purchase to its end, so a late payment is saved even after the Paywall has closed. */
export function purchaseProduct(
  productId: ProductId,
  onOverdue?: () => void,
): AppThunk<Promise<PurchaseResult>> {
  return async (dispatch, _, { services }) => {
    const result = await services.billing.purchase(productId, onOverdue);
    if (result.status === 'failed') dispatch(logFailure('purchase', result));
    if (result.status === 'purchased') dispatch(applyStoreAnswer(mergeGrant, result.answer));
    return result;
  };
}

export function restorePurchases(onOverdue?: () => void): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, getState, { services }) => {
    const result = await services.billing.restore(onOverdue);
    if (result.status === 'failed') dispatch(logFailure('restore', result));
    if (result.status !== 'restored') return result;
    dispatch(applyStoreAnswer(mergeGrant, result.answer));
    // Play's offline cache can list a monthly plan without renewing its lapsed lease.
    return selectIsPaid(getState()) ? result : { status: 'failed', reason: 'unreachable' };
  };
}

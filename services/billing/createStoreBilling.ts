import {
  type BillingFailure,
  type BillingService,
  type EntitlementResult,
  type OffersResult,
  PRODUCT_IDS,
  type ProductId,
  type PurchaseResult,
  type RestoreResult,
  STORE_TIMEOUT_MS,
} from './BillingService';
import { buildStoreAnswer } from './buildStoreAnswer';
import { loadOffers } from './loadOffers';
import { createFailure, createStoreError, hasErrorCode } from './storeErrors';
import { applyStoreTimeout, notifyWhenOverdue } from './storeTimeout';
import { keepOwnedPlans } from '../../domain/entitlementMerge';
import type { Plan, StoreAnswer } from '../../domain/types/storeAnswer';
import type {
  NativeSheetResult,
  StoreBillingModule,
} from '../../modules/store-billing/StoreBillingModule';

const PLANS: Plan[] = ['monthly', 'lifetime'];
const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

async function reportMissingModule(): Promise<BillingFailure> {
  return createFailure(
    createStoreError('ERR_STORE_UNAVAILABLE', 'Native module StoreBilling is not linked'),
  );
}

const UNAVAILABLE_BILLING: BillingService = {
  getOffers: reportMissingModule,
  purchase: reportMissingModule,
  restore: reportMissingModule,
  getEntitlement: reportMissingModule,
  addEntitlementListener: () => () => {},
  getManageSubscriptionUrl: () => null,
};

function isPlanActive(answer: StoreAnswer, plan: Plan): boolean {
  if (answer[plan] !== 'owned') return false;
  return plan === 'lifetime' || (answer.monthlyExpiresAtMs ?? Infinity) >= answer.checkedAtMs;
}

function hasActivePlan(answer: StoreAnswer): boolean {
  return PLANS.some(plan => isPlanActive(answer, plan));
}

/** Returns `staleAnswer` with every status that would end or shorten `grant` marked `unknown`. */
function preserveGrant(staleAnswer: StoreAnswer, grant: StoreAnswer): StoreAnswer {
  const answer = keepOwnedPlans(staleAnswer);
  const isEarlierPeriod = (answer.monthlyExpiresAtMs ?? Infinity) < (grant.monthlyExpiresAtMs ?? 0);
  return isEarlierPeriod ? { ...answer, monthly: 'unknown' } : answer;
}

function convertPromptError(error: unknown): BillingFailure | { status: 'cancelled' } {
  if (hasErrorCode(error, 'ERR_STORE_CANCELLED')) return { status: 'cancelled' };
  return createFailure(error);
}

function adaptNativeModule(
  nativeModule: StoreBillingModule,
  getTimeMs: () => number,
): BillingService {
  let isPurchaseRunning = false;
  // Orders checks against grants. A timestamp cannot, because the wall clock can move backward.
  let latestGrant: StoreAnswer | null = null;

  async function queryOwnership(): Promise<StoreAnswer> {
    const purchaseList = await applyStoreTimeout(
      nativeModule.getPurchases(Object.values(PRODUCT_IDS)),
    );
    return buildStoreAnswer(nativeModule.store, purchaseList, getTimeMs());
  }

  async function getOffers(): Promise<OffersResult> {
    return { status: 'loaded', offers: await loadOffers(nativeModule, PLANS) };
  }

  async function getEntitlement(): Promise<EntitlementResult> {
    const initialGrant = latestGrant;
    let answer = await queryOwnership();
    if (latestGrant && latestGrant !== initialGrant) answer = preserveGrant(answer, latestGrant);
    if (hasActivePlan(answer)) latestGrant = answer;
    return { status: 'answered', answer };
  }

  async function getSheetAnswer(sheetResult: NativeSheetResult): Promise<StoreAnswer> {
    if (sheetResult.outcome !== 'completed') return queryOwnership();
    const { purchases } = sheetResult;
    const nowMs = getTimeMs();
    // StoreKit can return an unfinished, expired transaction as a success, with no payment.
    if (purchases.some(({ expirationMs = Infinity }) => expirationMs <= nowMs)) {
      return queryOwnership();
    }
    return buildStoreAnswer(nativeModule.store, { online: true, purchases }, nowMs);
  }

  async function purchasePlan(plan: Plan, onOverdue?: () => void): Promise<PurchaseResult> {
    const startedAtMs = getTimeMs();
    await loadOffers(nativeModule, [plan]);
    // Timers pause in the background, so the deadline can pass without the timeout firing.
    const remainingMs = STORE_TIMEOUT_MS - Math.max(0, getTimeMs() - startedAtMs);
    if (remainingMs <= 0) return { status: 'failed', reason: 'timeout' };

    const sheetRequest = nativeModule.launchPurchase(PRODUCT_IDS[plan]);
    const sheetResult = await notifyWhenOverdue(sheetRequest, remainingMs, onOverdue);
    if (sheetResult.outcome === 'pending') return { status: 'pending' };

    const answer = await getSheetAnswer(sheetResult);
    if (isPlanActive(answer, plan)) {
      latestGrant = answer;
      return { status: 'purchased', answer };
    }
    if (answer[plan] === 'pending') return { status: 'pending' };
    if (sheetResult.outcome === 'interrupted') return { status: 'cancelled' };
    throw createStoreError(
      'ERR_STORE_REFUSED',
      `Plan ${plan} is inactive after outcome ${sheetResult.outcome} (status ${answer[plan]})`,
    );
  }

  async function purchase(productId: ProductId, onOverdue?: () => void): Promise<PurchaseResult> {
    if (isPurchaseRunning) return { status: 'alreadyRunning' };
    const plan = productId === PRODUCT_IDS.monthly ? 'monthly' : 'lifetime';
    isPurchaseRunning = true;
    const result = await purchasePlan(plan, onOverdue).catch(convertPromptError);
    isPurchaseRunning = false;
    return result;
  }

  /** Resolves to null when the sync succeeds or the store needs none. */
  async function syncPurchases(onOverdue?: () => void): Promise<RestoreResult | null> {
    if (nativeModule.store !== 'appStore') return null;
    const request = notifyWhenOverdue(nativeModule.syncPurchases(), STORE_TIMEOUT_MS, onOverdue);
    return request.then(() => null, convertPromptError);
  }

  async function restore(onOverdue?: () => void): Promise<RestoreResult> {
    // The device can hold valid transactions even when the sync fails.
    const syncFailure = await syncPurchases(onOverdue);
    const answer = await queryOwnership();
    if (hasActivePlan(answer)) {
      latestGrant = answer;
      return { status: 'restored', answer };
    }
    // Precedes syncFailure, because AppStore.sync() can report a cancellation when offline.
    if (!answer.online) return { status: 'failed', reason: 'unreachable' };
    return syncFailure ?? { status: 'noneFound' };
  }

  return {
    getOffers: () => getOffers().catch(createFailure),
    purchase,
    restore: onOverdue => restore(onOverdue).catch(createFailure),
    getEntitlement: () => getEntitlement().catch(createFailure),
    addEntitlementListener: listener => {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
    getManageSubscriptionUrl: () =>
      nativeModule.store === 'appStore'
        ? APP_STORE_SUBSCRIPTIONS_URL
        : `${PLAY_SUBSCRIPTIONS_URL}?sku=${PRODUCT_IDS.monthly}&package=${nativeModule.packageName}`,
  };
}

/** With a null `nativeModule`, every call fails as `unavailable` and nothing is granted. */
export function createStoreBilling(
  nativeModule: StoreBillingModule | null,
  getTimeMs: () => number,
): BillingService {
  return nativeModule ? adaptNativeModule(nativeModule, getTimeMs) : UNAVAILABLE_BILLING;
}

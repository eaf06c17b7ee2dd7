import { millisecondsInDay } from 'date-fns/constants';

import { type Entitlement, FREE_ENTITLEMENT } from '../domain/types/entitlement';
import type {
  NativeErrorCode,
  NativeProduct,
  NativePurchase,
  NativePurchaseList,
  NativeSheetResult,
  StoreBillingModule,
} from '../modules/store-billing/StoreBillingModule';
import { type BillingService, PRODUCT_IDS } from '../services/billing/BillingService';
import { createStoreBilling } from '../services/billing/createStoreBilling';
import { createStoreError } from '../services/billing/storeErrors';

export const BILLING_FAKE_MODES = [
  // Purchases succeed, and a monthly plan renews when it expires.
  'succeed',
  // Offers load, and the learner closes the payment sheet.
  'cancel',
  // Offers load, and the store refuses purchases, restores and ownership checks.
  'fail',
  // The store never answers, so no sheet opens.
  'timeOut',
  // The monthly plan has expired without renewing, so it is omitted, as in currentEntitlements.
  'expiredMonthly',
  // Every call fails with a network error.
  'unreachable',
  // A purchase is pending, and is approved PENDING_APPROVAL_DELAY_MS later.
  'pendingThenApproved',
  // A purchase succeeds LATE_PAYMENT_DELAY_MS after the sheet opens.
  'successAfterTimeout',
  // Everything owned when this mode is set is refunded.
  'revoked',
  // The device is offline, and the store's cache lists no purchases.
  'emptyOffline',
] as const;

export type BillingFakeMode = (typeof BILLING_FAKE_MODES)[number];

export const PENDING_APPROVAL_DELAY_MS = 20_000;
export const LATE_PAYMENT_DELAY_MS = 40_000;
const BILLING_PERIOD_MS = 30 * millisecondsInDay;

type BillingFakeOptions = {
  mode?: BillingFakeMode;
  /** The latency of each BillingService call. At 0 a call settles without waiting for a timer. */
  delayMs?: number;
  /** What the store account owns initially. */
  entitlement?: Entitlement;
  getTimeMs?: () => number;
};

type BillingFake = BillingService & { setMode(mode: BillingFakeMode): void };

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/**
 * Returns the production adapter over an in-memory App Store, so the timeouts and the purchase lock
 * are the ones that ship.
 */
export function createBillingFake({
  mode: initialMode = 'succeed',
  delayMs = 0,
  entitlement = FREE_ENTITLEMENT,
  getTimeMs = () => Date.now(),
}: BillingFakeOptions = {}): BillingFake {
  const purchasesByProductId = new Map<string, NativePurchase>();
  const listeners = new Set<() => void>();
  let mode = initialMode;

  function notifyListeners(): void {
    listeners.forEach(listener => listener());
  }

  function createModeError(code: NativeErrorCode): Error {
    return createStoreError(code, `The billing fake is in mode ${mode}`);
  }

  function recordPurchase(
    productId: string,
    expirationMs = getTimeMs() + BILLING_PERIOD_MS,
  ): NativePurchase {
    const period = productId === PRODUCT_IDS.monthly ? { expirationMs } : {};
    const purchase: NativePurchase = { productId, state: 'purchased', ...period };
    purchasesByProductId.set(productId, purchase);
    return purchase;
  }

  function getMonthlyExpirationMs(): number {
    return purchasesByProductId.get(PRODUCT_IDS.monthly)?.expirationMs ?? Infinity;
  }

  function setMode(nextMode: BillingFakeMode): void {
    mode = nextMode;
    if (mode === 'expiredMonthly') {
      purchasesByProductId.delete(PRODUCT_IDS.monthly);
      notifyListeners();
    }
    if (mode === 'revoked') {
      for (const productId of purchasesByProductId.keys()) {
        purchasesByProductId.set(productId, { productId, state: 'revoked' });
      }
      notifyListeners();
    }
  }

  async function simulateNetwork(): Promise<void> {
    if (delayMs > 0) await waitForDuration(delayMs);
    if (mode === 'timeOut') await new Promise<never>(() => {});
    if (mode === 'unreachable') throw createModeError('ERR_STORE_UNREACHABLE');
  }

  async function loadProduct(productId: string): Promise<NativeProduct> {
    await simulateNetwork();
    if (mode === 'emptyOffline') return { online: false };
    return { online: true, price: productId === PRODUCT_IDS.monthly ? '$7.99' : '$24.99' };
  }

  async function launchPurchase(productId: string): Promise<NativeSheetResult> {
    if (mode === 'cancel') throw createModeError('ERR_STORE_CANCELLED');
    if (mode === 'fail') throw createModeError('ERR_STORE_REFUSED');
    if (mode === 'pendingThenApproved') {
      setTimeout(() => {
        recordPurchase(productId);
        notifyListeners();
      }, PENDING_APPROVAL_DELAY_MS);
      return { outcome: 'pending' };
    }
    if (mode === 'successAfterTimeout') await waitForDuration(LATE_PAYMENT_DELAY_MS);
    return { outcome: 'completed', purchases: [recordPurchase(productId)] };
  }

  async function getPurchases(): Promise<NativePurchaseList> {
    await simulateNetwork();
    if (mode === 'fail') throw createModeError('ERR_STORE_REFUSED');
    if (mode === 'emptyOffline') return { online: false, purchases: [] };
    if (getMonthlyExpirationMs() <= getTimeMs()) {
      if (mode === 'expiredMonthly') purchasesByProductId.delete(PRODUCT_IDS.monthly);
      else recordPurchase(PRODUCT_IDS.monthly);
    }
    return { online: true, purchases: [...purchasesByProductId.values()] };
  }

  const nativeModule: StoreBillingModule = {
    store: 'appStore',
    loadProduct,
    launchPurchase,
    getPurchases,
    syncPurchases: () => Promise.resolve(),
    addListener: (_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  const { tier, expiresAt } = entitlement;
  if (tier !== 'free') {
    recordPurchase(PRODUCT_IDS[tier], expiresAt === null ? undefined : Date.parse(expiresAt));
  }
  setMode(initialMode);
  return { ...createStoreBilling(nativeModule, getTimeMs), setMode };
}

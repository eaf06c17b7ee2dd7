import type { StoreAnswer } from '../../domain/types/storeAnswer';
import type {
  NativePurchase,
  StoreBillingModule,
} from '../../modules/store-billing/StoreBillingModule';
import { type BillingService, PRODUCT_IDS } from '../../services/billing/BillingService';
import { createStoreBilling } from '../../services/billing/createStoreBilling';

type NativeFunctions = jest.Mocked<
  Omit<Extract<StoreBillingModule, { store: 'appStore' }>, 'store'>
>;

/** Both stores build this payload for an owned lifetime product. */
export const LIFETIME_PURCHASE: NativePurchase = {
  productId: PRODUCT_IDS.lifetime,
  state: 'purchased',
};

export function resolveAfterDelay<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise(resolve => setTimeout(resolve, delayMs, value));
}

/** Returns the adapter over a stub module that is online, owns nothing and sells lifetime. */
export function createStubbedBilling(store: StoreAnswer['store']): {
  billing: BillingService;
  native: NativeFunctions;
} {
  const native: NativeFunctions = {
    loadProduct: jest.fn().mockResolvedValue({ online: true, price: '$7.99' }),
    launchPurchase: jest
      .fn()
      .mockResolvedValue({ outcome: 'completed', purchases: [LIFETIME_PURCHASE] }),
    getPurchases: jest.fn().mockResolvedValue({ online: true, purchases: [] }),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn(),
  };
  const nativeModule: StoreBillingModule =
    store === 'appStore'
      ? { ...native, store }
      : { ...native, store, packageName: 'com.subcool608.app' };
  return { billing: createStoreBilling(nativeModule, () => Date.now()), native };
}

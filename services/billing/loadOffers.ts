import { type Offer, PRODUCT_IDS } from './BillingService';
import { createStoreError, hasErrorCode } from './storeErrors';
import { applyStoreTimeout } from './storeTimeout';
import type { Plan } from '../../domain/types/storeAnswer';
import type {
  NativeProduct,
  StoreBillingModule,
} from '../../modules/store-billing/StoreBillingModule';

const PLAY_BASE_PLAN_IDS: Record<Plan, string | null> = { monthly: 'monthly', lifetime: null };

async function loadProduct(nativeModule: StoreBillingModule, plan: Plan): Promise<NativeProduct> {
  try {
    return await nativeModule.loadProduct(PRODUCT_IDS[plan], PLAY_BASE_PLAN_IDS[plan]);
  } catch (error) {
    // A device that does not support subscriptions can still buy the one-time product.
    if (hasErrorCode(error, 'ERR_STORE_UNAVAILABLE')) return { online: true };
    throw error;
  }
}

/** Resolves to the offers that the store has for `plans`. Rejects when it has none. */
export async function loadOffers(
  nativeModule: StoreBillingModule,
  plans: Plan[],
): Promise<Offer[]> {
  const requests = plans.map(async plan => ({
    plan,
    ...(await loadProduct(nativeModule, plan)),
  }));
  const products = await applyStoreTimeout(Promise.all(requests));
  const offers = products.flatMap(({ plan, price }) =>
    price ? [{ plan, productId: PRODUCT_IDS[plan], price }] : [],
  );
  if (offers.length > 0) return offers;
  throw createStoreError(
    products.every(({ online }) => online) ? 'ERR_STORE_UNAVAILABLE' : 'ERR_STORE_UNREACHABLE',
    `The store returned no product for plans ${plans.join(', ')}`,
  );
}

import { PRODUCT_IDS, type ProductId } from './BillingService';
import type { PlanStatus, StoreAnswer } from '../../domain/types/storeAnswer';
import type {
  NativePurchase,
  NativePurchaseList,
} from '../../modules/store-billing/StoreBillingModule';

const STATUS_BY_STATE: Record<NativePurchase['state'], PlanStatus> = {
  purchased: 'owned',
  pending: 'pending',
  unverified: 'unknown',
  revoked: 'revoked',
  suspended: 'revoked',
};

/** A product can be listed more than once. An entry in state `purchased` takes precedence. */
function findPurchase(
  purchases: NativePurchase[],
  productId: ProductId,
): NativePurchase | undefined {
  const matches = purchases.filter(purchase => purchase.productId === productId);
  return matches.find(({ state }) => state === 'purchased') ?? matches[0];
}

function getExpiresAtMs(
  { expirationMs, renewalInfo }: NativePurchase,
  online: boolean,
  checkedAtMs: number,
): number | null {
  if (expirationMs === undefined) return null;
  if (renewalInfo) return Math.max(expirationMs, renewalInfo.gracePeriodExpirationMs ?? 0);
  // The App Store lists only subscriptions that are active or in its billing grace period, so an
  // online listing proves access up to checkedAtMs.
  return online ? Math.max(expirationMs, checkedAtMs) : expirationMs;
}

export function buildStoreAnswer(
  store: StoreAnswer['store'],
  { online, purchases }: NativePurchaseList,
  checkedAtMs: number,
): StoreAnswer {
  const lifetime = findPurchase(purchases, PRODUCT_IDS.lifetime);
  const monthly = findPurchase(purchases, PRODUCT_IDS.monthly);
  return {
    store,
    online,
    checkedAtMs,
    lifetime: lifetime ? STATUS_BY_STATE[lifetime.state] : 'notListed',
    monthly: monthly ? STATUS_BY_STATE[monthly.state] : 'notListed',
    monthlyExpiresAtMs: monthly ? getExpiresAtMs(monthly, online, checkedAtMs) : null,
  };
}

import type { Plan, StoreAnswer } from '../../domain/types/storeAnswer';

export const STORE_TIMEOUT_MS = 15_000;

/** The same ids are registered in App Store Connect and the Play Console. */
export const PRODUCT_IDS = {
  monthly: 'com.subcool608.app.monthly',
  lifetime: 'com.subcool608.app.lifetime',
} as const satisfies Record<Plan, string>;

export type ProductId = (typeof PRODUCT_IDS)[Plan];

/** `price` is the store's localized string, without the billing period. */
export type Offer = { plan: Plan; productId: ProductId; price: string };

/**
 * - `timeout`: no answer within STORE_TIMEOUT_MS. No sheet is open, and none will open.
 * - `unreachable`: the device is offline or the store's service is down.
 * - `unavailable`: this build, device or account has no store, or the store has no such product.
 * - `refused`: the store answered with any other error, such as a declined payment.
 */
export type BillingFailureReason = 'timeout' | 'unreachable' | 'unavailable' | 'refused';

/** `cause` is the underlying error, when there is one. */
export type BillingFailure = { status: 'failed'; reason: BillingFailureReason; cause?: unknown };

export type OffersResult = { status: 'loaded'; offers: Offer[] } | BillingFailure;

export type PurchaseResult =
  | { status: 'purchased'; answer: StoreAnswer }
  | { status: 'pending' }
  | { status: 'cancelled' }
  /** An earlier purchase has not settled, so this call started nothing. */
  | { status: 'alreadyRunning' }
  | BillingFailure;

export type RestoreResult =
  | { status: 'restored'; answer: StoreAnswer }
  /** The store was reached and lists no active purchase. */
  | { status: 'noneFound' }
  /** The learner closed the App Store's sign-in prompt. */
  | { status: 'cancelled' }
  | BillingFailure;

export type EntitlementResult = { status: 'answered'; answer: StoreAnswer } | BillingFailure;

/**
 * The app stores' billing. No method rejects, and each applies STORE_TIMEOUT_MS itself.
 *
 * An app cannot close a payment sheet or a sign-in prompt. If one is still unanswered
 * STORE_TIMEOUT_MS after the call, `onOverdue` fires once and the promise stays pending until the
 * store answers.
 */
export type BillingService = {
  /** A loaded result holds at least one offer, monthly first. */
  getOffers(): Promise<OffersResult>;
  /** Merge the answer with `mergeGrant`. */
  purchase(productId: ProductId, onOverdue?: () => void): Promise<PurchaseResult>;
  /** May prompt for credentials, so call it only on a tap. Merge the answer with `mergeGrant`. */
  restore(onOverdue?: () => void): Promise<RestoreResult>;
  /**
   * Never prompts. Merge the answer with `mergeStoreAnswer`. The answer to a check that began
   * before a later grant carries nothing that could undo that grant.
   */
  getEntitlement(): Promise<EntitlementResult>;
  /** `listener` is a signal to call `getEntitlement`. Returns the function that unsubscribes. */
  addEntitlementListener(listener: () => void): () => void;
  /** Returns the store page that cancels the subscription, or null when there is no store. */
  getManageSubscriptionUrl(): string | null;
};

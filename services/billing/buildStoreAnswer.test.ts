import { PRODUCT_IDS } from './BillingService';
import { buildStoreAnswer } from './buildStoreAnswer';
import type { NativePurchase } from '../../modules/store-billing/StoreBillingModule';

const PAST_MS = Date.parse('2027-03-05T12:00:00.000Z');
const NOW_MS = Date.parse('2027-03-10T12:00:00.000Z');
const FUTURE_MS = Date.parse('2027-03-21T12:00:00.000Z');
const MONTHLY: NativePurchase = { productId: PRODUCT_IDS.monthly, state: 'purchased' };

describe('buildStoreAnswer', () => {
  it.each([
    ['playStore', 'purchased', 'owned'],
    ['playStore', 'pending', 'pending'],
    ['playStore', 'suspended', 'revoked'],
    ['playStore', 'unverified', 'unknown'],
    ['appStore', 'revoked', 'revoked'],
    ['appStore', 'unverified', 'unknown'],
  ] as const)('maps %s state %s to %s', (store, state, expectedStatus) => {
    const purchases = [{ ...MONTHLY, state }];

    expect(buildStoreAnswer(store, { online: true, purchases }, NOW_MS)).toEqual({
      store,
      online: true,
      checkedAtMs: NOW_MS,
      lifetime: 'notListed',
      monthly: expectedStatus,
      monthlyExpiresAtMs: null,
    });
  });

  it('prefers the purchased entry of a product that is listed twice', () => {
    const purchases: NativePurchase[] = [{ ...MONTHLY, state: 'pending' }, MONTHLY];

    const answer = buildStoreAnswer('playStore', { online: true, purchases }, NOW_MS);

    expect(answer.monthly).toBe('owned');
  });
});

describe('the expiry of an App Store subscription', () => {
  it.each<[string, Partial<NativePurchase>, number]>([
    ['the expiration date while active', { expirationMs: FUTURE_MS }, FUTURE_MS],
    [
      'the end of the billing grace period',
      { expirationMs: PAST_MS, renewalInfo: { gracePeriodExpirationMs: FUTURE_MS } },
      FUTURE_MS,
    ],
    ['the past date without a grace period', { expirationMs: PAST_MS, renewalInfo: {} }, PAST_MS],
    ['the time of the check when renewal info is unreadable', { expirationMs: PAST_MS }, NOW_MS],
  ])('online is %s', (_description, fields, expectedMs) => {
    const purchases = [{ ...MONTHLY, ...fields }];

    const answer = buildStoreAnswer('appStore', { online: true, purchases }, NOW_MS);

    expect(answer.monthlyExpiresAtMs).toBe(expectedMs);
  });

  it('offline is the past date when renewal info is unreadable', () => {
    const purchases = [{ ...MONTHLY, expirationMs: PAST_MS }];

    const answer = buildStoreAnswer('appStore', { online: false, purchases }, NOW_MS);

    expect(answer.monthlyExpiresAtMs).toBe(PAST_MS);
  });
});

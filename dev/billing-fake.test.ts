import {
  BILLING_FAKE_MODES,
  type BillingFakeMode,
  createBillingFake,
  LATE_PAYMENT_DELAY_MS,
  PENDING_APPROVAL_DELAY_MS,
} from './billing-fake';
import type { Entitlement } from '../domain/types/entitlement';
import { PRODUCT_IDS } from '../services/billing/BillingService';

const NOW_MS = Date.parse('2027-03-10T12:00:00.000Z');
const YESTERDAY = '2027-03-09T12:00:00.000Z';
const LIFETIME: Entitlement = { tier: 'lifetime', expiresAt: null, lastVerifiedAt: YESTERDAY };
const EXPIRED: Entitlement = { tier: 'monthly', expiresAt: YESTERDAY, lastVerifiedAt: YESTERDAY };

const EXPECTED_PURCHASE_RESULTS: Record<BillingFakeMode, object> = {
  succeed: { status: 'purchased' },
  cancel: { status: 'cancelled' },
  fail: { reason: 'refused' },
  timeOut: { reason: 'timeout' },
  expiredMonthly: { status: 'purchased' },
  unreachable: { reason: 'unreachable' },
  pendingThenApproved: { status: 'pending' },
  successAfterTimeout: {
    status: 'purchased',
    answer: { checkedAtMs: NOW_MS + LATE_PAYMENT_DELAY_MS },
  },
  revoked: { status: 'purchased' },
  emptyOffline: { reason: 'unreachable' },
};

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

describe('createBillingFake', () => {
  it.each(BILLING_FAKE_MODES)('settles a purchase in mode %s', async mode => {
    const result = createBillingFake({ mode }).purchase(PRODUCT_IDS.monthly);
    await jest.runAllTimersAsync();

    expect(await result).toMatchObject(EXPECTED_PURCHASE_RESULTS[mode]);
  });

  it('answers after delayMs', async () => {
    const result = createBillingFake({ delayMs: 800 }).getEntitlement();
    await jest.runAllTimersAsync();

    expect(await result).toMatchObject({ answer: { checkedAtMs: NOW_MS + 800 } });
  });

  it('restores the seeded entitlement', async () => {
    const billing = createBillingFake({ entitlement: LIFETIME });

    expect(await billing.restore()).toMatchObject({ answer: { lifetime: 'owned' } });
  });

  it('renews an expired monthly plan in mode succeed', async () => {
    const billing = createBillingFake({ entitlement: EXPIRED });

    expect(await billing.restore()).toMatchObject({ status: 'restored' });
  });

  it('omits the monthly plan from an online answer in mode expiredMonthly', async () => {
    const billing = createBillingFake({ mode: 'expiredMonthly', entitlement: EXPIRED });

    expect(await billing.getEntitlement()).toMatchObject({
      answer: { online: true, monthly: 'notListed' },
    });
  });

  it('lists a new subscription in mode expiredMonthly', async () => {
    const billing = createBillingFake({ mode: 'expiredMonthly', entitlement: EXPIRED });

    await billing.purchase(PRODUCT_IDS.monthly);

    expect(await billing.getEntitlement()).toMatchObject({ answer: { monthly: 'owned' } });
  });

  it('signals the approval of a pending purchase', async () => {
    const billing = createBillingFake({ mode: 'pendingThenApproved' });
    const listener = jest.fn();
    billing.addEntitlementListener(listener);

    await billing.purchase(PRODUCT_IDS.lifetime);
    await jest.advanceTimersByTimeAsync(PENDING_APPROVAL_DELAY_MS);

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await billing.getEntitlement()).toMatchObject({ answer: { lifetime: 'owned' } });
  });

  it.each([
    ['revoked', { online: true, lifetime: 'revoked' }],
    ['emptyOffline', { online: false, lifetime: 'notListed' }],
  ] as const)('after setMode(%s) answers %j', async (mode, expectedAnswer) => {
    const billing = createBillingFake({ entitlement: LIFETIME });

    billing.setMode(mode);

    expect(await billing.getEntitlement()).toMatchObject({ answer: expectedAnswer });
  });
});

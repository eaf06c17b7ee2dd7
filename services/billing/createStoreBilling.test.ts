import { PRODUCT_IDS, STORE_TIMEOUT_MS } from './BillingService';
import { createStoreBilling } from './createStoreBilling';
import { createStoreError } from './storeErrors';
import type { NativePurchaseList } from '../../modules/store-billing/StoreBillingModule';
import {
  createStubbedBilling,
  LIFETIME_PURCHASE,
  resolveAfterDelay,
} from '../../tests/support/storeBillingStub';

const EMPTY_LIST = { online: true, purchases: [] };
const CANCELLATION = createStoreError('ERR_STORE_CANCELLED', 'StoreKit threw userCancelled');

function buildMonthlyList(expirationMs: number): NativePurchaseList {
  return {
    online: true,
    purchases: [
      { productId: PRODUCT_IDS.monthly, state: 'purchased', expirationMs, renewalInfo: {} },
    ],
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a missing native module', () => {
  it('fails every call as unavailable', async () => {
    const billing = createStoreBilling(null, Date.now);

    const results = await Promise.all([
      billing.getOffers(),
      billing.purchase(PRODUCT_IDS.lifetime),
      billing.restore(),
      billing.getEntitlement(),
    ]);

    expect(results).toMatchObject(Array(4).fill({ status: 'failed', reason: 'unavailable' }));
  });
});

describe('getOffers', () => {
  it("returns the store's price strings, monthly first", async () => {
    const { billing, native } = createStubbedBilling('playStore');
    native.loadProduct.mockImplementation(async (_productId, basePlanId) => ({
      online: true,
      price: basePlanId === 'monthly' ? 'MX$149.00' : 'MX$499.00',
    }));

    expect(await billing.getOffers()).toEqual({
      status: 'loaded',
      offers: [
        { plan: 'monthly', productId: PRODUCT_IDS.monthly, price: 'MX$149.00' },
        { plan: 'lifetime', productId: PRODUCT_IDS.lifetime, price: 'MX$499.00' },
      ],
    });
  });

  it('omits a product that the store did not return', async () => {
    const { billing, native } = createStubbedBilling('playStore');
    native.loadProduct.mockResolvedValueOnce({ online: true, price: null });

    expect(await billing.getOffers()).toMatchObject({ offers: [{ plan: 'lifetime' }] });
  });

  it.each([
    ['ERR_STORE_UNAVAILABLE', { status: 'loaded', offers: [{ plan: 'lifetime' }] }],
    ['ERR_STORE_UNREACHABLE', { status: 'failed', reason: 'unreachable' }],
  ] as const)('with %s for the subscription alone resolves to %j', async (code, expectedResult) => {
    const { billing, native } = createStubbedBilling('playStore');
    native.loadProduct.mockRejectedValueOnce(createStoreError(code, 'Rejected'));

    expect(await billing.getOffers()).toMatchObject(expectedResult);
  });

  it.each([
    [true, 'unavailable'],
    [false, 'unreachable'],
  ])('with no products and online %s fails as %s', async (online, expectedReason) => {
    const { billing, native } = createStubbedBilling('appStore');
    native.loadProduct.mockResolvedValue({ online });

    expect(await billing.getOffers()).toMatchObject({ status: 'failed', reason: expectedReason });
  });

  it('times out', async () => {
    const { billing, native } = createStubbedBilling('appStore');
    native.loadProduct.mockReturnValue(new Promise(() => {}));

    const result = billing.getOffers();
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await result).toMatchObject({ status: 'failed', reason: 'timeout' });
  });
});

describe('getEntitlement', () => {
  it('does not prompt for credentials', async () => {
    const { billing, native } = createStubbedBilling('appStore');

    await billing.getEntitlement();

    expect(native.syncPurchases).not.toHaveBeenCalled();
  });

  it.each([
    [STORE_TIMEOUT_MS - 1, { status: 'answered' }],
    [STORE_TIMEOUT_MS + 1, { status: 'failed', reason: 'timeout' }],
  ])('with a query of %i ms resolves to %j', async (delayMs, expectedResult) => {
    const { billing, native } = createStubbedBilling('playStore');
    native.getPurchases.mockReturnValue(resolveAfterDelay(delayMs, EMPTY_LIST));

    const result = billing.getEntitlement();
    await jest.runAllTimersAsync();

    expect(await result).toMatchObject(expectedResult);
  });

  it.each(['purchase', 'restore', 'getEntitlement'] as const)(
    'discards an empty list requested before a grant by %s',
    async method => {
      const { billing, native } = createStubbedBilling('playStore');
      native.getPurchases
        .mockReturnValueOnce(resolveAfterDelay(1_000, EMPTY_LIST))
        .mockResolvedValue({ online: true, purchases: [LIFETIME_PURCHASE] });

      const staleResult = billing.getEntitlement();
      await (method === 'purchase' ? billing.purchase(PRODUCT_IDS.lifetime) : billing[method]());
      await jest.runAllTimersAsync();

      expect(await staleResult).toMatchObject({
        answer: { lifetime: 'unknown', monthly: 'unknown' },
      });
    },
  );

  it('discards the expired period of a check that began before a renewal', async () => {
    const { billing, native } = createStubbedBilling('appStore');
    native.getPurchases
      .mockReturnValueOnce(resolveAfterDelay(1_000, buildMonthlyList(Date.now() - 60_000)))
      .mockResolvedValue(buildMonthlyList(Date.now() + 60_000));

    const staleResult = billing.getEntitlement();
    await billing.getEntitlement();
    await jest.runAllTimersAsync();

    expect(await staleResult).toMatchObject({ answer: { monthly: 'unknown' } });
  });

  it('reports a renewal although a concurrent check granted the previous period', async () => {
    const { billing, native } = createStubbedBilling('appStore');
    const renewedExpirationMs = Date.now() + 120_000;
    native.getPurchases
      .mockResolvedValueOnce(buildMonthlyList(Date.now() + 60_000))
      .mockReturnValue(resolveAfterDelay(1_000, buildMonthlyList(renewedExpirationMs)));

    void billing.getEntitlement();
    const result = billing.getEntitlement();
    await jest.runAllTimersAsync();

    expect(await result).toMatchObject({
      answer: { monthly: 'owned', monthlyExpiresAtMs: renewedExpirationMs },
    });
  });

  it('reports an empty list requested after a grant', async () => {
    const { billing } = createStubbedBilling('playStore');
    await billing.purchase(PRODUCT_IDS.lifetime);

    expect(await billing.getEntitlement()).toMatchObject({ answer: { lifetime: 'notListed' } });
  });
});

describe('restore', () => {
  it.each([
    [true, { status: 'noneFound' }],
    [false, { status: 'failed', reason: 'unreachable' }],
  ])('with an empty list and online %s resolves to %j', async (online, expectedResult) => {
    const { billing, native } = createStubbedBilling('playStore');
    native.getPurchases.mockResolvedValue({ online, purchases: [] });

    expect(await billing.restore()).toEqual(expectedResult);
  });

  it.each([
    [true, { status: 'cancelled' }],
    [false, { status: 'failed', reason: 'unreachable' }],
  ])('with a cancelled sync and online %s resolves to %j', async (online, expectedResult) => {
    const { billing, native } = createStubbedBilling('appStore');
    native.syncPurchases.mockRejectedValue(CANCELLATION);
    native.getPurchases.mockResolvedValue({ online, purchases: [] });

    expect(await billing.restore()).toEqual(expectedResult);
  });

  it('finds a purchase although the sync throws', async () => {
    const { billing, native } = createStubbedBilling('appStore');
    native.syncPurchases.mockRejectedValue(CANCELLATION);
    native.getPurchases.mockResolvedValue({ online: false, purchases: [LIFETIME_PURCHASE] });

    expect(await billing.restore()).toMatchObject({ status: 'restored' });
  });

  it('reports a slow sign-in prompt as overdue and waits for it', async () => {
    const { billing, native } = createStubbedBilling('appStore');
    native.syncPurchases.mockReturnValue(resolveAfterDelay(40_000, undefined));
    native.getPurchases.mockResolvedValue({ online: true, purchases: [LIFETIME_PURCHASE] });
    const onOverdue = jest.fn();

    const result = billing.restore(onOverdue);
    await jest.runAllTimersAsync();

    expect(onOverdue).toHaveBeenCalledTimes(1);
    expect(await result).toMatchObject({ status: 'restored' });
  });
});

describe('addEntitlementListener', () => {
  it('holds a native subscription until it is unsubscribed', () => {
    const { billing, native } = createStubbedBilling('appStore');
    const listener = jest.fn();
    const remove = jest.fn();
    native.addListener.mockReturnValue({ remove });

    const unsubscribe = billing.addEntitlementListener(listener);
    unsubscribe();

    expect(native.addListener).toHaveBeenCalledWith('onPurchasesChanged', listener);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('getManageSubscriptionUrl', () => {
  it.each([
    ['appStore', 'https://apps.apple.com/account/subscriptions'],
    [
      'playStore',
      'https://play.google.com/store/account/subscriptions?sku=com.subcool608.app.monthly&package=com.subcool608.app',
    ],
  ] as const)('returns the subscriptions page of %s', (store, expectedUrl) => {
    expect(createStubbedBilling(store).billing.getManageSubscriptionUrl()).toBe(expectedUrl);
  });
});

import { PRODUCT_IDS, STORE_TIMEOUT_MS } from './BillingService';
import { createStoreError } from './storeErrors';
import {
  createStubbedBilling,
  LIFETIME_PURCHASE,
  resolveAfterDelay,
} from '../../tests/support/storeBillingStub';

const PRODUCT = { online: true, price: '$24.99' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['appStore', 'playStore'] as const)('a purchase on %s', store => {
  it('reports the purchased plan as owned', async () => {
    const { billing } = createStubbedBilling(store);

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({
      status: 'purchased',
      answer: { store, online: true, lifetime: 'owned' },
    });
  });

  it.each([
    ['ERR_STORE_CANCELLED', { status: 'cancelled' }],
    ['ERR_STORE_UNREACHABLE', { status: 'failed', reason: 'unreachable' }],
    ['ERR_STORE_UNAVAILABLE', { status: 'failed', reason: 'unavailable' }],
    ['ERR_STORE_REFUSED', { status: 'failed', reason: 'refused' }],
    ['ERR_UNEXPECTED', { status: 'failed', reason: 'refused' }],
  ])('maps %s to %j', async (code, expectedResult) => {
    const { billing, native } = createStubbedBilling(store);
    native.launchPurchase.mockRejectedValue(Object.assign(new Error('Rejected'), { code }));

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject(expectedResult);
  });

  it('does not grant an unverified transaction', async () => {
    const { billing, native } = createStubbedBilling(store);
    native.launchPurchase.mockResolvedValue({
      outcome: 'completed',
      purchases: [{ ...LIFETIME_PURCHASE, state: 'unverified' }],
    });

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({ reason: 'refused' });
  });

  it('opens one sheet for two concurrent calls', async () => {
    const { billing, native } = createStubbedBilling(store);

    const results = await Promise.all([
      billing.purchase(PRODUCT_IDS.lifetime),
      billing.purchase(PRODUCT_IDS.lifetime),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['purchased', 'alreadyRunning']);
    expect(native.launchPurchase).toHaveBeenCalledTimes(1);
  });

  it('releases the lock after a failure', async () => {
    const { billing, native } = createStubbedBilling(store);
    native.launchPurchase.mockRejectedValueOnce(createStoreError('ERR_STORE_REFUSED', 'Declined'));
    await billing.purchase(PRODUCT_IDS.lifetime);

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({ status: 'purchased' });
  });
});

describe('the purchase deadline', () => {
  it.each([
    [STORE_TIMEOUT_MS - 1, 1],
    [STORE_TIMEOUT_MS, 0],
    [STORE_TIMEOUT_MS + 1, 0],
  ])('with a product fetch of %i ms opens %i sheets', async (delayMs, expectedSheetCount) => {
    const { billing, native } = createStubbedBilling('playStore');
    native.loadProduct.mockReturnValue(resolveAfterDelay(delayMs, PRODUCT));

    void billing.purchase(PRODUCT_IDS.lifetime);
    await jest.runAllTimersAsync();

    expect(native.launchPurchase).toHaveBeenCalledTimes(expectedSheetCount);
  });

  it('fails as a timeout when the deadline passes while timers are paused', async () => {
    const { billing } = createStubbedBilling('playStore');

    const result = billing.purchase(PRODUCT_IDS.lifetime);
    jest.setSystemTime(Date.now() + STORE_TIMEOUT_MS);

    expect(await result).toMatchObject({ status: 'failed', reason: 'timeout' });
  });

  it('does not call onOverdue when no sheet was requested', async () => {
    const { billing, native } = createStubbedBilling('appStore');
    native.loadProduct.mockReturnValue(resolveAfterDelay(40_000, PRODUCT));
    const onOverdue = jest.fn();

    void billing.purchase(PRODUCT_IDS.lifetime, onOverdue);
    await jest.runAllTimersAsync();

    expect(onOverdue).not.toHaveBeenCalled();
  });

  it.each([
    [STORE_TIMEOUT_MS - 1, 0],
    [STORE_TIMEOUT_MS + 1, 1],
  ])(
    'with a sheet that answers %i ms after the call fires onOverdue %i times',
    async (delayMs, expectedCallCount) => {
      const { billing, native } = createStubbedBilling('appStore');
      native.loadProduct.mockReturnValue(resolveAfterDelay(5_000, PRODUCT));
      native.launchPurchase.mockReturnValue(resolveAfterDelay(delayMs, { outcome: 'pending' }));
      const onOverdue = jest.fn();

      void billing.purchase(PRODUCT_IDS.lifetime, onOverdue);
      await jest.runAllTimersAsync();

      expect(onOverdue).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it('delivers a payment that completes 40 seconds after the sheet opened', async () => {
    const { billing, native } = createStubbedBilling('playStore');
    native.launchPurchase.mockReturnValue(
      resolveAfterDelay(40_000, { outcome: 'completed', purchases: [LIFETIME_PURCHASE] }),
    );

    const result = billing.purchase(PRODUCT_IDS.lifetime);
    await jest.runAllTimersAsync();

    expect(await result).toMatchObject({ status: 'purchased' });
  });
});

describe('App Store outcomes', () => {
  it('reports Ask to Buy as pending', async () => {
    const { billing, native } = createStubbedBilling('appStore');
    native.launchPurchase.mockResolvedValue({ outcome: 'pending' });

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toEqual({ status: 'pending' });
  });

  it('allows a new purchase after a pending one', async () => {
    const { billing, native } = createStubbedBilling('appStore');
    native.launchPurchase.mockResolvedValueOnce({ outcome: 'pending' });
    await billing.purchase(PRODUCT_IDS.lifetime);

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({ status: 'purchased' });
  });

  it.each([{}, undefined])(
    'refuses an expired transaction with renewalInfo %j',
    async renewalInfo => {
      const { billing, native } = createStubbedBilling('appStore');
      native.launchPurchase.mockResolvedValue({
        outcome: 'completed',
        purchases: [
          {
            productId: PRODUCT_IDS.monthly,
            state: 'purchased',
            expirationMs: Date.now() - 1,
            renewalInfo,
          },
        ],
      });

      expect(await billing.purchase(PRODUCT_IDS.monthly)).toMatchObject({ reason: 'refused' });
    },
  );

  it('grants a listed renewal when the sheet returns the expired period', async () => {
    const { billing, native } = createStubbedBilling('appStore');
    const monthly = { productId: PRODUCT_IDS.monthly, state: 'purchased' } as const;
    const renewedExpirationMs = Date.now() + 60_000;
    native.launchPurchase.mockResolvedValue({
      outcome: 'completed',
      purchases: [{ ...monthly, expirationMs: Date.now() - 1 }],
    });
    native.getPurchases.mockResolvedValue({
      online: true,
      purchases: [{ ...monthly, expirationMs: renewedExpirationMs }],
    });

    expect(await billing.purchase(PRODUCT_IDS.monthly)).toMatchObject({
      status: 'purchased',
      answer: { monthlyExpiresAtMs: renewedExpirationMs },
    });
  });
});

describe('Play outcomes', () => {
  it.each(['purchased', 'pending'] as const)('reports a subscription in state %s', async state => {
    const { billing, native } = createStubbedBilling('playStore');
    native.launchPurchase.mockResolvedValue({
      outcome: 'completed',
      purchases: [{ productId: PRODUCT_IDS.monthly, state }],
    });

    expect(await billing.purchase(PRODUCT_IDS.monthly)).toMatchObject({ status: state });
  });

  it.each([
    ['alreadyOwned', 'purchased', 'purchased'],
    ['alreadyOwned', 'pending', 'pending'],
    ['alreadyOwned', null, 'failed'],
    ['interrupted', 'purchased', 'purchased'],
    ['interrupted', null, 'cancelled'],
  ] as const)('resolves %s with listed state %s to %s', async (outcome, state, expectedStatus) => {
    const { billing, native } = createStubbedBilling('playStore');
    native.launchPurchase.mockResolvedValue({ outcome });
    native.getPurchases.mockResolvedValue({
      online: true,
      purchases: state ? [{ ...LIFETIME_PURCHASE, state }] : [],
    });

    expect(await billing.purchase(PRODUCT_IDS.lifetime)).toMatchObject({ status: expectedStatus });
  });
});

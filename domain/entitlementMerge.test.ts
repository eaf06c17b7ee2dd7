import { millisecondsInDay } from 'date-fns/constants';

import { isPaidAt } from './entitlement';
import { mergeGrant, mergeStoreAnswer } from './entitlementMerge';
import { type Entitlement, FREE_ENTITLEMENT } from './types/entitlement';
import type { StoreAnswer } from './types/storeAnswer';

const NOW_MS = Date.parse('2027-03-10T12:00:00.000Z');
const EXPIRES_AT = '2027-03-20T12:00:00.000Z';
const EXPIRES_AT_MS = Date.parse(EXPIRES_AT);
const WEEK_MS = 7 * millisecondsInDay;

const lastVerifiedAt = '2027-03-01T12:00:00.000Z';
const MONTHLY: Entitlement = { tier: 'monthly', expiresAt: EXPIRES_AT, lastVerifiedAt };
const LIFETIME: Entitlement = { tier: 'lifetime', expiresAt: null, lastVerifiedAt };

function buildPlayAnswer(overrides: Partial<StoreAnswer> = {}): StoreAnswer {
  return {
    store: 'playStore',
    online: true,
    checkedAtMs: NOW_MS,
    lifetime: 'notListed',
    monthly: 'notListed',
    monthlyExpiresAtMs: null,
    ...overrides,
  };
}

function buildAppleAnswer(overrides: Partial<StoreAnswer> = {}): StoreAnswer {
  return buildPlayAnswer({ store: 'appStore', ...overrides });
}

/** Merges `answer` into LIFETIME once at each of `offsetsMs` after NOW_MS. */
function mergeRepeatedAnswer(answer: StoreAnswer, offsetsMs: number[]): Entitlement {
  return offsetsMs
    .map(offsetMs => ({ ...answer, checkedAtMs: NOW_MS + offsetMs }))
    .reduce(mergeStoreAnswer, LIFETIME);
}

describe('an owned plan', () => {
  it('ranks lifetime above monthly', () => {
    const answer = buildPlayAnswer({ lifetime: 'owned', monthly: 'owned' });

    expect(mergeStoreAnswer(MONTHLY, answer)).toEqual({
      tier: 'lifetime',
      expiresAt: null,
      lastVerifiedAt: '2027-03-10T12:00:00.000Z',
    });
  });

  it('keeps a cached lifetime when only monthly is listed', () => {
    expect(mergeStoreAnswer(LIFETIME, buildPlayAnswer({ monthly: 'owned' })).tier).toBe('lifetime');
  });

  it('takes the expiry of an App Store renewal', () => {
    const expectedExpiresAt = '2027-04-20T12:00:00.000Z';
    const answer = buildAppleAnswer({
      monthly: 'owned',
      monthlyExpiresAtMs: Date.parse(expectedExpiresAt),
    });

    expect(mergeStoreAnswer(MONTHLY, answer).expiresAt).toBe(expectedExpiresAt);
  });
});

describe('the Play lease', () => {
  it('ends 31 days after an online confirmation', () => {
    const merged = mergeStoreAnswer(MONTHLY, buildPlayAnswer({ monthly: 'owned' }));

    expect(merged.expiresAt).toBe('2027-04-10T12:00:00.000Z');
  });

  it('is not extended by an offline answer', () => {
    const answer = buildPlayAnswer({ monthly: 'owned', online: false });

    expect(mergeStoreAnswer(MONTHLY, answer)).toBe(MONTHLY);
  });

  it('is not restarted by an offline answer after it has lapsed', () => {
    const answer = buildPlayAnswer({
      monthly: 'owned',
      online: false,
      checkedAtMs: EXPIRES_AT_MS + WEEK_MS,
    });

    expect(mergeStoreAnswer(MONTHLY, answer)).toBe(MONTHLY);
  });

  it('starts from an offline answer when none exists', () => {
    const answer = buildPlayAnswer({ monthly: 'owned', online: false });

    expect(mergeStoreAnswer(FREE_ENTITLEMENT, answer).tier).toBe('monthly');
  });
});

describe.each([FREE_ENTITLEMENT, MONTHLY, LIFETIME])('a cached $tier tier', cached => {
  it.each(['pending', 'unknown'] as const)('is unchanged by status %s', status => {
    const answer = buildPlayAnswer({ lifetime: status, monthly: status });

    expect(mergeStoreAnswer(cached, answer)).toBe(cached);
  });

  it.each(['appStore', 'playStore'] as const)('is unchanged by an empty offline %s', store => {
    const answer = buildPlayAnswer({ store, online: false, checkedAtMs: EXPIRES_AT_MS + WEEK_MS });

    expect(mergeStoreAnswer(cached, answer)).toBe(cached);
  });

  it('is free after a revocation, even offline', () => {
    const answer = buildAppleAnswer({ lifetime: 'revoked', monthly: 'revoked', online: false });

    expect(mergeStoreAnswer(cached, answer)).toMatchObject({ tier: 'free', expiresAt: null });
  });
});

describe('a revocation of one plan', () => {
  it('falls back from lifetime to an active monthly plan', () => {
    const answer = buildAppleAnswer({
      lifetime: 'revoked',
      monthly: 'owned',
      monthlyExpiresAtMs: EXPIRES_AT_MS,
    });

    expect(mergeStoreAnswer(LIFETIME, answer).tier).toBe('monthly');
  });

  it('keeps lifetime when monthly is revoked', () => {
    expect(mergeStoreAnswer(LIFETIME, buildAppleAnswer({ monthly: 'revoked' }))).toBe(LIFETIME);
  });
});

describe('a monthly plan that is not listed', () => {
  it('ends at once on Play', () => {
    expect(mergeStoreAnswer(MONTHLY, buildPlayAnswer()).tier).toBe('free');
  });

  it.each([
    [-1, 'monthly'],
    [0, 'free'],
  ])('at expiresAt + %i ms on the App Store is %s', (offsetMs, expectedTier) => {
    const answer = buildAppleAnswer({ checkedAtMs: EXPIRES_AT_MS + offsetMs });

    expect(mergeStoreAnswer(MONTHLY, answer).tier).toBe(expectedTier);
  });

  it.each([
    [-1, true],
    [0, false],
  ])('at expiresAt + 3 days + %i ms offline is paid: %s', (offsetMs, expectedPaid) => {
    const checkedAtMs = EXPIRES_AT_MS + 3 * millisecondsInDay + offsetMs;

    const merged = mergeStoreAnswer(MONTHLY, buildAppleAnswer({ online: false, checkedAtMs }));

    expect(isPaidAt(merged, checkedAtMs)).toBe(expectedPaid);
  });
});

describe('a lifetime purchase that is not listed', () => {
  it.each([
    ['three answers over 7 days', 'free', [0, 1, WEEK_MS]],
    ['three answers in 1 ms under 7 days', 'lifetime', [0, 1, WEEK_MS - 1]],
    ['two answers over 14 days', 'lifetime', [0, 2 * WEEK_MS]],
    ['a fourth answer that reaches 7 days', 'free', [0, 1, 2, WEEK_MS]],
    ['three answers on a clock that moves backward', 'lifetime', [0, -1, -WEEK_MS]],
  ])('after %s on Play is %s', (_description, expectedTier, offsetsMs) => {
    expect(mergeRepeatedAnswer(buildPlayAnswer(), offsetsMs).tier).toBe(expectedTier);
  });

  it('restarts the count once Play lists it again', () => {
    const twiceAbsent = mergeRepeatedAnswer(buildPlayAnswer(), [0, 1]);
    const relisted = mergeStoreAnswer(twiceAbsent, buildPlayAnswer({ lifetime: 'owned' }));

    const merged = mergeStoreAnswer(relisted, buildPlayAnswer({ checkedAtMs: NOW_MS + WEEK_MS }));

    expect(merged).toMatchObject({ tier: 'lifetime', lifetimeAbsence: { answerCount: 1 } });
  });

  it('never ends on the App Store', () => {
    expect(mergeRepeatedAnswer(buildAppleAnswer(), [0, WEEK_MS, 2 * WEEK_MS])).toBe(LIFETIME);
  });
});

describe('mergeGrant', () => {
  it('upgrades monthly to lifetime', () => {
    expect(mergeGrant(MONTHLY, buildPlayAnswer({ lifetime: 'owned' })).tier).toBe('lifetime');
  });

  it('does not count a monthly purchase as an absence of lifetime', () => {
    expect(mergeGrant(LIFETIME, buildPlayAnswer({ monthly: 'owned' }))).toBe(LIFETIME);
  });

  it('does not lower the tier', () => {
    expect(mergeGrant(LIFETIME, buildAppleAnswer({ lifetime: 'revoked' }))).toBe(LIFETIME);
  });

  it('does not shorten a monthly plan', () => {
    const answer = buildAppleAnswer({ monthly: 'owned', monthlyExpiresAtMs: EXPIRES_AT_MS - 1 });

    expect(mergeGrant(MONTHLY, answer)).toBe(MONTHLY);
  });
});

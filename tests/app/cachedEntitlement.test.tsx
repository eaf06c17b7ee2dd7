import { act } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createBillingFake } from '../../dev/billing-fake';
import { queryButton, queryHeading } from '../support/actions';
import {
  getShownPlan,
  openSettingsWithPlan,
  queryUnlockMilestone,
  STORE_TIMEOUT_MS,
} from '../support/billingActions';
import { buildMonthlyEntitlement, LIFETIME_ENTITLEMENT } from '../support/createTestServices';
import { advanceTime, returnAfterDays } from '../support/device';
import { launchApp } from '../support/launchApp';

const GRACE_PERIOD_MS = 3 * millisecondsInDay;

describe('the cached entitlement', () => {
  it.each(['fail', 'timeOut', 'emptyOffline'] as const)(
    'stays Lifetime in store mode %s',
    async mode => {
      await openSettingsWithPlan(mode, LIFETIME_ENTITLEMENT);

      await advanceTime(STORE_TIMEOUT_MS);

      expect(getShownPlan()).toBe('Lifetime');
    },
  );

  it('ends when the store revokes it', async () => {
    const billing = await openSettingsWithPlan('succeed', LIFETIME_ENTITLEMENT);

    await act(async () => billing.setMode('revoked'));

    expect(getShownPlan()).toBe('Free');
  });

  it('ends an unverified monthly plan 3 days after it expires, without a relaunch', async () => {
    await openSettingsWithPlan('unreachable', buildMonthlyEntitlement(5000 - GRACE_PERIOD_MS));

    await advanceTime(4999);
    expect(getShownPlan()).toBe('Monthly');
    await advanceTime(2);
    expect(getShownPlan()).toBe('Free');
  });

  it('gives no grace period to a monthly plan whose expiry the store confirms', async () => {
    await openSettingsWithPlan('expiredMonthly', buildMonthlyEntitlement(-millisecondsInDay));

    expect(getShownPlan()).toBe('Free');
  });

  it.each([
    ['expiredMonthly', /Unlock every lesson/],
    ['unreachable', /Go online and restore it/],
  ] as const)('describes a lapsed plan in store mode %s as %s', async (mode, expectedHint) => {
    await openSettingsWithPlan(mode, buildMonthlyEntitlement(-5 * millisecondsInDay));

    expect(queryButton(/^Free/)).toHaveTextContent(expectedHint);
  });

  it('keeps a monthly plan that renewed', async () => {
    await openSettingsWithPlan('succeed', buildMonthlyEntitlement(millisecondsInDay));

    await returnAfterDays(10);

    expect(getShownPlan()).toBe('Monthly');
  });

  it('does not celebrate a routine renewal as an unlock', async () => {
    await openSettingsWithPlan('succeed', buildMonthlyEntitlement(millisecondsInDay));

    await returnAfterDays(10);

    expect(queryUnlockMilestone()).toBeNull();
  });

  it('shows Home without waiting for a slow store', async () => {
    await launchApp({ services: { billing: createBillingFake({ mode: 'timeOut' }) } });

    expect(queryHeading('Exam readiness')).toBeOnTheScreen();
  });
});

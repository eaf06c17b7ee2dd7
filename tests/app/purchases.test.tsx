import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import {
  type BillingFakeMode,
  createBillingFake,
  PENDING_APPROVAL_DELAY_MS,
} from '../../dev/billing-fake';
import { type Entitlement } from '../../domain/types/entitlement';
import {
  doubleTapControl,
  openLesson,
  pressButton,
  pressTab,
  queryButton,
  queryHeading,
} from '../support/actions';
import {
  getShownPlan,
  openSettingsWithPlan,
  queryUnlockMilestone,
  STORE_TIMEOUT_MS,
} from '../support/billingActions';
import { buildMonthlyEntitlement, LIFETIME_ENTITLEMENT } from '../support/createTestServices';
import { advanceTime } from '../support/device';
import { launchApp } from '../support/launchApp';

const LOCKED_LESSON_TITLE = 'Lesson core-alpha 2';

async function openPaywallFromLesson(mode: BillingFakeMode, entitlement?: Entitlement) {
  const billing = createBillingFake({ mode, entitlement });
  await launchApp({ services: { billing } });
  await openLesson(LOCKED_LESSON_TITLE);
  return billing;
}

const queryLockedLesson = () => queryButton(/^Lesson core-alpha 2.*Locked/);

describe('the offers', () => {
  it('shows the store prices', async () => {
    await openPaywallFromLesson('succeed');

    expect(screen.getByRole('radio', { name: /^Monthly.*\$7\.99 \/ month/ })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Lifetime.*\$24\.99/ })).toBeOnTheScreen();
  });

  it('shows the renewal terms', async () => {
    await openPaywallFromLesson('succeed');

    expect(screen.getByText(/renews automatically/)).toBeOnTheScreen();
  });

  it('shows the question and lesson counts of the pack', async () => {
    await openPaywallFromLesson('succeed');

    expect(screen.getByText(/^All 120 questions/)).toBeOnTheScreen();
    expect(screen.getByText(/^All 16 .*lessons/)).toBeOnTheScreen();
  });

  it('shows a spinner, then the timeout message after 15 seconds', async () => {
    await openPaywallFromLesson('timeOut');

    await advanceTime(STORE_TIMEOUT_MS - 1);
    expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen();
    await advanceTime(1);

    expect(screen.getByText(/^The store took too long/)).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('loads on Retry after the store was unreachable', async () => {
    const billing = await openPaywallFromLesson('unreachable');
    expect(screen.getByText(/^The store could not be reached/)).toBeOnTheScreen();

    billing.setMode('succeed');
    await pressButton('Retry');

    expect(queryButton('Subscribe')).toBeEnabled();
  });

  it.each(['Terms of Use', 'Privacy Policy'])('opens the %s offline', async title => {
    await openPaywallFromLesson('unreachable');

    await pressButton(title);

    expect(queryHeading(title)).toBeOnTheScreen();
  });

  it('hides both offers from a lifetime owner', async () => {
    await openSettingsWithPlan('succeed', LIFETIME_ENTITLEMENT);

    await pressButton(/^Lifetime/);

    expect(queryHeading('Lifetime is yours')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('a purchase', () => {
  it('opens the locked lesson that led to the Paywall', async () => {
    await openPaywallFromLesson('succeed');

    await pressButton('Subscribe');

    expect(queryHeading(LOCKED_LESSON_TITLE)).toBeOnTheScreen();
  });

  it('celebrates the unlock', async () => {
    await openPaywallFromLesson('succeed');

    await pressButton('Subscribe');

    expect(queryUnlockMilestone()).toBeOnTheScreen();
  });

  it('returns to the screen that led to the Paywall, now unlocked', async () => {
    await launchApp();
    await pressTab('Practice');
    await pressTab('Type I');
    await pressButton('Unlock these questions');

    await pressButton('Subscribe');

    expect(screen.getByRole('tab', { name: 'Type I' })).toBeSelected();
    expect(queryButton('Start 20 questions')).toBeEnabled();
  });

  it.each([
    ['cancel', /^Purchase cancelled/],
    ['fail', /^The purchase did not go through/],
    ['pendingThenApproved', /^Payment pending/],
  ] as const)(
    'shows a message and unlocks nothing in store mode %s',
    async (mode, expectedMessage) => {
      await openPaywallFromLesson(mode);

      await pressButton('Subscribe');

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      await pressButton('Close');
      expect(queryLockedLesson()).toBeOnTheScreen();
    },
  );

  it('allows a new try while a payment is pending', async () => {
    const billing = await openPaywallFromLesson('pendingThenApproved');
    await pressButton('Subscribe');

    billing.setMode('succeed');
    await pressButton('Subscribe');

    expect(queryHeading(LOCKED_LESSON_TITLE)).toBeOnTheScreen();
  });

  it('unlocks when a pending payment is approved', async () => {
    await openPaywallFromLesson('pendingThenApproved');
    await pressButton('Subscribe');

    await advanceTime(PENDING_APPROVAL_DELAY_MS);

    expect(queryHeading(LOCKED_LESSON_TITLE)).toBeOnTheScreen();
  });

  it('starts once for a double tap, and keeps waiting for the store', async () => {
    const billing = await openPaywallFromLesson('successAfterTimeout');
    const purchase = jest.spyOn(billing, 'purchase');

    await doubleTapControl('button', 'Subscribe');

    expect(queryButton('Subscribe')).toBeBusy();
    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('shows a neutral message when the sheet has been open for 15 seconds', async () => {
    await openPaywallFromLesson('successAfterTimeout');
    await pressButton('Subscribe');

    await advanceTime(STORE_TIMEOUT_MS);

    expect(screen.getByText(/If you complete the payment, the app will unlock/)).toBeOnTheScreen();
    expect(queryButton('Subscribe')).not.toBeBusy();
  });

  it('unlocks without navigating when it completes at 40 seconds with the Paywall closed', async () => {
    await openPaywallFromLesson('successAfterTimeout');
    await pressButton('Subscribe');
    await pressButton('Close');

    await advanceTime(40_000);

    expect(queryHeading('Learn')).toBeOnTheScreen();
    expect(queryLockedLesson()).toBeNull();
  });

  it('tells a subscriber who buys Lifetime to cancel Monthly', async () => {
    await openSettingsWithPlan('succeed', buildMonthlyEntitlement(millisecondsInDay));
    await pressButton(/^Monthly/);

    await pressButton('Buy Lifetime');

    expect(screen.getByText(/^Lifetime does not cancel your monthly plan/)).toBeOnTheScreen();
    expect(queryButton('Manage subscription')).toBeOnTheScreen();
  });

  it('returns after a new subscription when the plan lapsed with the Paywall open', async () => {
    const billing = await openSettingsWithPlan(
      'succeed',
      buildMonthlyEntitlement(millisecondsInDay),
    );
    await pressButton(/^Monthly/);
    await act(async () => billing.setMode('revoked'));

    await pressButton('Subscribe');

    expect(queryHeading('Settings')).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  it('opens the locked lesson when the store account owns a plan', async () => {
    const billing = await openPaywallFromLesson('unreachable', LIFETIME_ENTITLEMENT);

    billing.setMode('succeed');
    await pressButton('Restore');

    expect(queryHeading(LOCKED_LESSON_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['succeed', /^Check that you are signed in/],
    ['unreachable', /^The store could not be reached/],
  ] as const)(
    'finds no purchases, and says why, in store mode %s',
    async (mode, expectedReason) => {
      const billing = await openPaywallFromLesson('succeed');
      billing.setMode(mode);

      await pressButton('Restore');

      expect(screen.getByText('No purchases found')).toBeOnTheScreen();
      expect(screen.getByText(expectedReason)).toBeOnTheScreen();
    },
  );

  it('renews a lapsed plan from Settings', async () => {
    const entitlement = buildMonthlyEntitlement(-5 * millisecondsInDay);
    const billing = await openSettingsWithPlan('unreachable', entitlement);

    billing.setMode('succeed');
    await pressButton('Restore purchases');

    expect(screen.getByText('Purchase restored')).toBeOnTheScreen();
    expect(getShownPlan()).toBe('Monthly');
  });
});

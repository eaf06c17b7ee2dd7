import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import {
  pressButton,
  pressButtons,
  queryButton,
  queryHeading,
  queryPaywall,
} from '../support/actions';
import { openSettingsWithPlan } from '../support/billingActions';
import { buildMonthlyEntitlement, LIFETIME_ENTITLEMENT } from '../support/createTestServices';

const ENTITLEMENTS = {
  Monthly: buildMonthlyEntitlement(millisecondsInDay),
  Lifetime: LIFETIME_ENTITLEMENT,
};
const CANCEL_MONTHLY_NOTE = /^Lifetime does not cancel/;

async function openPlan(planName: keyof typeof ENTITLEMENTS) {
  await openSettingsWithPlan('succeed', ENTITLEMENTS[planName]);
  await pressButton(new RegExp(`^${planName}`));
}

describe.each(['Monthly', 'Lifetime'] as const)('the %s plan screen', planName => {
  beforeEach(() => openPlan(planName));

  it('is titled "Your plan"', () => {
    expect(queryHeading('Your plan')).toBeOnTheScreen();
    expect(queryPaywall()).toBeNull();
  });

  it('omits the benefits and the free-tier note', () => {
    expect(screen.queryAllByText(/^(The whole course|Without paying)/)).toEqual([]);
  });
});

it('links a subscriber to the subscription settings', async () => {
  await openPlan('Monthly');

  expect(queryHeading('Your monthly plan is active')).toBeOnTheScreen();
  expect(queryButton('Manage subscription')).toBeOnTheScreen();
});

it('mentions no subscription to a Lifetime owner who has none', async () => {
  await openPlan('Lifetime');

  expect(screen.queryByText(CANCEL_MONTHLY_NOTE)).toBeNull();
  expect(queryButton('Manage subscription')).toBeNull();
});

it('repeats the cancellation note while the store lists both plans', async () => {
  await openPlan('Monthly');
  await pressButtons('Buy Lifetime', 'Done');

  await pressButton(/^Lifetime/);

  expect(screen.getByText(CANCEL_MONTHLY_NOTE)).toBeOnTheScreen();
});

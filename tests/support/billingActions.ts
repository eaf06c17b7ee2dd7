import { screen } from '@testing-library/react-native';

import { pressButton } from './actions';
import { launchApp } from './launchApp';
import { type BillingFakeMode, createBillingFake } from '../../dev/billing-fake';
import type { Entitlement } from '../../domain/types/entitlement';

/** Not imported from the source, so that a change to the timeout fails the tests. */
export const STORE_TIMEOUT_MS = 15_000;

export async function openSettingsWithPlan(mode: BillingFakeMode, entitlement: Entitlement) {
  const billing = createBillingFake({ mode, entitlement });
  await launchApp({ entitlement, services: { billing } });
  await pressButton('Settings');
  return billing;
}

export const getShownPlan = () => screen.getByText(/^(Free|Monthly|Lifetime)$/).props.children;
export const queryUnlockMilestone = () => screen.queryByText('Everything is unlocked');

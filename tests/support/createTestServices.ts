import { NOW } from './domainBuilders';
import { createBillingFake } from '../../dev/billing-fake';
import { createNodeServices } from '../../dev/createNodeServices';
import { storeScenario } from '../../dev/storeScenario';
import { type Entitlement, FREE_ENTITLEMENT } from '../../domain/types/entitlement';
import type { ProgressEvent } from '../../domain/types/events';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/types/settings';
import type { Services } from '../../services/Services';

/** A Wednesday at noon, local time. */
export const TEST_START_TIME = new Date(NOW);

export const LIFETIME_ENTITLEMENT: Entitlement = { ...FREE_ENTITLEMENT, tier: 'lifetime' };

/** A monthly plan that expires `expiresInMs` after TEST_START_TIME, or before it when negative. */
export function buildMonthlyEntitlement(expiresInMs: number): Entitlement {
  const expiresAt = new Date(TEST_START_TIME.getTime() + expiresInMs).toISOString();
  return { ...FREE_ENTITLEMENT, tier: 'monthly', expiresAt };
}

export type TestSetup = {
  /** Null for a fresh install. */
  settings?: Partial<Settings> | null;
  entitlement?: Entitlement;
  events?: ProgressEvent[];
  services?: Partial<Services>;
};

/** Returns services whose storage holds an onboarded, free, Universal learner unless told otherwise. */
export async function createTestServices({
  settings = {},
  entitlement = FREE_ENTITLEMENT,
  events = [],
  services,
}: TestSetup = {}) {
  const testServices = createNodeServices({
    billing: createBillingFake({ entitlement }),
    ...services,
  });
  await storeScenario(testServices, {
    settings: settings && { ...DEFAULT_SETTINGS, disclaimerSeen: true, ...settings },
    entitlement,
    events,
  });
  return testServices;
}

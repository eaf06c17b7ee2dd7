import type { Tier } from './entitlement';

export type Plan = Exclude<Tier, 'free'>;

/** `revoked` includes a suspended subscription. `unknown` is no evidence either way. */
export type PlanStatus = 'owned' | 'pending' | 'revoked' | 'notListed' | 'unknown';

/** What a store reported about both plans, before any access rule is applied. */
export type StoreAnswer = {
  store: 'appStore' | 'playStore';
  /** Offline, a store answers from a cache that can be stale or empty. */
  online: boolean;
  checkedAtMs: number;
  lifetime: PlanStatus;
  monthly: PlanStatus;
  /** The end of the paid period of an owned monthly plan. Play reports none. */
  monthlyExpiresAtMs: number | null;
};

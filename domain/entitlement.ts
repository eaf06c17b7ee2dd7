import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement } from './types/entitlement';

const GRACE_PERIOD_MS = 3 * millisecondsInDay;

/** Returns the epoch time in ms at which paid access ends unless the store verifies it again. */
export function getPaidUntil({ tier, expiresAt }: Entitlement): number {
  if (tier === 'lifetime') return Infinity;
  if (tier === 'monthly' && expiresAt !== null) return Date.parse(expiresAt) + GRACE_PERIOD_MS;
  return -Infinity;
}

export function isPaidAt(entitlement: Entitlement, nowMs: number): boolean {
  return nowMs < getPaidUntil(entitlement);
}

import { millisecondsInDay } from 'date-fns/constants';

import { getPaidUntil } from './entitlement';
import type { Entitlement, Tier } from './types/entitlement';
import type { StoreAnswer } from './types/storeAnswer';

/** Play reports no expiry. A lease of the longest month covers whatever period is paid for. */
const PLAY_LEASE_MS = 31 * millisecondsInDay;

/** Absence is Play's only sign of a refund, and a single empty list can be a cache fault. */
const REFUND_MIN_ANSWER_COUNT = 3;
const REFUND_MIN_DURATION_MS = 7 * millisecondsInDay;

function formatDateTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function createEntitlement(tier: Tier, answer: StoreAnswer): Entitlement {
  const expiresAtMs = answer.monthlyExpiresAtMs ?? answer.checkedAtMs + PLAY_LEASE_MS;
  return {
    tier,
    expiresAt: tier === 'monthly' ? formatDateTime(expiresAtMs) : null,
    lastVerifiedAt: formatDateTime(answer.checkedAtMs),
  };
}

/** Returns `cached` with one more absence recorded, or null once the absences imply a refund. */
function recordLifetimeAbsence(cached: Entitlement, checkedAtMs: number): Entitlement | null {
  const answerCount = (cached.lifetimeAbsence?.answerCount ?? 0) + 1;
  const firstAnswerAt = cached.lifetimeAbsence?.firstAnswerAt ?? formatDateTime(checkedAtMs);
  const isRefunded =
    answerCount >= REFUND_MIN_ANSWER_COUNT &&
    checkedAtMs - Date.parse(firstAnswerAt) >= REFUND_MIN_DURATION_MS;
  return isRefunded ? null : { ...cached, lifetimeAbsence: { answerCount, firstAnswerAt } };
}

/** Returns the lifetime entitlement that holds after `answer`, or null when none does. */
function mergeLifetime(cached: Entitlement, answer: StoreAnswer): Entitlement | null {
  if (answer.lifetime === 'owned') return createEntitlement('lifetime', answer);
  if (cached.tier !== 'lifetime' || answer.lifetime === 'revoked') return null;
  if (answer.lifetime === 'notListed' && answer.online && answer.store === 'playStore') {
    return recordLifetimeAbsence(cached, answer.checkedAtMs);
  }
  return cached;
}

/** Returns the monthly entitlement that holds after `answer`, or null when none does. */
function mergeMonthly(cached: Entitlement, answer: StoreAnswer): Entitlement | null {
  if (answer.monthly === 'owned') {
    // Play's offline cache would otherwise extend the lease indefinitely.
    const isOfflineLease = answer.monthlyExpiresAtMs === null && !answer.online;
    if (isOfflineLease && cached.tier === 'monthly') return cached;
    return createEntitlement('monthly', answer);
  }
  if (cached.tier !== 'monthly' || answer.monthly === 'revoked') return null;
  if (answer.monthly === 'notListed' && answer.online) {
    const isExpired =
      cached.expiresAt === null || Date.parse(cached.expiresAt) <= answer.checkedAtMs;
    if (isExpired || answer.store === 'playStore') return null;
  }
  return cached;
}

/** Merges the answer to an ownership check. Returns `cached` itself when nothing changes. */
export function mergeStoreAnswer(cached: Entitlement, answer: StoreAnswer): Entitlement {
  const paidEntitlement = mergeLifetime(cached, answer) ?? mergeMonthly(cached, answer);
  if (paidEntitlement) return paidEntitlement;
  return cached.tier === 'free' ? cached : createEntitlement('free', answer);
}

/** Returns `answer` with every plan that is not owned marked `unknown`, so that it ends no plan. */
export function keepOwnedPlans(answer: StoreAnswer): StoreAnswer {
  return {
    ...answer,
    lifetime: answer.lifetime === 'owned' ? 'owned' : 'unknown',
    monthly: answer.monthly === 'owned' ? 'owned' : 'unknown',
  };
}

/** Merges the answer to a purchase or a restore. It never lowers the tier or shortens access. */
export function mergeGrant(cached: Entitlement, answer: StoreAnswer): Entitlement {
  const merged = mergeStoreAnswer(cached, keepOwnedPlans(answer));
  return getPaidUntil(merged) < getPaidUntil(cached) ? cached : merged;
}

import type { BillingFailure, BillingFailureReason } from './BillingService';
import type { NativeErrorCode } from '../../modules/store-billing/StoreBillingModule';

type StoreErrorCode = NativeErrorCode | 'ERR_STORE_TIMEOUT';

/** Returns an error with the same shape as a rejection from the native module. */
export function createStoreError(code: StoreErrorCode, message: string): Error {
  return Object.assign(new Error(message), { code });
}

export function hasErrorCode(error: unknown, code: StoreErrorCode): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

function getFailureReason(error: unknown): BillingFailureReason {
  if (hasErrorCode(error, 'ERR_STORE_TIMEOUT')) return 'timeout';
  if (hasErrorCode(error, 'ERR_STORE_UNREACHABLE')) return 'unreachable';
  if (hasErrorCode(error, 'ERR_STORE_UNAVAILABLE')) return 'unavailable';
  return 'refused';
}

export function createFailure(cause: unknown): BillingFailure {
  return { status: 'failed', reason: getFailureReason(cause), cause };
}

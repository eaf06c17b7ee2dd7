import { STORE_TIMEOUT_MS } from './BillingService';
import { createStoreError } from './storeErrors';

/** Settles as `request` does, and calls `onOverdue` if that takes `timeoutMs` or longer. */
export function notifyWhenOverdue<Result>(
  request: Promise<Result>,
  timeoutMs: number,
  onOverdue?: () => void,
): Promise<Result> {
  const timer = setTimeout(() => onOverdue?.(), timeoutMs);
  return request.finally(() => clearTimeout(timer));
}

/** Rejects after STORE_TIMEOUT_MS and discards a later result, so `request` must not prompt. */
export function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    notifyWhenOverdue(request, STORE_TIMEOUT_MS, () =>
      reject(createStoreError('ERR_STORE_TIMEOUT', `No store response in ${STORE_TIMEOUT_MS} ms`)),
    ).then(resolve, reject);
  });
}

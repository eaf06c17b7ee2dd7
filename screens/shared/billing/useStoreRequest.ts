import { useRef, useState } from 'react';

import type {
  ProductId,
  PurchaseResult,
  RestoreResult,
} from '../../../services/billing/BillingService';
import { useAppDispatch } from '../../../store/hooks';
import { purchaseProduct, restorePurchases } from '../../../store/thunks/billing';

export type StoreRequest =
  | { kind: 'purchase'; result: PurchaseResult }
  | { kind: 'restore'; result: RestoreResult }
  /** `overdue`: the store's sheet has been open for 15 seconds and may still answer. */
  | { kind: 'purchase' | 'restore'; result: { status: 'waiting' | 'overdue' } };

type StoreRequestControls = {
  /** The latest purchase or restore of this screen. */
  request: StoreRequest | null;
  waitingKind: StoreRequest['kind'] | null;
  requestPurchase(productId: ProductId): Promise<void>;
  requestRestore(): Promise<void>;
};

export function useStoreRequest(): StoreRequestControls {
  const dispatch = useAppDispatch();
  const [request, setRequest] = useState<StoreRequest | null>(null);
  // The second tap of a double tap can arrive before the button renders as busy.
  const isWaitingRef = useRef(false);

  function updateRequest(nextRequest: StoreRequest): void {
    isWaitingRef.current = nextRequest.result.status === 'waiting';
    setRequest(nextRequest);
  }

  async function requestPurchase(productId: ProductId): Promise<void> {
    if (isWaitingRef.current) return;
    const kind = 'purchase';
    updateRequest({ kind, result: { status: 'waiting' } });
    const result = await dispatch(
      purchaseProduct(productId, () => updateRequest({ kind, result: { status: 'overdue' } })),
    );
    updateRequest({ kind, result });
  }

  async function requestRestore(): Promise<void> {
    if (isWaitingRef.current) return;
    const kind = 'restore';
    updateRequest({ kind, result: { status: 'waiting' } });
    const result = await dispatch(
      restorePurchases(() => updateRequest({ kind, result: { status: 'overdue' } })),
    );
    updateRequest({ kind, result });
  }

  const waitingKind = request?.result.status === 'waiting' ? request.kind : null;
  return { request, waitingKind, requestPurchase, requestRestore };
}

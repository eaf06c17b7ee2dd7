import { useState } from 'react';

import type {
  ProductId,
  PurchaseResult,
  RestoreResult,
} from '../../services/billing/BillingService';
import { useAppDispatch } from '../../store/hooks';
import { purchaseProduct, restorePurchases } from '../../store/thunks/billing';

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

  async function requestPurchase(productId: ProductId): Promise<void> {
    const kind = 'purchase';
    setRequest({ kind, result: { status: 'waiting' } });
    const result = await dispatch(
      purchaseProduct(productId, () => setRequest({ kind, result: { status: 'overdue' } })),
    );
    setRequest({ kind, result });
  }

  async function requestRestore(): Promise<void> {
    const kind = 'restore';
    setRequest({ kind, result: { status: 'waiting' } });
    const result = await dispatch(
      restorePurchases(() => setRequest({ kind, result: { status: 'overdue' } })),
    );
    setRequest({ kind, result });
  }

  const waitingKind = request?.result.status === 'waiting' ? request.kind : null;
  return { request, waitingKind, requestPurchase, requestRestore };
}

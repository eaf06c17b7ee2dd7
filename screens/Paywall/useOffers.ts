import { useEffect, useState } from 'react';

import type { OffersResult } from '../../services/billing/BillingService';
import { useAppDispatch } from '../../store/hooks';
import { fetchOffers } from '../../store/thunks/billing';

type Offers = {
  /** Null while `getOffers` is pending. */
  result: OffersResult | null;
  reloadOffers: () => void;
};

export function useOffers(): Offers {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<OffersResult | null>(null);
  const isLoading = result === null;

  useEffect(() => {
    if (isLoading) void dispatch(fetchOffers()).then(setResult);
  }, [dispatch, isLoading]);

  return { result, reloadOffers: () => setResult(null) };
}

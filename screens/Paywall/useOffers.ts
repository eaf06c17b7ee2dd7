import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { OffersResult } from '../../services/billing/BillingService';

type Offers = {
  /** Null while `getOffers` is pending. */
  result: OffersResult | null;
  reloadOffers: () => void;
};

export function useOffers(): Offers {
  const { billing } = useServices();
  const [result, setResult] = useState<OffersResult | null>(null);
  const isLoading = result === null;

  useEffect(() => {
    if (isLoading) void billing.getOffers().then(setResult);
  }, [billing, isLoading]);

  return { result, reloadOffers: () => setResult(null) };
}

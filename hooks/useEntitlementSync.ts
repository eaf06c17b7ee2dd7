import { useEffect } from 'react';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';
import { useAppDispatch } from '../store/hooks';
import { verifyEntitlement } from '../store/thunks/billing';

/** Checks ownership after the first screen, on each return to the app and on each store signal. */
export function useEntitlementSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();

  useEffect(() => {
    void dispatch(verifyEntitlement());
    return billing.addEntitlementListener(() => void dispatch(verifyEntitlement()));
  }, [billing, dispatch]);

  useAppStateChange(isActive => {
    if (isActive) void dispatch(verifyEntitlement());
  });
}

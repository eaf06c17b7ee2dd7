import { useEffect } from 'react';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';
import { useAppDispatch } from '../store/hooks';
import { verifyEntitlement } from '../store/thunks/billing';

/** Verifies the entitlement on mount, on each foreground transition and on each billing event. */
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

import { requireOptionalNativeModule } from 'expo';

import type { BillingService } from './BillingService';
import { createStoreBilling } from './createStoreBilling';
import type { StoreBillingModule } from '../../modules/store-billing/StoreBillingModule';

export const deviceBilling: BillingService = createStoreBilling(
  requireOptionalNativeModule<StoreBillingModule>('StoreBilling'),
  () => Date.now(),
);

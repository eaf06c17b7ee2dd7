import { useEffect, useState } from 'react';

import type { ContentPack } from '../content/ContentPack';
import { NewerSchemaError } from '../database/readStoredData';
import type { Services } from '../services/Services';
import { type AppStore, openStore } from '../store/openStore';

/** The load time after which the status becomes `slow` and the splash screen is replaced. */
const SLOW_LOAD_MS = 2000;

type Startup =
  | { status: 'loading' | 'slow' | 'readFailed' | 'newerVersion' }
  | { status: 'ready'; store: AppStore };

/** Opens the store. Returns the start-up state and a retry function. */
export function useStartup(services: Services, contentPack: ContentPack): [Startup, () => void] {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading' || startup.status === 'slow';

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setStartup({ status: 'slow' }), SLOW_LOAD_MS);
    openStore(services, contentPack)
      .then(store => setStartup({ status: 'ready', store }))
      .catch((error: unknown) => {
        services.logError('Opening the store failed', error);
        setStartup({ status: error instanceof NewerSchemaError ? 'newerVersion' : 'readFailed' });
      })
      .finally(() => clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [contentPack, isLoading, services]);

  return [startup, () => setStartup({ status: 'slow' })];
}

import { useState } from 'react';

import { useServices } from '../../hooks/useServices';

type Status = 'idle' | 'running' | 'failed';

/** Tracks a backup, restore or reset, each of which changes nothing when it fails. */
export function useRecordsOperation(
  name: string,
): [Status, (operation: () => Promise<void>) => Promise<void>] {
  const { logError } = useServices();
  const [status, setStatus] = useState<Status>('idle');

  async function runOperation(operation: () => Promise<void>): Promise<void> {
    setStatus('running');
    try {
      await operation();
      setStatus('idle');
    } catch (error) {
      logError(`Operation ${name} failed`, error);
      setStatus('failed');
    }
  }

  return [status, runOperation];
}

import { endOfDay } from 'date-fns/endOfDay';
import { useEffect } from 'react';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';
import { getPaidUntil } from '../domain/entitlement';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { clockRead } from '../store/slices/deviceSlice';

/** Bounds how long a change of the device clock or time zone can go unnoticed. */
const MAX_READ_INTERVAL_MS = 60_000;

/** Keeps the store's clock current across midnight and the end of a plan's grace period. */
export function useClockSync(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const paidUntilMs = useAppSelector(state => getPaidUntil(state.entitlement));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function readClock(): void {
      const timeMs = clock.getTimeMs();
      dispatch(clockRead(timeMs));
      const delaysMs = [endOfDay(timeMs).getTime() + 1 - timeMs, paidUntilMs - timeMs];
      timer = setTimeout(
        readClock,
        Math.min(MAX_READ_INTERVAL_MS, ...delaysMs.filter(ms => ms > 0)),
      );
    }
    readClock();
    return () => clearTimeout(timer);
  }, [clock, dispatch, paidUntilMs]);

  useAppStateChange(isActive => {
    if (isActive) dispatch(clockRead(clock.getTimeMs()));
  });
}

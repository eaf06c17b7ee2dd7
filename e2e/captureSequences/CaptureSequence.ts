import type { AppDriver } from '../support/AppDriver';

/** Visits screens and states, calling `capture` at each. Screenshots and axe share these. */
export type CaptureSequence = (
  app: AppDriver,
  capture: (stateName: string) => Promise<void>,
) => Promise<void>;

import type { AppDriver } from '../support/AppDriver';

/** Visits screens and states, calling `capture` at each. Screenshots and axe share the tours. */
export type Tour = (app: AppDriver, capture: (stateName: string) => Promise<void>) => Promise<void>;

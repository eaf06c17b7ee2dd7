import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Development notices from libraries: a prop that RNEUI passes, and the Reduce Motion setting. */
const LIBRARY_WARNING = /props\.pointerEvents is deprecated|\[Reanimated\] Reduced motion setting/;

/** A Wednesday at noon in the configured time zone. The page's clock runs on from it. */
export const START_TIME = new Date('2027-03-10T18:00:00Z');

/** Replaces `Math.random` with a Park-Miller generator. It runs in the page, so it uses no import. */
function seedMathRandom() {
  const modulus = 2 ** 31 - 1;
  let state = 608;
  Math.random = () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/**
 * Gives each test an `app` driver on a fixed start time and random seed, and fails the test on any
 * console warning or error.
 */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, provideFixture) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.message));
    page.on('console', message => {
      const isWarningOrError = message.type() === 'warning' || message.type() === 'error';
      if (isWarningOrError && !LIBRARY_WARNING.test(message.text())) messages.push(message.text());
    });
    // Without the dev server's sockets, saving a file cannot reload the page during a test.
    await page.routeWebSocket(/.*/, () => {});
    await page.clock.install({ time: START_TIME });
    await page.addInitScript(seedMathRandom);

    const app = new AppDriver(page, locale?.startsWith('es') ? 'es' : 'en');
    await provideFixture(app);

    expect(messages.filter(message => !app.expectedLogPattern?.test(message))).toEqual([]);
  },
});

export { expect };

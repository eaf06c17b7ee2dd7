import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Development notices from libraries: a prop that RNEUI passes, and the Reduce Motion setting. */
const LIBRARY_WARNING = /props\.pointerEvents is deprecated|\[Reanimated\] Reduced motion setting/;

/** Gives each test an `app` driver, and fails it on any console warning or error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, locale }, provideFixture) => {
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.message));
    page.on('console', message => {
      const isProblem = message.type() === 'warning' || message.type() === 'error';
      if (isProblem && !LIBRARY_WARNING.test(message.text())) messages.push(message.text());
    });
    // Without the dev server's sockets, saving a file cannot reload the page during a test.
    await page.routeWebSocket(/.*/, () => {});

    const app = new AppDriver(page, locale?.startsWith('es') ? 'es' : 'en');
    await provideFixture(app);

    expect(messages.filter(message => !app.expectedLog?.test(message))).toEqual([]);
  },
});

export { expect };

import { test } from './test';

const COLD_BUNDLE_TIMEOUT_MS = 900_000;

// Metro builds the bundle at its first request, which must not count toward a flow's timeout.
test('the dev server builds the bundle', async ({ app }) => {
  test.setTimeout(COLD_BUNDLE_TIMEOUT_MS);

  await app.openScenario('fresh-install');
});

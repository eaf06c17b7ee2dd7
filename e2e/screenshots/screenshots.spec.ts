import { CAPTURE_SEQUENCES } from '../captureSequences';
import { test } from '../support/test';

const SETTLE_DURATION_MS = 350;

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2 };
const PHONE_INSETS = { top: 47, bottom: 34 };

const DEVICES = {
  'phone-light': { options: PHONE, insets: PHONE_INSETS },
  'phone-dark': { options: { ...PHONE, colorScheme: 'dark' }, insets: PHONE_INSETS },
  'small-spanish': {
    options: { viewport: { width: 320, height: 568 }, locale: 'es-US' },
    insets: { top: 20 },
  },
  landscape: {
    options: { viewport: { width: 844, height: 390 } },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  foldable: { options: { viewport: { width: 673, height: 841 } }, insets: { top: 28, bottom: 20 } },
  tablet: { options: { viewport: { width: 1180, height: 820 } }, insets: { top: 24, bottom: 20 } },
} as const;

for (const [deviceName, { options, insets }] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use({ ...options, contextOptions: { reducedMotion: 'reduce' } });

    for (const [sequenceName, runSequence] of Object.entries(CAPTURE_SEQUENCES)) {
      test(`captures ${sequenceName}`, async ({ app, page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

        await runSequence(app, async stateName => {
          await page.waitForTimeout(SETTLE_DURATION_MS);
          await page.screenshot({
            path: `screenshots/${deviceName}/${sequenceName}-${stateName}.png`,
          });
        });
      });
    }
  });
}

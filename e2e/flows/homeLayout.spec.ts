import { expect, test } from '../support/test';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

for (const locale of ['en-US', 'es-US']) {
  test.describe(locale, () => {
    test.use({ locale });

    for (const target of ['t2', 'universal'] as const) {
      test(`first-run Home fits every tile above the tab bar for ${target}`, async ({ app }) => {
        const session = await app.page.context().newCDPSession(app.page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
        await app.openScenario('fresh-install');

        await app.pressRow(app.t(`common.exam.${target}`), 'radio');
        await app.pressButton(app.t('settings.onboarding.start'));

        await expect(app.getText(app.t('legal.shortDisclaimer'))).toBeVisible();
        const lastTile = app.getControl('button', app.t('common.area.review'));
        await expect(lastTile).toBeInViewport({ ratio: 1 });
      });
    }
  });
}

import type { CaptureSequence } from './CaptureSequence';
import { STORE_TIMEOUT_MS } from '../../services/billing/BillingService';
import type { AppDriver } from '../support/AppDriver';

async function openPaywall(app: AppDriver, billingMode: string) {
  await app.openScenario('free-new', { billing: billingMode });
  await app.pressRow(app.t('common.unlockAll'));
}

export const settingsSequences: Record<string, CaptureSequence> = {
  settings: async (app, capture) => {
    const { t } = app;
    await app.openScenario('paid-midway');
    await app.openSettings();
    await app.getControl('switch', t('settings.reminder.title')).click();
    await capture('study');
    await app.scrollToText(t('settings.display'));
    await capture('data');
    await app.pickBackup(await app.exportBackup());
    await app.getControl('button', t('records.restore.confirm')).waitFor();
    await capture('restore');
    await app.pressButton(t('common.cancel'));
    await app.pickBackup('package.json');
    await app.getText(t('records.restore.refused')).waitFor();
    await capture('restore-refused');
    await app.pressRow(t('records.reset.title'));
    await app.page.getByRole('textbox').fill('reset');
    await capture('reset');
    await app.pressButton(t('common.cancel'));
    await app.pressRow(t('legal.sources.title'));
    await capture('sources');
    await app.pressBack();
    await app.pressRow(t('paywall.tier.lifetime'));
    await capture('lifetime-owned');

    await app.openScenario('expired-monthly', { notifications: 'denied', billing: 'unreachable' });
    await app.openSettings();
    await app.scrollToText(t('settings.reminder.title'));
    await capture('denied-and-lapsed');
  },

  paywall: async (app, capture) => {
    app.expectedLogPattern = /^Billing (getOffers|purchase) failed/;
    await openPaywall(app, 'succeed');
    await app.getControl('button', app.t('paywall.buy.monthly')).waitFor();
    await capture('offers');
    await app.pressButton(app.t('paywall.restore'));
    await app.page.getByRole('alert').waitFor();
    await capture('none-found');
    await app.pressButton(app.t('legal.terms.title'));
    await capture('terms');

    for (const billingMode of ['cancel', 'fail', 'pendingThenApproved']) {
      await openPaywall(app, billingMode);
      await app.pressButton(app.t('paywall.buy.monthly'));
      await app.page.getByRole('alert').waitFor();
      await capture(billingMode);
    }

    await openPaywall(app, 'timeOut');
    await capture('loading');
    await app.page.clock.fastForward(STORE_TIMEOUT_MS);
    await app.page.getByRole('alert').waitFor();
    await capture('timeout');
    await openPaywall(app, 'unreachable');
    await app.page.getByRole('alert').waitFor();
    await capture('unreachable');
  },

  storage: async (app, capture) => {
    const { page, t } = app;
    app.expectedLogPattern = /^(Quarantined|Writing key|Opening the store)/;

    async function reloadAndWaitForText(text: string) {
      await page.reload();
      await app.getText(text).waitFor();
    }

    await app.openScenario('free-new');
    await page.evaluate(() => localStorage.setItem('entitlement', '{"tier'));
    await reloadAndWaitForText(t('records.quarantined.title'));
    await capture('quarantined');

    await page.evaluate(() => {
      localStorage.setItem('activeGeneration', '{"schemaVersion":99}');
      Storage.prototype.setItem = () => {
        throw new Error('The storage quota is exceeded');
      };
    });
    await app.pressButton(t('common.dismiss'));
    await capture('write-failed');
    await reloadAndWaitForText(t('records.status.newerVersion.title'));
    await capture('newer-version');

    await page.addInitScript(() => {
      Storage.prototype.key = () => {
        throw new Error('The storage cannot be read');
      };
    });
    await reloadAndWaitForText(t('records.status.readFailed.title'));
    await capture('read-failed');
  },
};

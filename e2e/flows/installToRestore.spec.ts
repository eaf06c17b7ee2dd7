import { bundledLessons } from '../../content/bundledLessons';
import { expect, test } from '../support/test';

for (const locale of ['en-US', 'es-US']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the path from install to booking and a restored backup needs no network', async ({
      app,
      page,
    }) => {
      test.slow();
      const { t } = app;
      const bookingAdvice = app.getControl('heading', t('coach.booking.title'));
      const requestedUrls: string[] = [];
      await app.openScenario('fresh-install');
      await page.waitForLoadState('networkidle');
      page.on('request', request => requestedUrls.push(request.url()));

      await test.step('onboard, use up the free questions and buy', async () => {
        await app.pressRow(t('common.exam.t1'), 'radio');
        await app.pressButton(t('settings.onboarding.start'));
        await app.startPractice(15);
        await app.answerQuestions(15);
        await app.pressRow(t('paywall.tier.lifetime'), 'radio');
        await app.pressButton(t('paywall.buy.lifetime'));
        await app.pressButton(t('common.done'));
      });

      await test.step('take two lessons', async () => {
        await app.openTab('learn');
        for (const lesson of bundledLessons.slice(0, 2)) {
          await app.pressRow(lesson.title);
          await app.startQuiz(lesson.cards.length);
          await app.answerQuestions(lesson.quizQuestionIds.length);
          await app.pressButton(t('learn.finish.backToLearn'));
        }
      });

      await test.step('pass two mocks in each section', async () => {
        await app.openTab('home');
        await expect(bookingAdvice).toBeHidden();
        await app.openTile('mock');
        for (const examId of ['core', 't1', 'core', 't1'] as const) {
          await app.startMock(examId);
          await app.finishMock(25);
          await app.pressBack();
        }
        await app.pressBack();
        await expect(bookingAdvice).toBeVisible();
      });

      await test.step('back up, reset and restore', async () => {
        await app.openSettings();
        const backupPath = await app.exportBackup();
        await app.pressRow(t('records.reset.title'));
        await page.getByRole('textbox').fill(' reset ');
        await app.pressButton(t('records.reset.confirm'));
        await app.pressButton(t('settings.onboarding.start'));
        await expect(app.getControl('button', t('home.streak', { count: 0 }))).toBeVisible();

        await app.openSettings();
        await app.pickBackup(backupPath);
        await app.pressButton(t('records.restore.confirm'));
        await app.pressBack();
        await expect(bookingAdvice).toBeVisible();
      });

      expect(requestedUrls).toEqual([]);
    });
  });
}

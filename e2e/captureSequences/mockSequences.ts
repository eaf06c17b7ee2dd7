import type { CaptureSequence } from './CaptureSequence';

export const mockSequences: Record<string, CaptureSequence> = {
  mock: async (app, capture) => {
    const { t } = app;
    await app.openScenario('paid-midway');
    await app.openTile('mock');
    await capture('exams');
    await app.pressRow(t('mock.title.t2'));
    await capture('resume-or-start-over');
    await app.pressButton(t('common.resume'));
    await app.answerQuestion();
    await app.pressButton(t('mock.flag'));
    await capture('session');

    const gridButton = app.getControl('button', t('mock.grid.title'));
    if (await gridButton.isVisible()) {
      await app.clickControl(gridButton);
      await capture('grid');
    }
    await app.pressButton(t('mock.submit'));
    await capture('unanswered');
    await app.pressButton(t('mock.confirmation.keepGoing'));
    await app.finishMock(15, 2);
    await capture('section-result');
    await app.pressButton(t('mock.review.title'));
    await app.pressTab(new RegExp(t('mock.review.filter.missed', { total: '' })));
    await capture('review');
    await app.pressBack();
    await app.pressBack();
    await app.pressBack();

    await app.openTab('progress');
    await app.pressRow(t('mock.title.universal'));
    await capture('universal-result');
  },
};

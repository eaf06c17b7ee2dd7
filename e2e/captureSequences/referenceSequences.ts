import type { CaptureSequence } from './CaptureSequence';

const PAGE_NAMES = [
  'chart',
  'calculator',
  'keyNumbers',
  'ruleChanges',
  'refrigerants',
  'glossary',
  'examDay',
] as const;

export const referenceSequences: Record<string, CaptureSequence> = {
  reference: async (app, capture) => {
    await app.openScenario('paid-new');
    for (const pageName of PAGE_NAMES) {
      await app.openTab('reference');
      await app.pressRow(app.t(`reference.page.${pageName}.title`));
      if (pageName === 'chart') await app.page.getByRole('textbox').fill('70');
      await capture(pageName);
    }

    await app.startPractice();
    await app.pressButton(app.t('reference.tools'));
    await capture('tools-chart');
    await app.pressTab(app.t('reference.page.calculator.title'));
    await capture('tools-calculator');
  },

  search: async (app, capture) => {
    await app.openScenario('free-new');
    await app.openTab('reference');
    await capture('reference-locked');
    await app.pressButton(app.t('reference.search.title'));
    await capture('start');
    const searchField = app.getControl('searchbox', app.t('reference.search.field'));
    await searchField.fill('leak rate');
    await app.getControl('tab', app.t('reference.search.filter.all')).waitFor();
    await capture('results');
    await searchField.fill('zzzz');
    await app.getText(app.t('reference.search.emptyTitle')).waitFor();
    await capture('no-results');
  },
};

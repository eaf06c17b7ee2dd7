import { expect, test } from '../support/test';

test.describe('the chart', () => {
  test.beforeEach(async ({ app }) => {
    await app.openScenario('free-new');
    await app.openTab('reference');
    await app.pressRow('P-T chart');
  });

  test('looks up a pressure', async ({ app, page }) => {
    await app.getControl('textbox', 'Temperature (°F)').fill('70');

    await expect(page.getByTestId('lookup-result')).toContainText('121.4 psig');
  });

  test('looks up a vacuum for a low-pressure refrigerant', async ({ app, page }) => {
    await app.pressButton('Refrigerant: R-22');
    await app.clickControl(app.getControl('radio', 'R-123'));

    await app.getControl('textbox', 'Temperature (°F)').fill('40');

    await expect(page.getByTestId('lookup-result')).toContainText('18.1 in. Hg vacuum');
  });
});

test('the calculator opens over a mock question and leaves it in place', async ({ app, page }) => {
  await app.openScenario('paid-midway');
  await app.pressRow('Continue Type II mock');
  const { stem } = await app.getShownQuestion();

  await app.pressButton('Exam tools');
  await app.pressTab('Calculator');
  for (const key of ['3', '0', 'Divide', '1', '2', '0', 'Equals']) await app.pressButton(key);
  await expect(page.getByTestId('calculator-display')).toContainText('0.25');
  await app.pressButton('Close');

  await expect(app.getStem()).toHaveText(stem);
});

test('search forgives a typo and opens the lesson that it finds', async ({ app }) => {
  await app.openScenario('paid-new');
  await app.openTab('reference');
  await app.pressButton('Search');

  await app.getControl('searchbox', 'Word, number or refrigerant').fill('clorine ozone');
  await app.pressRow('Lesson How chlorine destroys ozone');

  await expect(app.getText(/^Card 1 of/)).toBeVisible();
});

import { bundledLessons } from '../../content/bundledLessons';
import { expect, test } from '../support/test';

const [firstLesson, lockedLesson] = bundledLessons;

test.describe('a lesson', () => {
  const secondCardLabel = `Card 2 of ${firstLesson.cards.length}`;

  test.beforeEach(async ({ app }) => {
    await app.openScenario('free-new');
    await app.pressRow(firstLesson.title);
    await app.getText(/^Card 1 of/).waitFor();
  });

  test('pages by swipe', async ({ app, page }) => {
    await page.mouse.move(340, 400);
    await page.mouse.down();
    await page.mouse.move(60, 400, { steps: 10 });
    await page.mouse.up();

    await expect(app.getText(secondCardLabel)).toBeVisible();
  });

  test('resumes at its last card after a reload', async ({ app, page }) => {
    await app.pressNext();
    await app.getText(secondCardLabel).waitFor();

    await page.reload();
    await app.pressRow('Continue lesson');

    await expect(app.getText(secondCardLabel)).toBeVisible();
  });
});

test('buying from a locked lesson lands on it unlocked', async ({ app }) => {
  await app.openScenario('free-new');
  await app.openTab('learn');
  await app.pressRow(lockedLesson.title);

  await app.pressButton('Subscribe');

  await expect(app.getControl('heading', lockedLesson.title).first()).toBeVisible();
  await expect(app.getText(`Card 1 of ${lockedLesson.cards.length}`)).toBeVisible();
});

test('a Universal mock that fails Core earns no card', async ({ app }) => {
  await app.openScenario('paid-new');
  await app.openTile('mock');
  await app.startMock('universal');

  await app.finishMock(100, 8);

  await expect(app.getText('17/25 · 68%')).toBeVisible();
  await expect(app.getText('25/25 · 100%')).toHaveCount(3);
  await expect(app.getText(/^This would earn no card/)).toBeVisible();
});

test('a mock keeps its question and answer through a rotation', async ({ app, page }) => {
  await app.openScenario('paid-midway');
  await app.pressRow('Continue Type II mock');
  const { question, chosenIndex } = await app.answerQuestion();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(app.getControl('button', 'Question 10, answered')).toBeVisible();
  await expect(app.getControl('radio', question.options[chosenIndex])).toBeChecked();
});

test('a Lightning round ends after 60 seconds and lists the miss', async ({ app, page }) => {
  await app.openScenario('paid-new');
  await app.openTile('lightning');
  await app.pressButton('Start round');
  await app.answerLightningItem();
  const missedQuestion = await app.getShownQuestion();
  await app.answerLightningItem(false);

  await page.clock.fastForward(60_000);

  await expect(app.getText('New best score')).toBeVisible();
  await expect(app.getText(missedQuestion.explanation)).toBeVisible();
});

test('Progress opens a past result from the mock history', async ({ app }) => {
  await app.openScenario('paid-midway');
  await app.openTab('progress');
  await expect(app.getControl('img', /^Readiness went from/)).toBeVisible();

  await app.pressRow('Universal mock');
  await app.pressButton('Review answers');

  await expect(app.getControl('tab', 'All 100')).toBeVisible();
});

test('settings survive a reload', async ({ app, page }) => {
  await app.openScenario('paid-new');
  await app.openSettings();
  await app.pressRow('Type I', 'radio');
  await app.pressRow('40', 'radio');
  await app.pressRow('Español', 'radio');
  await app.getControl('heading', 'Ajustes').waitFor();

  await page.reload();

  await expect(app.getText('0 de 40')).toBeVisible();
  await expect(app.getControl('button', /^Preparación en/)).toHaveCount(2);
});

test('a year of history opens with its streak', async ({ app }) => {
  await app.openScenario('year-of-history');

  await expect(app.getControl('button', 'Streak: 365 days')).toBeVisible();
});

import { expect, test } from '../support/test';

test('a new learner practices, resumes a mock after a reload and sees readiness move', async ({
  app,
  page,
}) => {
  await app.openScenario('fresh-install');
  await app.pressRow('Type II', 'radio');
  await app.pressButton('Start studying');
  await expect(app.getControl('button', /^Readiness in/)).toHaveCount(2);
  await expect(app.getControl('button', /^Readiness in Core: .*, 0 of 100/)).toBeVisible();
  await expect(app.getControl('button', /^Readiness in Type II: .*, 0 of 100/)).toBeVisible();

  await test.step('miss a question and read why', async () => {
    await app.startPractice(15);
    const { question, chosenIndex } = await app.answerQuestion(false);
    await expect(app.getText(question.explanation)).toBeInViewport();
    await expect(app.getText(question.optionRationales[chosenIndex]!)).toBeVisible();
    await expect(app.getControl('button', question.citation)).toBeVisible();
    await app.pressButton('Close');
  });

  await test.step('clear it in Weak Spots', async () => {
    await app.openTab('home');
    await app.pressButton('Weak Spots, 1 waiting');
    await app.answerQuestions(1);
    await expect(app.getText('No weak spots — keep practising')).toBeVisible();
    await app.pressButton('Close');
  });

  await test.step('reload at question 10 of the Core mock', async () => {
    await app.openTile('mock');
    await app.startMock('core');
    await app.answerQuestions(9);
    const { stem } = await app.getShownQuestion();
    await page.reload();
    await app.pressRow('Continue Core mock');
    await expect(app.getText('Question 10 of 25')).toBeVisible();
    await expect(app.getStem()).toHaveText(stem);
  });

  await test.step('submit and review', async () => {
    await app.finishMock(16, 5);
    await expect(app.getText('20/25 · 80%')).toBeVisible();
    await app.pressButton('Review answers');
    await app.pressTab('Missed 5');
    await expect(app.getText('Question 10')).toBeVisible();
  });

  await page.reload();
  // 0.6 x 80% + 0.4 x 21 of 27 answers.
  await expect(app.getControl('button', /^Readiness in Core: .*, 79 of 100/)).toBeVisible();
});

import { expect, type Locator, type Page } from '@playwright/test';

import { bundledQuestions } from '../../content/bundledQuestions';
import type { ScenarioName } from '../../dev/scenarios';
import type { Question } from '../../domain/types/content';
import type { MockExamId } from '../../domain/types/mock';
import type { Locale } from '../../domain/types/settings';
import { DOUBLE_TAP_DISTANCE, DOUBLE_TAP_TIMEOUT_MS } from '../../hooks/useDoubleTapGuard';
import { createI18n } from '../../locales/createI18n';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

const questionsByStem = new Map(
  (bundledQuestions as Question[]).map(question => [question.stem, question]),
);

/** Matches an accessible name that begins with the whole words of `text`. */
function buildPrefixPattern(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(?!\\w)`);
}

/** Drives the browser preview as a learner would, in either language. */
export class AppDriver {
  readonly t;
  /** Matches the console messages that a test expects after it injects a fault. */
  expectedLogPattern: RegExp | undefined;
  private lastClickPoint = { x: Infinity, y: Infinity };

  constructor(
    readonly page: Page,
    locale: Locale,
  ) {
    this.t = createI18n(locale).t;
  }

  async openScenario(scenario: ScenarioName, options: Record<string, string> = {}) {
    await this.page.goto(`/?${new URLSearchParams({ scenario, ...options })}`);
    await expect(this.getControl('heading', 'Subcool 608')).toBeVisible({ timeout: 60_000 });
  }

  getControl(role: Role, name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text: Name) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  async scrollToText(text: string) {
    await this.getText(text)
      .first()
      .evaluate(element => element.scrollIntoView());
  }

  /** Waits first when the app would take the click for the second tap of a double tap. */
  async clickControl(control: Locator) {
    await control.scrollIntoViewIfNeeded();
    const box = (await control.boundingBox())!;
    const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const distance = Math.hypot(point.x - this.lastClickPoint.x, point.y - this.lastClickPoint.y);
    if (distance <= DOUBLE_TAP_DISTANCE) await this.page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
    await control.click();
    this.lastClickPoint = point;
  }

  /** Presses the last button named `name`, because an open dialog is last in the document. */
  async pressButton(name: Name) {
    await this.clickControl(this.getControl('button', name).last());
  }

  /** Presses the first row or tile whose title is `title`. */
  async pressRow(title: string, role: Role = 'button') {
    await this.clickControl(this.getControl(role, buildPrefixPattern(title)).first());
  }

  async pressTab(name: Name) {
    await this.clickControl(this.getControl('tab', name));
  }

  async openTab(area: 'home' | 'learn' | 'practice' | 'reference' | 'progress') {
    await this.pressTab(this.t(`common.area.${area}`));
  }

  async openTile(area: 'mock' | 'weakSpots' | 'lightning' | 'review') {
    await this.pressButton(new RegExp(`^${this.t(`common.area.${area}`)}(,|$)`));
  }

  async openSettings() {
    await this.pressButton(this.t('settings.title'));
  }

  async pressNext() {
    await this.pressButton(this.t('common.next'));
  }

  async pressBack() {
    await this.pressButton(this.t('common.back'));
  }

  getStem() {
    return this.page.getByTestId('question-stem').filter({ visible: true });
  }

  async getShownQuestion() {
    const stem = await this.getStem().innerText();
    const question = questionsByStem.get(stem);
    if (!question) throw new Error(`No bundled question has the stem "${stem}"`);
    return question;
  }

  /** Answers the question on screen, and returns it with the index of the chosen option. */
  async answerQuestion(isCorrect = true) {
    const question = await this.getShownQuestion();
    const chosenIndex = (question.correctIndex + (isCorrect ? 0 : 1)) % question.options.length;
    await this.clickControl(this.getControl('radio', question.options[chosenIndex]));
    return { question, chosenIndex };
  }

  /** Answers `questionCount` questions, the first `wrongCount` wrongly, with Next after each. */
  async answerQuestions(questionCount: number, wrongCount = 0) {
    for (let index = 0; index < questionCount; index += 1) {
      const { question } = await this.answerQuestion(index >= wrongCount);
      await this.pressNext();
      await expect(this.getStem().and(this.getText(question.stem))).toBeHidden();
    }
  }

  async answerLightningItem(isCorrect = true) {
    const question = await this.getShownQuestion();
    const [proposedAnswer] = await this.page.getByTestId('proposed-answer').allInnerTexts();
    if (proposedAnswer === undefined) {
      await this.answerQuestion(isCorrect);
    } else {
      const isTrue = proposedAnswer === question.options[question.correctIndex];
      await this.clickControl(
        this.getControl('radio', this.t(`lightning.${isTrue === isCorrect}`)),
      );
    }
    await expect(this.getStem()).not.toHaveText(question.stem);
  }

  async startPractice(questionCount = 20) {
    await this.openTab('practice');
    await this.pressButton(this.t('practice.start', { count: questionCount }));
  }

  /** Starts `examId` from the Mock Exams screen. */
  async startMock(examId: MockExamId) {
    await this.pressRow(this.t(`mock.title.${examId}`));
    await this.pressButton(this.t('mock.start'));
  }

  /** Answers the last `questionCount` questions of the open mock and submits it. */
  async finishMock(questionCount: number, wrongCount = 0) {
    await this.answerQuestions(questionCount - 1, wrongCount);
    await this.answerQuestion();
    await this.pressButton(this.t('mock.finish'));
    await this.pressButton(this.t('mock.submit'));
  }

  /** Pages from the first card of an open lesson to its quiz. */
  async startQuiz(cardCount: number) {
    for (let index = 1; index < cardCount; index += 1) await this.pressNext();
    await this.pressButton(this.t('learn.startQuiz'));
  }

  /** Exports from the Settings screen and returns the path of the file. */
  async exportBackup() {
    const download = this.page.waitForEvent('download');
    await this.pressRow(this.t('records.export.title'));
    return (await download).path();
  }

  async pickBackup(filePath: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressRow(this.t('records.restore.title'));
    await (await fileChooser).setFiles(filePath);
  }
}

import type { CaptureSequence } from './CaptureSequence';
import { bundledLessons } from '../../content/bundledLessons';

const [firstLesson] = bundledLessons;
const tableLesson = bundledLessons.find(lesson => lesson.cards.join().includes('| ---'))!;

export const studySequences: Record<string, CaptureSequence> = {
  practice: async (app, capture) => {
    await app.openScenario('paid-new');
    await app.startPractice();
    await capture('question');
    const { question } = await app.answerQuestion(false);
    await app.pressButton(app.t('question.bookmark'));
    await capture('incorrect');
    await app.pressButton(question.citation);
    await capture('citation');
    await app.pressButton(app.t('common.close'));
    await app.pressNext();
    await app.answerQuestion();
    await capture('correct');
    await app.pressNext();
    await app.answerQuestions(18, 2);
    await capture('summary');
    await app.pressButton(app.t('common.done'));
    await app.openTab('home');
    await app.openTile('weakSpots');
    await capture('weak-spot');
  },

  review: async (app, capture) => {
    await app.openScenario('paid-midway');
    await app.openTile('review');
    await capture('question');
  },

  lesson: async (app, capture) => {
    await app.openScenario('paid-new');
    await app.openTab('learn');
    await app.pressRow(firstLesson.title);
    for (const [cardIndex, card] of firstLesson.cards.entries()) {
      if (cardIndex > 0) await app.pressNext();
      if (cardIndex === 0) await capture('card');
      if (card.includes('(figure:')) await capture('figure');
    }
    await capture('last-card');
    await app.pressButton(app.t('learn.startQuiz'));
    await capture('quiz');
    await app.answerQuestions(firstLesson.quizQuestionIds.length, 1);
    await capture('finish');
    await app.pressButton(app.t('learn.finish.backToLearn'));

    await app.pressRow(tableLesson.title);
    const tableIndex = tableLesson.cards.findIndex(card => card.includes('| ---'));
    for (let index = 0; index < tableIndex; index += 1) await app.pressNext();
    await capture('table');
  },

  lightning: async (app, capture) => {
    await app.openScenario('paid-new');
    await app.openTile('lightning');
    await capture('start');
    await app.pressButton(app.t('lightning.start'));
    await app.answerLightningItem(false);
    do await app.answerLightningItem();
    while (!(await app.page.getByTestId('proposed-answer').isVisible()));
    await capture('true-or-false');
    await app.pressButton(app.t('lightning.pause'));
    await capture('paused');
    await app.pressButton(app.t('common.resume'));
    await app.page.clock.fastForward(60_000);
    await capture('result');
  },
};

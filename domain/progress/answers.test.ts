import { replayEvents } from './applyEvent';
import { createProgress } from './createProgress';
import { buildAnswerEvent, getDateAt, TODAY } from '../../tests/support/domainBuilders';
import type { ProgressEvent } from '../types/events';
import { ANSWER_MODES } from '../types/progress';

const correctAnswer = buildAnswerEvent();
const wrongAnswer = buildAnswerEvent({ correct: false });

function buildBookmarkEvent(bookmarked: boolean): ProgressEvent {
  return { type: 'bookmarkChanged', questionId: 'q0', bookmarked };
}

describe.each(ANSWER_MODES)('an answer in %s mode', mode => {
  it('becomes a weak spot when it is wrong', () => {
    const { questionStats } = replayEvents([buildAnswerEvent({ mode, correct: false })]);

    expect(questionStats.q0?.inWeakSpots).toBe(true);
  });

  it(`${mode === 'weak' ? 'clears' : 'keeps'} a weak spot when it is correct`, () => {
    const { questionStats } = replayEvents([wrongAnswer, buildAnswerEvent({ mode })]);

    expect(questionStats.q0?.inWeakSpots).toBe(mode !== 'weak');
  });

  it.each([
    [10, true],
    [0, false],
  ])('earns %d XP when correct is %s', (expectedXp, correct) => {
    expect(replayEvents([buildAnswerEvent({ mode, correct })]).profile.xp).toBe(expectedXp);
  });

  it('counts toward the day, also when it is wrong', () => {
    expect(replayEvents([buildAnswerEvent({ mode, correct: false })])).toMatchObject({
      dayLogs: [{ date: TODAY, answered: 1 }],
      profile: { streak: 1 },
    });
  });

  it('schedules a review', () => {
    const { questionStats } = replayEvents([buildAnswerEvent({ mode })]);

    expect(questionStats.q0?.review?.lastDate).toBe(TODAY);
  });

  it(`${mode === 'practice' ? 'advances' : 'does not advance'} the free pass`, () => {
    const progress = replayEvents([buildAnswerEvent({ mode, freeTier: true, correct: false })]);

    expect(progress.freePassQuestionIds).toEqual(mode === 'practice' ? ['q0'] : []);
  });
});

describe('answerRecorded', () => {
  it('does not advance the free pass for a paid question', () => {
    expect(replayEvents([correctAnswer]).freePassQuestionIds).toEqual([]);
  });

  it('accumulates the statistics of the question', () => {
    expect(
      replayEvents([correctAnswer, correctAnswer, wrongAnswer]).questionStats.q0,
    ).toMatchObject({ attempts: 3, correctCount: 2, lastCorrect: false, lastEventIndex: 2 });
  });

  it('keeps the last 100 results of the section', () => {
    const { sections } = replayEvents([wrongAnswer, wrongAnswer, ...Array(99).fill(correctAnswer)]);

    expect(sections.core.recentResults).toEqual([false, ...Array(99).fill(true)]);
  });

  it('leaves the other sections unchanged', () => {
    expect(replayEvents([buildAnswerEvent({ sectionId: 't2' })]).sections).toEqual({
      ...createProgress().sections,
      t2: expect.objectContaining({ recentResults: [true] }),
    });
  });

  it.each([
    ['a first try', true, [wrongAnswer]],
    ['a repeat after a day', true, [buildAnswerEvent({ date: getDateAt(-1) }), wrongAnswer]],
    ['a repeat on the same day', false, [correctAnswer, wrongAnswer]],
    ['a true-or-false item', false, [buildAnswerEvent({ correct: false, trueFalse: true })]],
  ])('counts %s as pass evidence: %s', (_, expected, events) => {
    expect(replayEvents(events).sections.core.passEvidence.wrongWeight > 0).toBe(expected);
  });

  it('stores the id of the latest answer', () => {
    expect(replayEvents([correctAnswer, buildAnswerEvent({ id: 'next' })]).lastAnswerId).toBe(
      'next',
    );
  });
});

describe('bookmarkChanged', () => {
  it('bookmarks an unseen question without marking it as seen', () => {
    expect(replayEvents([buildBookmarkEvent(true)]).questionStats.q0).toMatchObject({
      bookmarked: true,
      attempts: 0,
      lastEventIndex: -1,
    });
  });

  it('removes a bookmark and keeps the statistics', () => {
    const events = [wrongAnswer, buildBookmarkEvent(true), buildBookmarkEvent(false)];

    expect(replayEvents(events).questionStats).toEqual(replayEvents([wrongAnswer]).questionStats);
  });

  it('keeps a bookmark through an answer', () => {
    const { questionStats } = replayEvents([buildBookmarkEvent(true), correctAnswer]);

    expect(questionStats.q0?.bookmarked).toBe(true);
  });
});

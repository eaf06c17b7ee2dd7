import { createNextState } from '@reduxjs/toolkit';
import fc from 'fast-check';

import { applyEvent, replayEvents } from './applyEvent';
import { createProgress } from './createProgress';
import { generateHistory } from '../../dev/generateHistory';
import { assertProperty, NOW } from '../../tests/support/domainBuilders';
import { fixturePack } from '../../tests/support/fixturePack';
import type { ProgressEvent } from '../types/events';

function buildHistory(): ProgressEvent[] {
  return generateHistory({
    questions: fixturePack.questions,
    bank: fixturePack.questions,
    lessons: fixturePack.lessons,
    mockExamIds: ['core', 't1'],
    dayCount: 3,
    practiceAnswersPerDay: 10,
    accuracyRange: [0.5, 0.9],
    endTimeMs: Date.parse(NOW),
    seed: 1,
  });
}

it('keeps the best Lightning score and changes nothing else', () => {
  const events = [4, 11, 7].map((score): ProgressEvent => ({
    type: 'lightningRunFinished',
    id: `run${score}`,
    score,
    playedAt: NOW,
  }));

  expect(replayEvents(events)).toEqual({
    ...createProgress(),
    bestLightningScore: 11,
    eventCount: 3,
  });
});

it('does not modify the events that it replays', () => {
  const events = buildHistory();

  replayEvents(events);

  expect(events).toEqual(buildHistory());
});

it('gives the same progress on Immer drafts as in a replay', () => {
  const progress = buildHistory().reduce(
    (state, event) => createNextState(state, draft => applyEvent(draft, event)),
    createProgress(),
  );

  expect(progress).toEqual(replayEvents(buildHistory()));
});

it('gives the same progress from a JSON snapshot at any log position', () => {
  const events = buildHistory();
  const expectedProgress = replayEvents(events);

  assertProperty(
    fc.property(fc.nat(events.length), eventIndex => {
      const progress = JSON.parse(JSON.stringify(replayEvents(events.slice(0, eventIndex))));
      for (const event of events.slice(eventIndex)) applyEvent(progress, event);

      expect(progress).toEqual(expectedProgress);
    }),
  );
});

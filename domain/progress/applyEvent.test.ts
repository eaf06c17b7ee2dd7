import fc from 'fast-check';

import { applyEvent, reduceProgress, replayEvents } from './applyEvent';
import { createProgress } from './createProgress';
import type { Backup } from '../../database/backup';
import { generateHistory } from '../../dev/generateHistory';
import { readFixtureBackup } from '../../tests/durability/support/formatFixtures';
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

describe('reduceProgress', () => {
  // The format fixture holds every event type.
  const { events }: Backup = JSON.parse(readFixtureBackup(1));

  it('gives the same progress as a replay', () => {
    expect(events.reduce(reduceProgress, createProgress())).toEqual(replayEvents(events));
  });

  it('does not modify the previous progress', () => {
    let progress = createProgress();
    for (const event of events) {
      const expectedJson = JSON.stringify(progress);

      const nextProgress = reduceProgress(progress, event);

      expect(JSON.stringify(progress)).toBe(expectedJson);
      progress = nextProgress;
    }
  });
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

import { randomUUID } from 'node:crypto';

import { createStoredValues, type Session } from './session';
import { type Backup, parseBackup } from '../../../database/backup';
import type { ProgressEvent } from '../../../domain/types/events';
import { DEFAULT_SETTINGS } from '../../../domain/types/settings';
import { recordAnswer } from '../../../store/thunks/answers';
import { LIFETIME_ENTITLEMENT, TEST_START_TIME } from '../../support/createTestServices';
import { buildAnswerEvent } from '../../support/domainBuilders';
import { buildMockInProgress, buildSubmittedMock } from '../../support/fixtureHistory';
import { fixturePack } from '../../support/fixturePack';

export function getQuestion(index: number) {
  return fixturePack.questions[index % fixturePack.questions.length]!;
}

/** Returns `answerCount` correct answers, worth 10 XP each. */
export function buildAnswerEvents(answerCount: number): ProgressEvent[] {
  return Array.from({ length: answerCount }, (_, index) => {
    const { id: questionId, sectionId } = getQuestion(index);
    return buildAnswerEvent({ id: `answer-${index}`, questionId, sectionId, dailyGoal: 20 });
  });
}

/** Returns a log of just over 50 MB. Its strings have the maximum length, to keep the count low. */
export function buildOversizedLog(): ProgressEvent[] {
  const playedAt = `${'2027-03-10T17:00:00.'.padEnd(99, '0')}Z`;
  const event: ProgressEvent = {
    type: 'lightningRunFinished',
    id: 'x'.repeat(100),
    score: 0,
    playedAt,
  };
  return Array(Math.ceil(50_000_000 / JSON.stringify(event).length)).fill(event);
}

export function parseValidBackup(text: string): Backup {
  const result = parseBackup(text);
  if ('fault' in result) throw new Error(`The backup text has fault ${result.fault}`);
  return result.backup;
}

/** Returns a Type II learner's backup of 120 correct answers unless told otherwise. */
export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    exportedAt: TEST_START_TIME.toISOString(),
    settings: { ...DEFAULT_SETTINGS, target: 't2', disclaimerSeen: true },
    events: buildAnswerEvents(120),
    ...overrides,
  };
}

/** Returns the storage of a lifetime learner with 250 correct answers: 2,500 XP in three chunks. */
export function createLearnerValues() {
  return createStoredValues({ entitlement: LIFETIME_ENTITLEMENT, events: buildAnswerEvents(250) });
}

/** Returns a Core attempt whose first 18 answers are correct, and the storage that holds it. */
export async function storeCoreMock(status: 'in_progress' | 'submitted') {
  const events =
    status === 'submitted' ? buildSubmittedMock('core', [18]) : buildMockInProgress('core', 18);
  return { attempt: events[0].attempt, values: await createStoredValues({ events }) };
}

export function answerQuestion(
  questionIndex = 0,
  overrides: Partial<Parameters<typeof recordAnswer>[0]> = {},
) {
  return recordAnswer({
    answerId: randomUUID(),
    question: getQuestion(questionIndex),
    mode: 'practice',
    correct: true,
    ...overrides,
  });
}

export function dispatchAnswers(session: Session, answerCount: number) {
  for (let index = 0; index < answerCount; index += 1) session.dispatch(answerQuestion(index));
}

export function buildPackWithout(questionId: string) {
  return { ...fixturePack, questions: fixturePack.questions.filter(({ id }) => id !== questionId) };
}

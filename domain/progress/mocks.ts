import { findMockAttempt, getMockExamId, sliceMockSection } from '../mockExam';
import { getMockResults, isMockPassed } from '../mockGrading';
import { RECENT_MOCK_COUNT } from '../readiness';
import type { EventOfType } from '../types/events';
import type { MockAttempt } from '../types/mock';
import type { Progress } from '../types/progress';
import { awardXp, XP_PER_PASSED_MOCK } from '../xp';
import { applyGradedAnswer, updateSection } from './answers';
import { applyDailyActivity, recordReadinessPoint } from './days';

type MockQuestionEvent = EventOfType<
  'mockQuestionOpened' | 'mockQuestionAnswered' | 'mockFlagChanged'
>;

function replaceEntry<Entry>(entries: readonly Entry[], index: number, entry: Entry): Entry[] {
  const updatedEntries = entries.slice();
  updatedEntries[index] = entry;
  return updatedEntries;
}

function archiveAttempt(progress: Progress, attempt: MockAttempt): void {
  const { id, kind, sectionIds, status, submittedAt, sectionScores } = attempt;
  const summary = { id, kind, sectionIds, status, submittedAt, sectionScores };
  progress.mockHistory = [...progress.mockHistory, { ...summary, eventIndex: progress.eventCount }];
  progress.activeMocks = progress.activeMocks.filter(activeMock => activeMock.id !== id);
}

export function applyMockStarted(
  progress: Progress,
  { attempt }: EventOfType<'mockStarted'>,
): void {
  const examId = getMockExamId(attempt);
  const replacedAttempt = findMockAttempt(progress.activeMocks, examId);
  if (replacedAttempt) archiveAttempt(progress, { ...replacedAttempt, status: 'abandoned' });

  progress.activeMocks = [...progress.activeMocks, attempt];
  if (examId === 'core') progress.hasStartedCoreMock = true;
}

/** Applies an event inside a mock session. None of them may depend on correctness. */
export function applyMockQuestionEvent(progress: Progress, event: MockQuestionEvent): void {
  const { attemptId, questionIndex } = event;
  const attempt = progress.activeMocks.find(mock => mock.id === attemptId);
  if (!attempt || questionIndex >= attempt.questionIds.length) return;

  const updatedAttempt = { ...attempt, currentIndex: questionIndex, lastActiveAt: event.at };
  if (event.type === 'mockFlagChanged') {
    updatedAttempt.flags = replaceEntry(attempt.flags, questionIndex, event.flagged);
  }
  if (event.type === 'mockQuestionAnswered') {
    if (attempt.answers[questionIndex] === null) applyDailyActivity(progress, event);
    updatedAttempt.answers = replaceEntry(attempt.answers, questionIndex, event.optionIndex);
  }
  progress.activeMocks = progress.activeMocks.map(mock =>
    mock === attempt ? updatedAttempt : mock,
  );
}

export function applyMockSubmitted(
  progress: Progress,
  { attempt, date }: EventOfType<'mockSubmitted'>,
): void {
  const results = getMockResults(attempt);
  const answers = attempt.questionIds.map((questionId, index) => ({
    questionId,
    correct: results[index] === true,
  }));

  attempt.sectionScores.forEach(({ sectionId, correct: correctCount }, sectionIndex) => {
    for (const answer of sliceMockSection(answers, sectionIndex)) {
      applyGradedAnswer(progress, { ...answer, sectionId, mode: 'mock' }, date);
    }
    const mockScores = [...progress.sections[sectionId].recentMockScores, correctCount];
    updateSection(progress, sectionId, { recentMockScores: mockScores.slice(-RECENT_MOCK_COUNT) });
    recordReadinessPoint(progress, sectionId, date);
  });

  if (isMockPassed(attempt.sectionScores)) {
    progress.profile = awardXp(progress.profile, XP_PER_PASSED_MOCK);
  }
  archiveAttempt(progress, attempt);
}

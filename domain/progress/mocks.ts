import { getMockExamId, sliceMockSection } from '../mockDraw';
import { getMockResults, isMockPassed } from '../mockGrading';
import { RECENT_MOCK_COUNT } from '../readiness';
import type { EventOfType } from '../types/events';
import type { MockAttempt } from '../types/mock';
import type { Progress } from '../types/progress';
import { awardXp, XP_PER_PASSED_MOCK } from '../xp';
import { applyGradedAnswer } from './answers';
import { applyDailyActivity, recordReadinessPoint } from './days';

type MockQuestionEvent = EventOfType<
  'mockQuestionOpened' | 'mockQuestionAnswered' | 'mockFlagChanged'
>;

function archiveAttempt(progress: Progress, attempt: MockAttempt): void {
  const { id, kind, sectionIds, status, submittedAt, sectionScores } = attempt;
  const summary = { id, kind, sectionIds, status, submittedAt, sectionScores };
  progress.mockHistory.push({ ...summary, eventIndex: progress.eventCount });
  progress.activeMocks = progress.activeMocks.filter(activeMock => activeMock.id !== id);
}

export function applyMockStarted(
  progress: Progress,
  { attempt }: EventOfType<'mockStarted'>,
): void {
  const examId = getMockExamId(attempt);
  const replacedAttempt = progress.activeMocks.find(mock => getMockExamId(mock) === examId);
  if (replacedAttempt) archiveAttempt(progress, { ...replacedAttempt, status: 'abandoned' });

  // Later events modify `answers` and `flags`, which must not change this event.
  progress.activeMocks.push({
    ...attempt,
    answers: [...attempt.answers],
    flags: [...attempt.flags],
  });
  if (examId === 'core') progress.hasStartedCoreMock = true;
}

/** Applies an event inside a mock session. None of them may depend on correctness. */
export function applyMockQuestionEvent(progress: Progress, event: MockQuestionEvent): void {
  const { attemptId, questionIndex } = event;
  const attempt = progress.activeMocks.find(mock => mock.id === attemptId);
  if (!attempt || questionIndex >= attempt.questionIds.length) return;

  attempt.currentIndex = questionIndex;
  attempt.lastActiveAt = event.at;
  if (event.type === 'mockFlagChanged') attempt.flags[questionIndex] = event.flagged;
  if (event.type === 'mockQuestionAnswered') {
    if (attempt.answers[questionIndex] === null) applyDailyActivity(progress, event);
    attempt.answers[questionIndex] = event.optionIndex;
  }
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
    const section = progress.sections[sectionId];
    section.recentMockScores = [...section.recentMockScores, correctCount].slice(
      -RECENT_MOCK_COUNT,
    );
    recordReadinessPoint(progress, sectionId, date);
  });

  if (isMockPassed(attempt.sectionScores)) {
    progress.profile = awardXp(progress.profile, XP_PER_PASSED_MOCK);
  }
  archiveAttempt(progress, attempt);
}

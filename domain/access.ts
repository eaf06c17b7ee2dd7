import type { Lesson, Question } from './types/content';
import type { MockExamId } from './types/mock';

export const FREE_QUESTION_COUNT = 15;

export type Access = 'open' | 'locked';

export type AccessContext = { isPaid: boolean; hasStartedCoreMock: boolean };

export type AccessRequest =
  | { kind: 'lesson'; lesson: Pick<Lesson, 'order'> }
  /** A question in Practice, Lightning, Review or Search. Other modes do not gate questions. */
  | { kind: 'question'; question: Pick<Question, 'freeTier'> }
  /** A new attempt. An existing attempt can always be finished and reviewed. */
  | { kind: 'mock'; examId: MockExamId }
  /** Key numbers, rule changes and refrigerant cards. */
  | { kind: 'paidReference' };

function isInFreeTier(context: AccessContext, request: AccessRequest): boolean {
  switch (request.kind) {
    case 'lesson':
      return request.lesson.order === 1;
    case 'question':
      return request.question.freeTier;
    case 'mock':
      return request.examId === 'core' && !context.hasStartedCoreMock;
    case 'paidReference':
      return false;
  }
}

/** Decides every free-tier gate. */
export function getAccess(context: AccessContext, request: AccessRequest): Access {
  return context.isPaid || isInFreeTier(context, request) ? 'open' : 'locked';
}

export function isFreePassComplete(passQuestionIds: readonly string[]): boolean {
  return passQuestionIds.length >= FREE_QUESTION_COUNT;
}

/**
 * Returns `passQuestionIds` after `questionId` is answered in Practice. A pass is one iteration
 * over the free questions, and an answer after a complete pass starts the next.
 */
export function advanceFreePass(passQuestionIds: readonly string[], questionId: string): string[] {
  if (isFreePassComplete(passQuestionIds)) return [questionId];
  return [...new Set([...passQuestionIds, questionId])];
}

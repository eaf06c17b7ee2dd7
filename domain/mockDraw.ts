import { groupItems, sumValues } from './collections';
import { getMockSectionIds, MOCK_SECTION_SIZE } from './mockExam';
import { drawOptionOrder, type RandomSource, shuffleItems } from './random';
import type { Question, SectionId } from './types/content';
import type { MockAttempt, MockExamId } from './types/mock';

function filterBySection(bank: readonly Question[], sectionId: SectionId): Question[] {
  return bank.filter(question => question.sectionId === sectionId);
}

export function isMockAvailable(examId: MockExamId, bank: readonly Question[]): boolean {
  return getMockSectionIds(examId).every(
    sectionId => filterBySection(bank, sectionId).length >= MOCK_SECTION_SIZE,
  );
}

/**
 * Draws 25 distinct questions from `pool` in random order. Each topic gets its share of the pool
 * by the largest remainder method, with ties broken at random.
 */
export function drawMockQuestions(pool: readonly Question[], random: RandomSource): Question[] {
  if (pool.length < MOCK_SECTION_SIZE) {
    throw new Error(`MOCK_SECTION_SIZE ${MOCK_SECTION_SIZE} exceeds the pool size ${pool.length}`);
  }
  const topics = [...groupItems(pool, question => question.topic).values()].map(questions => ({
    questions,
    quota: Math.floor((questions.length * MOCK_SECTION_SIZE) / pool.length),
    remainder: (questions.length * MOCK_SECTION_SIZE) % pool.length,
    tieBreaker: random(),
  }));
  topics.sort((a, b) => b.remainder - a.remainder || a.tieBreaker - b.tieBreaker);

  const unassignedCount = MOCK_SECTION_SIZE - sumValues(topics.map(topic => topic.quota));
  const drawnQuestions = topics.flatMap(({ questions, quota }, rank) =>
    shuffleItems(questions, random).slice(0, rank < unassignedCount ? quota + 1 : quota),
  );
  return shuffleItems(drawnQuestions, random);
}

type MockAttemptRequest = {
  id: string;
  examId: MockExamId;
  bank: readonly Question[];
  startedAt: string;
  random: RandomSource;
};

export function createMockAttempt(request: MockAttemptRequest): MockAttempt {
  const { id, examId, bank, startedAt, random } = request;
  const sectionIds = getMockSectionIds(examId);
  const questions = sectionIds.flatMap(sectionId =>
    drawMockQuestions(filterBySection(bank, sectionId), random),
  );
  return {
    id,
    kind: examId === 'universal' ? 'universal' : 'section',
    sectionIds,
    questionIds: questions.map(question => question.id),
    answers: questions.map(() => null),
    answerKeys: questions.map(question => question.correctIndex),
    optionOrders: questions.map(() => drawOptionOrder(random)),
    flags: questions.map(() => false),
    currentIndex: 0,
    status: 'in_progress',
    startedAt,
    lastActiveAt: startedAt,
    submittedAt: null,
    sectionScores: [],
  };
}

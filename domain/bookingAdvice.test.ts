import { assessSection, type BookingAdvice } from './bookingAdvice';
import { addLocalDays } from './localDate';
import { getPassOutlook } from './passEstimate';
import { createPassEvidence } from './passEvidence';
import { applyGradedAnswer } from './progress/answers';
import { createProgress } from './progress/createProgress';
import type { AnswerMode, SectionProgress } from './types/progress';

const START_DATE = '2027-03-01';
const BANK_SIZE = 84;

type BankPass = { dayIndex: number; wrongCount: number; mode?: AnswerMode };

function buildSection(overrides: Partial<SectionProgress> = {}): SectionProgress {
  return {
    recentResults: Array<boolean>(100).fill(true),
    recentMockScores: [24, 24],
    passEvidence: { correctWeight: 95, wrongWeight: 5, date: START_DATE },
    ...overrides,
  };
}

/** Returns the advice of a Ready section whose evidence comes from `passes` over the whole bank. */
function getAdviceAfterPasses(passes: BankPass[]): BookingAdvice {
  const progress = createProgress();
  let date = START_DATE;
  for (const { dayIndex, wrongCount, mode = 'practice' } of passes) {
    date = addLocalDays(START_DATE, dayIndex);
    for (let index = 0; index < BANK_SIZE; index += 1) {
      const answer = { questionId: `question-${index}`, mode, correct: index >= wrongCount };
      applyGradedAnswer(progress, { ...answer, sectionId: 't1' }, date);
    }
  }
  const { passEvidence } = progress.sections.t1;
  return assessSection(buildSection({ passEvidence }), date).advice;
}

describe('assessSection', () => {
  it.each<[BookingAdvice, Partial<SectionProgress>]>([
    ['needsMocks', { recentMockScores: [25] }],
    ['scoreTooLow', { recentMockScores: [12, 18] }],
    ['latestMockFailed', { recentMockScores: [25, 17] }],
    ['estimateTooLow', { passEvidence: createPassEvidence() }],
    ['book', { recentMockScores: [25, 18] }],
  ])('returns %s for %j', (expectedAdvice, overrides) => {
    expect(assessSection(buildSection(overrides), START_DATE).advice).toBe(expectedAdvice);
  });

  it('advises booking a Ready section exactly when its outlook is veryLikely', () => {
    for (let wrongWeight = 0; wrongWeight <= 50; wrongWeight += 0.5) {
      const passEvidence = { correctWeight: 80, wrongWeight, date: START_DATE };

      const { advice, estimate } = assessSection(buildSection({ passEvidence }), START_DATE);

      expect(advice === 'book').toBe(getPassOutlook(estimate!) === 'veryLikely');
    }
  });

  it('still advises booking after an idle week', () => {
    expect(assessSection(buildSection(), addLocalDays(START_DATE, 7)).advice).toBe('book');
  });

  it('does not advise booking on perfect evidence from two months ago', () => {
    const section = buildSection({
      passEvidence: { correctWeight: 400, wrongWeight: 0, date: START_DATE },
    });

    expect(assessSection(section, addLocalDays(START_DATE, 60)).advice).toBe('estimateTooLow');
  });

  it('does not advise booking when daily repeats raise accuracy from 60% to 100%', () => {
    const passes = [34, 20, 12, 7, 4, 2, 0, 0].map((wrongCount, dayIndex) => ({
      dayIndex,
      wrongCount,
    }));

    expect(getAdviceAfterPasses(passes)).toBe('estimateTooLow');
  });

  it('advises booking when an improvement from 60% holds over spaced repeats', () => {
    const advice = getAdviceAfterPasses([
      { dayIndex: 0, wrongCount: 34 },
      { dayIndex: 14, wrongCount: 5 },
      { dayIndex: 21, wrongCount: 4 },
    ]);

    expect(advice).toBe('book');
  });

  it('advises booking within seven days when quizzes used every first try', () => {
    const advice = getAdviceAfterPasses([
      { dayIndex: 2, wrongCount: 8, mode: 'lesson' },
      { dayIndex: 6, wrongCount: 8 },
    ]);

    expect(advice).toBe('book');
  });

  it('still advises booking after 30 accurate weekly passes over the bank', () => {
    const passes = Array.from({ length: 30 }, (_, weekIndex) => ({
      dayIndex: 7 * weekIndex,
      wrongCount: 3,
    }));

    expect(getAdviceAfterPasses(passes)).toBe('book');
  });
});

import { subDays } from 'date-fns/subDays';

import { generateHistory, type HistoryPlan } from './generateHistory';
import { bundledPack } from '../content/bundledPack';
import { loadCatalog } from '../content/catalog';
import { FREE_QUESTION_COUNT } from '../domain/access';
import { addLocalDays, toLocalDate } from '../domain/localDate';
import { getVisibleMockExamIds } from '../domain/sections';
import type { Question } from '../domain/types/content';
import { type Entitlement, FREE_ENTITLEMENT } from '../domain/types/entitlement';
import type { ProgressEvent } from '../domain/types/events';
import { DEFAULT_SETTINGS, type Settings } from '../domain/types/settings';

export type Scenario = {
  /** Null leaves the app at Onboarding. */
  settings: Settings | null;
  entitlement: Entitlement;
  events: ProgressEvent[];
};

const SETTINGS: Settings = { ...DEFAULT_SETTINGS, disclaimerSeen: true };
const LIFETIME: Entitlement = { ...FREE_ENTITLEMENT, tier: 'lifetime' };

function createHistory(endTimeMs: number, plan: Partial<HistoryPlan>): ProgressEvent[] {
  const { questions, lessons } = loadCatalog(bundledPack, console.warn);
  return generateHistory({
    questions,
    bank: questions,
    lessons,
    mockExamIds: [],
    dayCount: 1,
    practiceAnswersPerDay: 30,
    accuracyRange: [0.7, 0.7],
    endTimeMs,
    seed: 'scenario',
    ...plan,
  });
}

/** Two weeks of study that stop at question 10 of a Type II mock. */
function createMidwayHistory(endTimeMs: number): ProgressEvent[] {
  const events = createHistory(endTimeMs, {
    lessons: bundledPack.lessons.slice(0, 6),
    mockExamIds: ['t2', 'core', 'universal', 't1', 'core', 't2'],
    dayCount: 14,
    practiceAnswersPerDay: 15,
    accuracyRange: [0.6, 0.92],
  });
  const stopIndex = events.findLastIndex(
    event => event.type === 'mockQuestionOpened' && event.questionIndex === 9,
  );
  return events.slice(0, stopIndex + 1);
}

/** Each builds its records so that they end at `timeMs`. */
export const SCENARIOS = {
  'fresh-install': () => ({ settings: null, entitlement: FREE_ENTITLEMENT, events: [] }),
  'free-new': () => ({ settings: DEFAULT_SETTINGS, entitlement: FREE_ENTITLEMENT, events: [] }),
  'free-limit': timeMs => ({
    settings: { ...SETTINGS, target: 't2' },
    entitlement: FREE_ENTITLEMENT,
    events: createHistory(timeMs, {
      questions: (bundledPack.questions as Question[]).filter(question => question.freeTier),
      lessons: bundledPack.lessons.slice(0, 1),
      mockExamIds: ['core'],
      practiceAnswersPerDay: FREE_QUESTION_COUNT,
    }),
  }),
  'paid-new': () => ({ settings: SETTINGS, entitlement: LIFETIME, events: [] }),
  'paid-midway': timeMs => ({
    settings: { ...SETTINGS, examDate: addLocalDays(toLocalDate(timeMs), 21) },
    entitlement: LIFETIME,
    events: createMidwayHistory(timeMs),
  }),
  'ready-to-book': timeMs => ({
    settings: SETTINGS,
    entitlement: LIFETIME,
    events: createHistory(timeMs, {
      mockExamIds: ['core', 't1', 't2', 't3', 'universal', 'universal'],
      dayCount: 21,
      practiceAnswersPerDay: 22,
      accuracyRange: [0.88, 0.99],
    }),
  }),
  'expired-monthly': timeMs => {
    const expiry = subDays(timeMs, 5);
    return {
      settings: SETTINGS,
      entitlement: {
        tier: 'monthly',
        expiresAt: expiry.toISOString(),
        lastVerifiedAt: expiry.toISOString(),
      },
      events: createMidwayHistory(expiry.getTime()),
    };
  },
  'year-of-history': timeMs => ({
    settings: SETTINGS,
    entitlement: LIFETIME,
    events: createHistory(timeMs, {
      mockExamIds: Array.from({ length: 8 }, () => getVisibleMockExamIds('universal')).flat(),
      dayCount: 365,
      // Sized to fit the 5 MB that the browser preview can store.
      practiceAnswersPerDay: 20,
      accuracyRange: [0.5, 0.9],
    }),
  }),
} satisfies Record<string, (timeMs: number) => Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

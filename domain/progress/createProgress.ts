import { createPassEvidence } from '../passEvidence';
import type { Progress, SectionProgress } from '../types/progress';

function createSectionProgress(): SectionProgress {
  return { recentResults: [], recentMockScores: [], passEvidence: createPassEvidence() };
}

/** Returns the progress of an empty log. */
export function createProgress(): Progress {
  return {
    eventCount: 0,
    profile: { xp: 0, level: 1, streak: 0, bestStreak: 0, lastActiveDate: null },
    questionStats: {},
    lessons: {},
    sections: {
      core: createSectionProgress(),
      t1: createSectionProgress(),
      t2: createSectionProgress(),
      t3: createSectionProgress(),
    },
    activeMocks: [],
    mockHistory: [],
    dayLogs: [],
    readinessHistory: [],
    bestLightningScore: 0,
    freePassQuestionIds: [],
    hasStartedCoreMock: false,
    changedDailyGoal: null,
    lastAnswerId: null,
  };
}

export const progress = {
  chart: {
    title: 'Readiness over time',
    label:
      'Readiness went from {{firstScore}} on {{firstDate}} to {{lastScore}} on {{lastDate}}. Ready starts at {{readyScore}}.',
    emptyTitle: 'Your line starts here',
    emptyMessage: 'Each day you study this section adds a point.',
    emptyAction: 'Practice this section',
  },
  mockHistory: 'Mock history',
  allAttempts: 'See all attempts',
  unitAccuracy: '{{section}} accuracy by unit',
  notStarted: 'Not started',
  streakAndLevel: 'Streak and level',
  streak: 'Day streak',
  bestStreak: 'Best streak',
  daysStudied: 'Days studied',
  xpRules:
    'Earn {{answerXp}} XP for a right answer, {{lessonXp}} for a lesson and {{mockXp}} for a passed mock.',
  calendar: {
    studied: 'Studied',
    day_one: '{{date, datetime(month: long; day: numeric)}}: {{count}} answer',
    day_other: '{{date, datetime(month: long; day: numeric)}}: {{count}} answers',
    goalDay: '{{date, datetime(month: long; day: numeric)}}: {{count}} answers, goal met',
  },
};

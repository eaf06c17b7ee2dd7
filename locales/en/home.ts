export const home = {
  today: 'Today',
  goalMet: 'Goal met',
  streak_one: 'Streak: {{count}} day',
  streak_other: 'Streak: {{count}} days',
  continueMock: 'Continue {{exam}} mock',
  continueLesson: 'Continue lesson',
  readiness: 'Exam readiness',
  study: 'Study',
  tileQueue_one: '{{title}}, {{count}} waiting',
  tileQueue_other: '{{title}}, {{count}} waiting',
  milestone: {
    goalMet: 'Daily goal met',
    levelReached: 'You reached level {{level}}',
    unlocked: 'Everything is unlocked',
  },
};

export const home = {
  today: 'Hoy',
  goalMet: 'Meta lograda',
  streak_one: 'Racha: {{count}} día',
  streak_other: 'Racha: {{count}} días',
  continueMock: 'Continuar simulacro {{exam}}',
  continueLesson: 'Continuar lección',
  readiness: 'Tu preparación',
  study: 'Estudiar',
  tileQueue_one: '{{title}}, {{count}} pendiente',
  tileQueue_other: '{{title}}, {{count}} pendientes',
  milestone: {
    goalMet: 'Meta diaria lograda',
    levelReached: 'Llegaste al nivel {{level}}',
    unlocked: 'Todo está desbloqueado',
  },
};

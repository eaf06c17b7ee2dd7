export const progress = {
  chart: {
    title: 'Tu avance',
    label:
      'Tu preparación pasó de {{firstScore}} el {{firstDate}} a {{lastScore}} el {{lastDate}}. Listo empieza en {{readyScore}}.',
    emptyTitle: 'Tu gráfica empieza aquí',
    emptyMessage: 'Cada día que estudias esta sección agrega un punto.',
    emptyAction: 'Practicar esta sección',
  },
  mockHistory: 'Historial de simulacros',
  allAttempts: 'Ver todos los intentos',
  unitAccuracy: 'Aciertos por unidad en {{section}}',
  notStarted: 'Sin empezar',
  streakAndLevel: 'Racha y nivel',
  streak: 'Días de racha',
  bestStreak: 'Mejor racha',
  daysStudied: 'Días de estudio',
  xpRules:
    'Ganas {{answerXp}} XP por acierto, {{lessonXp}} por lección y {{mockXp}} por simulacro aprobado.',
  calendar: {
    studied: 'Estudiaste',
    day_one: '{{date, datetime(month: long; day: numeric)}}: {{count}} respuesta',
    day_other: '{{date, datetime(month: long; day: numeric)}}: {{count}} respuestas',
    goalDay: '{{date, datetime(month: long; day: numeric)}}: {{count}} respuestas, meta lograda',
  },
};

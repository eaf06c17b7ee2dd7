export const settings = {
  title: 'Ajustes',
  onboarding: {
    tagline: 'Prepárate para el examen EPA Sección 608. Funciona sin internet y sin cuenta.',
    start: 'Empezar a estudiar',
  },
  language: 'Idioma',
  englishContentNote:
    'Los menús y el glosario están en español. Las preguntas y las lecciones están solo en inglés.',
  target: '¿Qué tarjeta necesitas?',
  targetHint: {
    t1: 'Aparatos pequeños, 5 lb o menos',
    t2: 'Alta presión, como los sistemas split',
    t3: 'Chillers de baja presión',
    universal: 'Los tres tipos',
  },
  targetNote: 'Core siempre va incluido. Si cambias, no pierdes tu progreso.',
  study: 'Estudio',
  dailyGoal: 'Meta diaria de preguntas',
  notSet: 'Sin fecha',
  reminder: {
    title: 'Recordatorio diario',
    hint: 'Una notificación al día',
    deniedHint:
      'Las notificaciones de esta app están apagadas. Actívalas en los ajustes del sistema.',
    openSystemSettings: 'Abrir ajustes del sistema',
    time: 'Hora del recordatorio',
    notificationTitle: 'Hora de estudiar',
    notificationBody: 'Unas preguntas hoy te acercan a tu tarjeta 608.',
  },
  display: 'Pantalla',
  appearance: 'Apariencia',
  appearances: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  about: 'Acerca de',
  coverage:
    'Escrita para quienes toman el examen en 2027. Cubre los refrigerantes A2L y la Ley AIM junto con las reglas de CFC y HCFC.',
  contentVersion:
    'Versión del contenido {{contentVersion}}. Reglas verificadas el {{date, datetime(month: long; day: numeric; year: numeric)}}.',
};

export const coach = {
  title: 'Tu preparación',
  gauge: 'Preparación en {{section}}: {{status}}, {{score}} de 100',
  status: {
    ready: 'Listo',
    notReady: 'Aún no estás listo',
    notEnoughData: 'Faltan datos',
  },
  advice: {
    needsMocks_one: 'Entrega {{count}} simulacro más de esta sección para tener un resultado.',
    needsMocks_other: 'Entrega {{count}} simulacros de esta sección para tener un resultado.',
    scoreTooLow:
      'No te inscribas todavía. Sigue estudiando hasta que el indicador llegue a {{readyScore}}.',
    latestMockFailed:
      'Tu puntaje dice Listo, pero reprobaste tu último simulacro. Aprueba uno antes de inscribirte.',
    estimateTooLow:
      'Tu puntaje dice Listo, pero sube al memorizar estas preguntas y el examen real trae otras. Antes de inscribirte, acierta más preguntas nuevas o que no hayas visto en días.',
    book: 'Tu puntaje, tu último simulacro y la estimación coinciden: esta sección está lista.',
  },
  adviceWithDate: {
    scoreTooLow:
      'Tu puntaje no llega a {{readyScore}}. Estudia esta sección antes de tu examen o cambia la fecha si puedes.',
    latestMockFailed:
      'Tu puntaje dice Listo, pero reprobaste tu último simulacro. Intenta aprobar uno antes de tu examen.',
    estimateTooLow:
      'Tu puntaje dice Listo, pero sube al memorizar estas preguntas y el examen real trae otras. Antes de tu examen, acierta más preguntas nuevas o que no hayas visto en días.',
  },
  locked: {
    mocks: 'Solo tu primer simulacro Core es gratis. Los demás requieren un plan de pago.',
    practice:
      'Solo puedes practicar gratis {{total}} preguntas de Core. Las demás requieren un plan de pago.',
  },
  nextStep: 'Tu siguiente paso',
  weakestUnits: 'Unidades más débiles',
  outlook: {
    unlikely: 'Poco probable',
    uncertain: 'Puede que sí o que no',
    likely: 'Probable',
    veryLikely: 'Muy probable',
  },
  estimate: {
    title: 'Probabilidad estimada de aprobar',
    range: '{{low}}% a {{high}}%',
    about: 'Cerca de {{percent}}%',
    wholeTarget: 'Tu tarjeta {{target}}',
    sectionMissing:
      'Faltan respuestas recientes. Con un simulacro o dos rondas de práctica tendrás una estimación.',
    sectionMissingFree:
      'Faltan respuestas recientes. Las de las lecciones gratis cuentan, pero la mayor parte de la práctica y los simulacros requiere un plan de pago.',
    targetMissing: 'Aparece cuando todas las secciones tengan estimación.',
    note: 'Es una estimación, no una garantía. Cuentan más tus primeros intentos recientes, porque el examen real trae otras preguntas.',
  },
  breakdown: {
    title: 'Cómo se calcula tu puntaje',
    mocks_zero: 'Simulacros',
    mocks_one: 'Último simulacro',
    mocks_other: 'Últimos {{count}} simulacros',
    answers_zero: 'Respuestas',
    answers_one: 'Última respuesta',
    answers_other: 'Últimas {{count}} respuestas',
    noData: 'Aún no hay',
    percentCorrect: '{{percent}}% de aciertos',
    formula:
      'Los simulacros son el {{mockWeight}}% del puntaje y las respuestas el {{accuracyWeight}}%. Para estar listo necesitas {{readyScore}} o más y al menos {{mockCount}} simulacros.',
  },
  booking: {
    title: 'Es hora de inscribirte al examen',
    titleWithDate: 'Te ves listo para tu examen',
    message: 'Todas las secciones se ven listas. Es una estimación, no una garantía.',
    findProvider: 'Buscar dónde tomarlo',
  },
  examDate: {
    title: 'Fecha del examen',
    hint: 'Elige el día y tu plan se ajusta a él.',
    clear: 'Quitar la fecha',
    noDate: 'Poner fecha',
    examToday: 'Examen hoy',
    datePassed: 'Nueva fecha',
    daysLeft_one: 'Examen en {{count}} día',
    daysLeft_other: 'Examen en {{count}} días',
  },
  schedule: {
    onTrack:
      'Con unos {{minutes}} minutos al día cubres lo que te falta, incluidos los repasos pendientes y los puntos débiles.',
    onTrackFree:
      'El curso completo toma unos {{minutes}} minutos al día. La mayor parte requiere un plan de pago.',
    tooCloseTitle: 'Tu examen está demasiado cerca',
    tooClose: 'Cubrir todo tomaría unas {{hours}} horas al día. Cambia la fecha si puedes.',
    examToday: 'Tu examen es hoy. Repasa con calma y mucha suerte.',
    datePassed: 'La fecha de tu examen ya pasó. Pon una nueva o quítala.',
  },
  plan: {
    title: 'Plan de hoy',
    review_one: 'Repasa {{count}} pregunta',
    review_other: 'Repasa {{count}} preguntas',
    reviewHint_one: 'Queda {{count}} para hoy',
    reviewHint_other: 'Quedan {{count}} para hoy',
    weakSpots_one: 'Corrige {{count}} punto débil',
    weakSpots_other: 'Corrige {{count}} puntos débiles',
    weakSpotsHint: 'Otro intento con lo que fallaste',
    nextLesson: 'Siguiente lección',
    lesson_one: 'Siguiente lección · {{count}} para hoy',
    lesson_other: 'Siguiente lección · {{count}} para hoy',
    practice: 'Practicar: {{topic}}',
    practiceHint: {
      weakest: '{{section}} · Unidad más débil, {{percent}}% de aciertos',
      unseen: '{{section}} · Preguntas nuevas',
      leastAccurate: '{{section}} · Para no olvidar, {{percent}}% de aciertos',
    },
    sectionPracticeHint: 'Preguntas nuevas y menos recientes',
    mockHint: '{{total}} preguntas con el formato del examen',
    unlockHint: 'Todas las lecciones, preguntas y simulacros',
    empty: 'No queda nada más por hoy',
    emptyHint: '¿Quieres seguir? Prueba Práctica o Relámpago.',
  },
};

export const question = {
  options: 'Opciones de respuesta',
  option: {
    correct: '{{text}}. Respuesta correcta',
    incorrect: '{{text}}. Tu respuesta, incorrecta',
  },
  verdict: {
    correct: 'Correcto',
    incorrect: 'Incorrecto',
    unanswered: 'Sin responder',
  },
  announcement: {
    correct: 'Correcto. {{answer}}',
    incorrect: 'Incorrecto. La respuesta es: {{answer}}',
  },
  bookmark: 'Guardar pregunta',
  removeBookmark: 'Quitar de guardadas',
  lessonLink: 'Lección: {{title}}',
  relatedRule: 'Relacionada: {{citation}}',
  relatedRuleNote: 'Es la regla federal más cercana. No contiene la respuesta en sí.',
  summaryNote: 'Este resumen es nuestro. Para ver el texto oficial necesitas internet.',
  openSource: 'Leer el texto oficial',
  missedTitle: 'Lo que fallaste',
  summary: {
    title: '{{correct}} de {{total}} correctas',
    perfect: 'Todas tus respuestas fueron correctas.',
    missed_one: 'La pregunta que fallaste te espera en Puntos débiles.',
    missed_other: 'Las {{count}} preguntas que fallaste te esperan en Puntos débiles.',
    accuracy: 'Aciertos',
  },
};

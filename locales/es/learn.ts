export const learn = {
  duration: '2 min',
  cardPosition: 'Página {{number}} de {{total}}',
  quiz: 'Prueba',
  quizScore: 'Terminada · Prueba {{correct}} de {{total}}',
  startQuiz: 'Ir a la prueba',
  finish: {
    title: 'Lección terminada',
    backToLearn: 'Volver a Aprender',
  },
};

export const learn = {
  duration: '2 min',
  cardPosition: 'Card {{number}} of {{total}}',
  quiz: 'Quiz',
  quizScore: 'Done · Quiz {{correct}} of {{total}}',
  startQuiz: 'Start quiz',
  finish: {
    title: 'Lesson complete',
    backToLearn: 'Back to Learn',
  },
};

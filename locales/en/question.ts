export const question = {
  options: 'Answer options',
  option: {
    correct: '{{text}}. Correct answer',
    incorrect: '{{text}}. Your answer, incorrect',
  },
  verdict: {
    correct: 'Correct',
    incorrect: 'Not quite',
    unanswered: 'Not answered',
  },
  announcement: {
    correct: 'Correct. {{answer}}',
    incorrect: 'Incorrect. The answer is: {{answer}}',
  },
  bookmark: 'Bookmark',
  removeBookmark: 'Remove bookmark',
  lessonLink: 'Lesson: {{title}}',
  relatedRule: 'Related: {{citation}}',
  relatedRuleNote: 'This is the nearest federal rule. It does not state the answer itself.',
  summaryNote: 'This is our summary. The official text needs an internet connection.',
  openSource: 'Read the official text',
  missedTitle: 'What you missed',
  summary: {
    title: '{{correct}} of {{total}} correct',
    perfect: 'Every answer was right.',
    missed_one: 'The question you missed is waiting in Weak Spots.',
    missed_other: 'The {{count}} questions you missed are waiting in Weak Spots.',
    accuracy: 'Accuracy',
  },
};

export const coach = {
  title: 'Readiness',
  gauge: 'Readiness in {{section}}: {{status}}, {{score}} of 100',
  status: {
    ready: 'Ready',
    notReady: 'Not ready yet',
    notEnoughData: 'Not enough data',
  },
  advice: {
    needsMocks_one: 'Submit {{count}} more mock in this section to get a verdict.',
    needsMocks_other: 'Submit {{count}} mocks in this section to get a verdict.',
    scoreTooLow: "Don't book yet. Keep studying until the gauge reaches {{readyScore}}.",
    latestMockFailed:
      'Your score says Ready, but you failed your latest mock. Pass one before you book.',
    estimateTooLow:
      'Your score says Ready, but it rises as you memorize these questions, and the real exam asks others. Before you book, get more right that are new or that you have not seen for days.',
    book: 'Your score, your latest mock and the estimate agree: this section is ready.',
  },
  adviceWithDate: {
    scoreTooLow:
      'Your score is under {{readyScore}}. Study this section before your exam, or move the date if you can.',
    latestMockFailed:
      'Your score says Ready, but you failed your latest mock. Try to pass one before your exam.',
    estimateTooLow:
      'Your score says Ready, but it rises as you memorize these questions, and the real exam asks others. Before your exam, get more right that are new or that you have not seen for days.',
  },
  locked: {
    mocks: 'Only your first Core mock is free. The others need a paid plan.',
    practice: 'Only {{total}} Core questions are free to practice. The rest need a paid plan.',
  },
  nextStep: 'Your next step',
  weakestUnits: 'Weakest units',
  outlook: {
    unlikely: 'Unlikely',
    uncertain: 'Could go either way',
    likely: 'Likely',
    veryLikely: 'Very likely',
  },
  estimate: {
    title: 'Estimated chance to pass',
    range: '{{low}}% to {{high}}%',
    about: 'About {{percent}}%',
    wholeTarget: 'Your {{target}} card',
    sectionMissing:
      'Too few recent answers. A mock or two rounds of practice will give you an estimate.',
    sectionMissingFree:
      'Too few recent answers. Free lesson quizzes count, but most practice and mocks need a paid plan.',
    targetMissing: 'Appears once every section has an estimate.',
    note: 'An estimate, not a guarantee. Recent first tries count most, because the real exam asks different questions.',
  },
  breakdown: {
    title: 'How your score is made',
    mocks_zero: 'Mocks',
    mocks_one: 'Last mock',
    mocks_other: 'Last {{count}} mocks',
    answers_zero: 'Answers',
    answers_one: 'Last answer',
    answers_other: 'Last {{count}} answers',
    noData: 'None yet',
    percentCorrect: '{{percent}}% correct',
    formula:
      'Mocks make up {{mockWeight}}% of the score and answers {{accuracyWeight}}%. Ready takes {{readyScore}} or more and at least {{mockCount}} mocks.',
  },
  booking: {
    title: 'Time to book your exam',
    titleWithDate: 'You look ready for your exam',
    message: 'Every section looks ready. This is an estimate, not a guarantee.',
    findProvider: 'Find a test provider',
  },
  examDate: {
    title: 'Exam date',
    hint: 'Pick the day, and your plan paces itself to it.',
    clear: 'Remove the date',
    noDate: 'Set exam date',
    examToday: 'Exam today',
    datePassed: 'Set a new date',
    daysLeft_one: 'Exam in {{count}} day',
    daysLeft_other: 'Exam in {{count}} days',
  },
  schedule: {
    onTrack:
      'About {{minutes}} minutes a day covers what you still need, with due reviews and weak spots.',
    onTrackFree:
      'The full course takes about {{minutes}} minutes a day. Most of it needs a paid plan.',
    tooCloseTitle: 'Your exam date is too close',
    tooClose:
      'Covering everything would take about {{hours}} hours a day. Move the date if you can.',
    examToday: 'Your exam is today. Keep it light, and good luck.',
    datePassed: 'Your exam date has passed. Set a new one or remove it.',
  },
  plan: {
    title: "Today's plan",
    review_one: 'Review {{count}} question',
    review_other: 'Review {{count}} questions',
    reviewHint_one: '{{count}} still due today',
    reviewHint_other: '{{count}} still due today',
    weakSpots_one: 'Clear {{count}} weak spot',
    weakSpots_other: 'Clear {{count}} weak spots',
    weakSpotsHint: 'Another try at what you missed',
    nextLesson: 'Next lesson',
    lesson_one: 'Next lesson · {{count}} for today',
    lesson_other: 'Next lesson · {{count}} for today',
    practice: 'Practice: {{topic}}',
    practiceHint: {
      weakest: '{{section}} · Weakest unit, {{percent}}% correct',
      unseen: '{{section}} · New questions',
      leastAccurate: '{{section}} · Keep it fresh, {{percent}}% correct',
    },
    sectionPracticeHint: 'New and least recent questions',
    mockHint: "{{total}} questions in the exam's format",
    unlockHint: 'Every lesson, question and mock',
    empty: 'Nothing else for today',
    emptyHint: 'Want more? Try Practice or Lightning.',
  },
};

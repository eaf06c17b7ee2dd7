import type { Lesson } from '../../../domain/types/content';

const FIGURE_PATTERN = /!\[[^\]]*\]\(figure:([^)]*)\)/g;

export function extractFigureIds(markdown: string): string[] {
  return [...markdown.matchAll(FIGURE_PATTERN)].map(([, figureId = '']) => figureId);
}

/** Counts the words that a learner reads, excluding figure embeds and Markdown syntax. */
export function countLessonWords({ cards }: Lesson): number {
  const tokens = cards
    .join(' ')
    .replace(FIGURE_PATTERN, ' ')
    .split(/[\s|]+/);
  return tokens.filter(token => /[a-z0-9]/i.test(token)).length;
}

function checkRange(name: string, value: number, minimum: number, maximum: number): string[] {
  return value < minimum || value > maximum
    ? [`${name} is ${value}, expected ${minimum} to ${maximum}`]
    : [];
}

function checkCard(card: string, cardIndex: number): string[] {
  const faults = checkRange(
    `figure count of cards[${cardIndex}]`,
    extractFigureIds(card).length,
    0,
    1,
  );
  if (!card.startsWith('## '))
    faults.push(`cards[${cardIndex}] does not start with a "## " heading`);
  return faults;
}

export function findLessonFaults(lesson: Lesson): string[] {
  const faults = [
    ...checkRange('word count', countLessonWords(lesson), 250, 400),
    ...checkRange('card count', lesson.cards.length, 4, 6),
    ...checkRange('quiz length', lesson.quizQuestionIds.length, 3, 5),
    ...lesson.cards.flatMap(checkCard),
  ];
  if (!lesson.cards.at(-1)?.startsWith('## Remember')) {
    faults.push('the last card does not start with "## Remember"');
  }
  return faults.map(fault => `${lesson.id}: ${fault}`);
}

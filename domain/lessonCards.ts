import type { Lesson } from './types/content';

const HEADING_PATTERN = /^## (.+)$/m;
const FIGURE_PATTERN = /!\[[^\]]*\]\(figure:([a-z0-9-]+)\)/;

export type LessonCard = {
  heading: string;
  figureId?: string;
  /** The markdown before the figure, or all of it when there is none. */
  leadingText: string;
  trailingText: string;
};

export function parseLessonCard(markdown: string): LessonCard {
  const [leadingText = '', figureId, trailingText = ''] = markdown
    .replace(HEADING_PATTERN, '')
    .split(FIGURE_PATTERN)
    .map(part => part.trim());
  return {
    heading: HEADING_PATTERN.exec(markdown)?.[1] ?? '',
    figureId,
    leadingText,
    trailingText,
  };
}

/** A stored `cardIndex` can be past the end after a content update. */
export function clampCardIndex(lesson: Lesson, cardIndex: number): number {
  return Math.min(cardIndex, lesson.cards.length - 1);
}

import { clampCardIndex, parseLessonCard } from './lessonCards';
import { bundledPack } from '../content/bundledPack';
import { getIds } from '../tests/support/domainBuilders';
import { fixturePack } from '../tests/support/fixturePack';

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

it.each([
  ['## Title\n\nText.', 'Title', 'Text.', undefined, ''],
  ['Text.', '', 'Text.', undefined, ''],
  ['## Title\n\n### Subtitle', 'Title', '### Subtitle', undefined, ''],
  ['## Title\n\n![Alt](figure:cycle)', 'Title', '', 'cycle', ''],
  ['## Title\n\nAbove.\n\n![](figure:r-22)\n\nBelow.', 'Title', 'Above.', 'r-22', 'Below.'],
])('parses the card %j', (markdown, heading, leadingText, figureId, trailingText) => {
  expect(parseLessonCard(markdown)).toEqual({ heading, leadingText, figureId, trailingText });
});

it.each([
  [0, 0],
  [2, 2],
  [3, 2],
])('clamps index %d of 3 cards to %d', (cardIndex, expectedIndex) => {
  expect(clampCardIndex(fixturePack.lessons[0]!, cardIndex)).toBe(expectedIndex);
});

describe('every bundled card', () => {
  const cards = bundledPack.lessons
    .flatMap(lesson => lesson.cards)
    .map(markdown => ({ markdown, ...parseLessonCard(markdown) }));

  it('has a heading', () => {
    expect(cards.filter(card => card.heading === '')).toEqual([]);
  });

  it('keeps all of its text, in order and without image markup', () => {
    for (const { markdown, heading, leadingText, trailingText } of cards) {
      expect(splitWords(`## ${heading} ${leadingText} ${trailingText}`)).toEqual(
        splitWords(markdown.replace(/!\[.*?\]\(.*?\)/g, '')),
      );
    }
  });

  it('resolves its image to a bundled figure', () => {
    const figureIds = cards.filter(card => card.markdown.includes('![')).map(card => card.figureId);

    expect(new Set(figureIds)).toEqual(new Set(getIds(bundledPack.figures)));
  });
});

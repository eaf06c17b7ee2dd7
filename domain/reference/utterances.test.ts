import { buildCardUtterance, buildQuestionUtterance } from './utterances';

it('reads the options of a question in display order', () => {
  const utterance = buildQuestionUtterance(
    { stem: 'How much?', options: ['5 lb', '1 oz'] },
    [1, 0],
  );

  expect(utterance).toBe('How much?\nOption A: 1 ounce.\nOption B: 5 pounds.');
});

it('reads each block of a card as a sentence without its markup', () => {
  expect(buildCardUtterance('## Remember\n\n- **Liquid** first\n\n> Then vapor.')).toBe(
    'Remember.\nLiquid first.\nThen vapor.',
  );
});

it('reads the text alternative of a figure', () => {
  expect(buildCardUtterance('![A gauge](figure:gauge)')).toBe('Figure: A gauge.');
});

it('reads each table cell after its column heading', () => {
  const table = '| Tool | Safe? |\n| --- | --- |\n| Torch | **No** |\n| Bubbles | Yes |';

  expect(buildCardUtterance(table)).toBe('Tool: Torch. Safe? No.\nTool: Bubbles. Safe? Yes.');
});

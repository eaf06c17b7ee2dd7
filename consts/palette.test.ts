import { darkPalette, lightPalette, type Palette } from './palette';
import { getToneColor } from './tones';

const MIN_CONTRAST_RATIO = 4.5;

type Token = [name: string, color: string];

/** The WCAG 2 relative luminance of an opaque #RRGGBB color. */
function calculateLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, channelIndex) => {
    const channel = Buffer.from(color.slice(1), 'hex').readUInt8(channelIndex) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function calculateContrastRatio(textColor: string, backgroundColor: string): number {
  const luminances = [textColor, backgroundColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combineTokens(textTokens: Token[], backgroundTokens: Token[]) {
  return textTokens.flatMap(([textName, textColor]) =>
    backgroundTokens.map(([backgroundName, backgroundColor]) => ({
      name: `${textName} on ${backgroundName}`,
      contrastRatio: calculateContrastRatio(textColor, backgroundColor),
    })),
  );
}

/** Pairs every text color with every surface, since figures and notices mix the accents. */
function listTokenPairs(palette: Palette) {
  const { text, secondaryText, page, card, muted, primary, onPrimary, accents } = palette;
  const listAccentTokens = (field: 'text' | 'tint'): Token[] =>
    Object.entries(accents).map(([name, accent]) => [`${name}.${field}`, accent[field]]);

  return [
    ...combineTokens(
      [...Object.entries({ text, secondaryText }), ...listAccentTokens('text')],
      [...Object.entries({ page, card, muted }), ...listAccentTokens('tint')],
    ),
    ...combineTokens([['inverse', getToneColor(palette, 'inverse')]], listAccentTokens('text')),
    ...combineTokens(
      Object.entries({ onPrimary }),
      Object.entries({
        primary,
        'yellow.fill': accents.yellow.fill,
        'orange.fill': accents.orange.fill,
      }),
    ),
  ];
}

it.each([
  ['#000000', 21],
  ['#767676', 4.54],
  ['#0000FF', 8.59],
])('calculates the published contrast ratio of %s on white', (color, expectedRatio) => {
  expect(calculateContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
});

it.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('reaches 4.5:1 for every text and background pair of the %s theme', (_, palette) => {
  const failingPairs = listTokenPairs(palette).filter(
    pair => pair.contrastRatio < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

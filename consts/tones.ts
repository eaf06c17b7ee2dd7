import type { AccentName, Palette } from './palette';

/** A color for text and icons. `inverse` goes on a solid accent text color. */
export type Tone = 'default' | 'secondary' | 'onPrimary' | 'inverse' | AccentName;

export function getToneColor(palette: Palette, tone: Tone): string {
  switch (tone) {
    case 'default':
      return palette.text;
    case 'secondary':
      return palette.secondaryText;
    case 'onPrimary':
      return palette.onPrimary;
    case 'inverse':
      return palette.card;
    default:
      return palette.accents[tone].text;
  }
}

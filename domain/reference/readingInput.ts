import type { ReadingUnit } from './readings';

const MINUS_PATTERN = /^[-−–—]\s*/;
const UNIT_SUFFIX_PATTERNS: Record<ReadingUnit, RegExp> = {
  fahrenheit: /\s*[°º˚]?\s*f?$/i,
  psig: /\s*psig?$/i,
  inchesHg: /\s*(in\.?|["”])\s*(hg)?$/i,
};
const INCOMPLETE_PATTERN = /^[-+]?[.,]?$/;
const THOUSANDS_PATTERN = /^[-+]?[1-9]\d{0,2},\d{3}(\.\d*)?$/;
const DECIMAL_PATTERN = /^[-+]?\d*[.,]?\d*$/;

export type ParsedInput =
  | { status: 'valid'; value: number }
  /** No digit has been typed yet. */
  | { status: 'incomplete' }
  /** The comma may be a thousands separator or a decimal separator. */
  | { status: 'ambiguous' }
  | { status: 'invalid' };

/** Parses a decimal number with a point or a comma, optionally followed by the symbol of `unit`. */
export function parseReadingInput(text: string, unit: ReadingUnit): ParsedInput {
  const numeral = text.trim().replace(MINUS_PATTERN, '-').replace(UNIT_SUFFIX_PATTERNS[unit], '');
  if (INCOMPLETE_PATTERN.test(numeral)) return { status: 'incomplete' };
  if (THOUSANDS_PATTERN.test(numeral)) return { status: 'ambiguous' };
  if (!DECIMAL_PATTERN.test(numeral)) return { status: 'invalid' };
  return { status: 'valid', value: Number(numeral.replace(',', '.')) };
}

export function toggleSign(text: string): string {
  const numeral = text.trim().replace(/^\+/, '');
  return MINUS_PATTERN.test(numeral) ? numeral.replace(MINUS_PATTERN, '') : `-${numeral}`;
}

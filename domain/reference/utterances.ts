import { extractPassages, terminateSentence } from './plainText';
import { applyTradePronunciation } from './pronunciation';
import { OPTION_LETTERS, type Question } from '../types/content';

/** Returns the stem and the options in `optionOrder`. Nothing in it depends on the answer. */
export function buildQuestionUtterance(
  { stem, options }: Pick<Question, 'stem' | 'options'>,
  optionOrder: readonly number[],
): string {
  const optionLines = optionOrder.map((optionIndex, displayIndex) =>
    terminateSentence(`Option ${OPTION_LETTERS[displayIndex]}: ${options[optionIndex]}`),
  );
  return [stem, ...optionLines].map(applyTradePronunciation).join('\n');
}

export function buildCardUtterance(markdown: string): string {
  return extractPassages(markdown).map(applyTradePronunciation).join('\n');
}

import { drawOptionOrder, type RandomSource, shuffleItems } from './random';
import type { Question } from './types/content';

export const LIGHTNING_DURATION_MS = 60_000;
const TRUE_FALSE_SHARE = 0.5;

export type LightningItem =
  | { format: 'options'; question: Question; optionOrder: number[] }
  | { format: 'trueFalse'; question: Question; proposedIndex: number };

function createLightningItem(question: Question, random: RandomSource): LightningItem {
  const optionOrder = drawOptionOrder(random);
  if (!question.supportsTrueFalse || random() >= TRUE_FALSE_SHARE) {
    return { format: 'options', question, optionOrder };
  }
  const { correctIndex } = question;
  const wrongIndex = optionOrder.find(optionIndex => optionIndex !== correctIndex) ?? correctIndex;
  return {
    format: 'trueFalse',
    question,
    proposedIndex: random() < 0.5 ? correctIndex : wrongIndex,
  };
}

/** Returns one item for each question of `pool`, in random order. */
export function drawLightningItems(
  pool: readonly Question[],
  random: RandomSource,
): LightningItem[] {
  return shuffleItems(pool, random).map(question => createLightningItem(question, random));
}

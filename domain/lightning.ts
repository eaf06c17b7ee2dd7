import { drawOptionOrder, type RandomSource, shuffleItems } from './random';
import type { Question } from './types/content';

export const LIGHTNING_DURATION_MS = 60_000;
const TRUE_FALSE_SHARE = 0.5;

export type LightningItem = {
  question: Question;
  optionOrder: number[];
  /** The option to judge true or false; null for a four-option item. */
  proposedIndex: number | null;
};

function createLightningItem(question: Question, random: RandomSource): LightningItem {
  const optionOrder = drawOptionOrder(random);
  if (!question.supportsTrueFalse || random() >= TRUE_FALSE_SHARE) {
    return { question, optionOrder, proposedIndex: null };
  }
  const isTrue = random() < 0.5;
  const proposedIndex = optionOrder.find(index => (index === question.correctIndex) === isTrue);
  return { question, optionOrder, proposedIndex: proposedIndex ?? null };
}

/** Returns one item for each question of `pool`, in random order. */
export function drawLightningItems(
  pool: readonly Question[],
  random: RandomSource,
): LightningItem[] {
  return shuffleItems(pool, random).map(question => createLightningItem(question, random));
}

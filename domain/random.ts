import { OPTION_COUNT } from './types/content';

/** Returns a uniform number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function pickRandomIndex(length: number, random: RandomSource): number {
  return Math.floor(random() * length);
}

/** Returns a uniformly shuffled copy of `items`. */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const shuffledItems: Item[] = [];
  for (const item of items) {
    shuffledItems.splice(pickRandomIndex(shuffledItems.length + 1, random), 0, item);
  }
  return shuffledItems;
}

/** Returns a question's option indexes in a random display order. */
export function drawOptionOrder(random: RandomSource): number[] {
  return shuffleItems([...Array(OPTION_COUNT).keys()], random);
}

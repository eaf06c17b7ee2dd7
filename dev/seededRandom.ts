import { fnv1aMulberry32Rng } from 'ts-fsrs';

import type { RandomSource } from '../domain/random';

/** Returns a generator that gives the same sequence for the same `seed`. */
export function createSeededRandom(seed: number | string): RandomSource {
  return fnv1aMulberry32Rng(String(seed));
}

import { createHash } from 'node:crypto';

import type { Question } from '../../../domain/types/content';
import type { FigureWithSource } from '../pack/readPack';

const HASH_LENGTH = 16;

function sortObjectKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)),
  );
}

/** Returns a truncated SHA-256 of `value` that is independent of object key order. */
function hashValue(value: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify(value, sortObjectKeys))
    .digest('hex')
    .slice(0, HASH_LENGTH);
}

/** Covers the stem, options and key. Option order is excluded, because options are shuffled. */
export function hashForBlindSolve({ stem, options, correctIndex }: Question): string {
  return hashValue({ stem, options: [...options].sort(), key: options[correctIndex] });
}

/** Covers every field of `record` except `contentVersion` and `freeTier`. */
export function hashForSourceCheck(record: object): string {
  return hashValue({ ...record, contentVersion: undefined, freeTier: undefined });
}

/** Covers the figure's entry and its component source without white space. */
export function hashFigure(figure: FigureWithSource): string {
  return hashValue({ ...figure, source: figure.source?.replace(/\s/g, '') });
}

/** Returns the options in a pseudo-random order determined by the blind-solve hash. */
export function shuffleOptions(question: Question): string[] {
  const seed = hashForBlindSolve(question);
  return [...question.options].sort((left, right) =>
    hashValue([seed, left]) < hashValue([seed, right]) ? -1 : 1,
  );
}

import { calculateSimilarity, countSharedKeywords, extractKeywords } from './text';
import { sumValues } from '../../../domain/collections';
import type { Question } from '../../../domain/types/content';

type Prompt = Pick<Question, 'stem' | 'options'>;

/** Returns one weight per option without access to the key. The guess is the highest weight. */
export type GuessingStrategy = (prompt: Prompt) => number[];

const ABSOLUTE_PATTERN =
  /\b(always|never|only|all|any|anyone|anything|every|none|nothing|regardless|completely|entirely)\b/i;
const HEDGE_PATTERN =
  /\b(may|might|can|could|usually|often|generally|typically|normally|sometimes|likely|about|some|mostly|unless)\b/i;
const NEGATION_PATTERN = /\b(no|not|cannot|without|neither)\b|n['’]t\b/i;
const COMPLIANCE_PATTERN =
  /\b(recover\w*|certif\w+|approved|manufacturer\w*|check\w*|verif\w+|proper\w*|safe\w*|ventilat\w+|stop)\b/i;
const CLAUSE_PATTERN = /[,;:] |\(| and /;

function negateStrategy(strategy: GuessingStrategy): GuessingStrategy {
  return prompt => strategy(prompt).map(weight => -weight);
}

function preferPattern(pattern: RegExp): GuessingStrategy {
  return ({ options }) => options.map(option => Number(pattern.test(option)));
}

/** Prefers the options whose weight is at `rankIndex` in ascending order. */
function preferRank(strategy: GuessingStrategy, rankIndex: number): GuessingStrategy {
  return prompt => {
    const weights = strategy(prompt);
    const rankedWeight = [...weights].sort((left, right) => left - right)[rankIndex];
    return weights.map(weight => Number(weight === rankedWeight));
  };
}

function avoidExtremes(strategy: GuessingStrategy): GuessingStrategy {
  return prompt => {
    const weights = strategy(prompt);
    return weights.map(weight =>
      Number(weight > Math.min(...weights) && weight < Math.max(...weights)),
    );
  };
}

function getPositions({ options }: Prompt): number[] {
  return options.map((_, index) => index);
}

function getLengths({ options }: Prompt): number[] {
  return options.map(option => option.length);
}

function getLengthsWithoutAbsolutes({ options }: Prompt): number[] {
  return options.map(option => (ABSOLUTE_PATTERN.test(option) ? 0 : option.length));
}

/** Returns the first quantity in `option`, or NaN. Digits in "R-22" or "A2L" are not quantities. */
function parseQuantity(option: string): number {
  const text = option
    .replace(/\b[A-Z]+-?\d\w*/g, '')
    .replace(/,(?=\d{3})/g, '')
    .replace('−', '-');
  return Number(text.match(/-?\d+(\.\d+)?/)?.[0]);
}

/** Returns each option's quantity, or equal weights unless every option has one. */
function getQuantities({ options }: Prompt): number[] {
  const quantities = options.map(parseQuantity);
  return quantities.some(Number.isNaN) ? options.map(() => 0) : quantities;
}

function countStemOverlaps({ stem, options }: Prompt): number[] {
  const stemKeywords = extractKeywords(stem);
  return options.map(option => countSharedKeywords(extractKeywords(option), stemKeywords));
}

/** Returns, for each option, its similarity to each of the other options. */
function compareOptions({ options }: Prompt): number[][] {
  const keywordSets = options.map(extractKeywords);
  return keywordSets.map(keywords =>
    keywordSets
      .filter(other => other !== keywords)
      .map(other => calculateSimilarity(keywords, other)),
  );
}

function sumSimilarities(prompt: Prompt): number[] {
  return compareOptions(prompt).map(sumValues);
}

function getMaximumSimilarities(prompt: Prompt): number[] {
  return compareOptions(prompt).map(row => Math.max(...row));
}

function countFirstWordMatches({ options }: Prompt): number[] {
  const firstWords = options.map(option => option.toLowerCase().split(/[\s,]/)[0]);
  return firstWords.map(word => firstWords.filter(other => other === word).length);
}

export const GUESSING_STRATEGIES = {
  longest: getLengths,
  'second longest': preferRank(getLengths, 2),
  'second shortest': preferRank(getLengths, 1),
  shortest: negateStrategy(getLengths),
  'index 0': preferRank(getPositions, 0),
  'index 1': preferRank(getPositions, 1),
  'index 2': preferRank(getPositions, 2),
  'index 3': preferRank(getPositions, 3),
  'no absolute word': negateStrategy(preferPattern(ABSOLUTE_PATTERN)),
  'has an absolute word': preferPattern(ABSOLUTE_PATTERN),
  'longest with no absolute word': getLengthsWithoutAbsolutes,
  'has a hedge word': preferPattern(HEDGE_PATTERN),
  'no negation': negateStrategy(preferPattern(NEGATION_PATTERN)),
  'has a compliance word': preferPattern(COMPLIANCE_PATTERN),
  'has several clauses': preferPattern(CLAUSE_PATTERN),
  'most stem-word overlap': countStemOverlaps,
  'least stem-word overlap': negateStrategy(countStemOverlaps),
  'most similar to the others': sumSimilarities,
  'least similar to the others': negateStrategy(sumSimilarities),
  'in the most similar pair': getMaximumSimilarities,
  'rarest first word': negateStrategy(countFirstWordMatches),
  'numeric lowest': negateStrategy(getQuantities),
  'numeric middle': avoidExtremes(getQuantities),
  'numeric highest': getQuantities,
} satisfies Record<string, GuessingStrategy>;

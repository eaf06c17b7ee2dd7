import { calculateSimilarity, extractKeywords } from './text';
import type { Question } from '../../../domain/types/content';

export const NEGATIVE_STEM_SHARE_LIMIT = 0.05;
export const MINIMUM_FLAMMABLE_COUNT = 45;
export const MINIMUM_LEGAL_SHARE = 0.5;

const STEM_SIMILARITY_LIMIT = 0.8;
const SAME_KEY_STEM_SIMILARITY_LIMIT = 0.6;

const CAPITALIZED_NEGATION_PATTERN = /\b(NOT|EXCEPT|LEAST|FALSE|NEVER)\b/;
const NEGATIVE_SELECTION_PATTERN =
  /\bwhich\b[^.?,]*\b(not|cannot|never|false|incorrect|least likely)\b[^.?]*\?$|\bexcept\W*$/i;
const FLAMMABLE_PATTERN =
  /\b(A2L?s?|A3|B2L|flammab\w+|hydrocarbons?|propane|isobutane|R-(32|152a|170|290|441A|452B|454[ABC]|600a|1234yf|1234ze))\b/i;
const OPTION_REFERENCE_PATTERN =
  /\b([Aa]ll|[Nn]one|[Bb]oth) of (the above|these$)|\b([Oo]ption|[Aa]nswer|[Cc]hoice) [A-D]\b/;

/** Whether the stem asks for the false option. A negation inside a job scenario does not count. */
export function hasNegativeStem({ stem }: Question): boolean {
  return CAPITALIZED_NEGATION_PATTERN.test(stem) || NEGATIVE_SELECTION_PATTERN.test(stem);
}

/** Whether the stem or the key names flammability or a flammable refrigerant. */
export function coversFlammableRefrigerant(question: Question): boolean {
  return FLAMMABLE_PATTERN.test(`${question.stem} ${question.options[question.correctIndex]}`);
}

/** Whether any text of `question` would be invalidated by shuffling its options. */
export function dependsOnOptionOrder(question: Question): boolean {
  const texts = [...question.options, question.explanation, ...question.optionRationales];
  return texts.some(text => text !== null && OPTION_REFERENCE_PATTERN.test(text));
}

/** Describes each pair of similar stems. The limit is lower when the two keys are equal. */
export function findNearDuplicateStems(questions: readonly Question[]): string[] {
  const stems = questions.map(({ id, stem, options, correctIndex }) => ({
    id,
    keywords: extractKeywords(stem),
    key: options[correctIndex],
  }));
  return stems.flatMap((left, index) =>
    stems.slice(index + 1).flatMap(right => {
      const similarity = calculateSimilarity(left.keywords, right.keywords);
      const limit = left.key === right.key ? SAME_KEY_STEM_SIMILARITY_LIMIT : STEM_SIMILARITY_LIMIT;
      return similarity >= limit
        ? `${left.id} and ${right.id}: stem similarity ${similarity.toFixed(2)}, limit ${limit}`
        : [];
    }),
  );
}

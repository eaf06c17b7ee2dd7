import { extractKeywords, listSingulars, listSynonyms } from './searchKeywords';
import { tokenizeQuery } from './searchTokens';
import type { GlossaryTerm } from './types';
import { groupItems } from '../collections';

/** A shorter singular, such as "ga" for "gas", is a substring of unrelated terms. */
const MIN_SINGULAR_LENGTH = 4;

type Spelling = { words: string[]; term: GlossaryTerm };

/** Keyed by first word, with the longest spelling first. */
type SpellingIndex = ReadonlyMap<string | undefined, Spelling[]>;

type GlossaryIndex = {
  spellings: SpellingIndex;
  /** How many other definitions use each term. A low count marks a specific term. */
  usageCounts: ReadonlyMap<GlossaryTerm, number>;
};

/** Acronyms keep their case, so that "DOT" does not match "dot". */
function splitWords(text: string): string[] {
  const words = text.match(/[a-z0-9]+/gi) ?? [];
  return words.map(word => (word === word.toUpperCase() ? word : word.toLowerCase()));
}

function matchTerms(spellings: SpellingIndex, text: string): GlossaryTerm[] {
  const words = splitWords(text);
  const terms = new Set<GlossaryTerm>();
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const match = spellings
      .get(words[wordIndex])
      ?.find(spelling =>
        spelling.words.every((word, offset) => word === words[wordIndex + offset]),
      );
    if (match) terms.add(match.term);
    wordIndex += match?.words.length ?? 1;
  }
  return [...terms];
}

export function buildGlossaryIndex(terms: readonly GlossaryTerm[]): GlossaryIndex {
  const sortedSpellings = terms
    .flatMap(term =>
      [term.term.en, ...term.aliases].map(text => ({ words: splitWords(text), term })),
    )
    .sort((left, right) => right.words.length - left.words.length);
  const spellings = groupItems(sortedSpellings, spelling => spelling.words[0]);

  const usageCounts = new Map<GlossaryTerm, number>();
  for (const term of terms) {
    for (const usedTerm of matchTerms(spellings, term.definition.en)) {
      if (usedTerm !== term) usageCounts.set(usedTerm, (usageCounts.get(usedTerm) ?? 0) + 1);
    }
  }
  return { spellings, usageCounts };
}

/** Returns the terms that the English `text` uses, the most specific first, then in text order. */
export function findUsedTerms(index: GlossaryIndex, text: string): GlossaryTerm[] {
  const getUsageCount = (term: GlossaryTerm): number => index.usageCounts.get(term) ?? 0;
  return matchTerms(index.spellings, text).sort(
    (left, right) => getUsageCount(left) - getUsageCount(right),
  );
}

/** Returns the terms with an English or Spanish spelling that contains each keyword of `query`. */
export function filterTerms(terms: readonly GlossaryTerm[], query: string): GlossaryTerm[] {
  const formsByKeyword = extractKeywords(query).map(keyword =>
    [
      keyword,
      ...listSingulars(keyword).filter(({ length }) => length >= MIN_SINGULAR_LENGTH),
    ].flatMap(word => [word, ...listSynonyms(word)]),
  );
  function containsKeywords(spelling: string): boolean {
    const normalizedSpelling = tokenizeQuery(spelling).join('');
    return formsByKeyword.every(forms => forms.some(form => normalizedSpelling.includes(form)));
  }
  return terms.filter(({ term, aliases }) => [term.en, term.es, ...aliases].some(containsKeywords));
}

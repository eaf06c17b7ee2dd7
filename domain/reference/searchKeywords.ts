import { tokenizeQuery } from './searchTokens';

/** Tokens that frame a question and name no topic, in English and then in Spanish. */
const STOP_WORDS: ReadonlySet<string> = new Set(
  `a about an and are at be between by can could define definition did difference do does explain
  for from happens has have how i if in into is it long many me mean meaning means much must my
  need of often on or should stand that the there this to use versus vs was we what whats when
  where which who why will with you your
  al como con cual cuales cuando cuanta cuantas cuanto cuantos de debe debo definicion del
  diferencia donde el en entre es hace hacer hay la las lleva lo los mi necesito o para por puede
  puedo que quien se si significa sirve son tengo tiene un una usa y`.split(/\s+/),
);

/** After one of these tokens, "i" and "a" are identifiers rather than stop words. */
const CLASSIFIER_PATTERN = /^(type|tipo|class|clase|subpart)$/;

/** Maps a colloquial or abbreviated token to the tokens that the content uses for it. */
const SYNONYMS: ReadonlyMap<string, string[]> = new Map(
  Object.entries({
    freon: ['refrigerant', 'refrigerante'],
    gas: ['refrigerante'],
    puron: ['r410a'],
    tank: ['cylinder'],
    bottle: ['cylinder'],
    jug: ['cylinder'],
    tanque: ['cilindro'],
    boya: ['cilindro'],
    ac: ['conditioner', 'conditioning', 'acondicionado'],
    fridge: ['refrigerator'],
    nevera: ['refrigerador'],
    license: ['certification'],
    licencia: ['certificacion'],
    fine: ['penalty'],
    multa: ['penalty'],
    ventear: ['liberar', 'vent'],
    pound: ['lb'],
    libra: ['lb'],
    ounce: ['oz'],
    onza: ['oz'],
  }),
);

const MIN_VERB_STEM_LENGTH = 4;
/** The regular English verb, and the Spanish verb in -ar with its nouns. */
const CONJUGATIONS = [
  { endingPattern: /(ing|ed|e)?$/, suffixes: ['', 'e', 's', 'es', 'ed', 'ing'] },
  {
    endingPattern: /(ar|ado|ando)$/,
    suffixes: ['ar', 'a', 'an', 'o', 'ado', 'ada', 'ando', 'acion'],
  },
];

/** Returns the tokens of `query` without stop words, or its first token when it has only those. */
export function extractKeywords(query: string): string[] {
  const tokens = tokenizeQuery(query);
  const keywords = tokens.filter(
    (token, index) =>
      !STOP_WORDS.has(token) ||
      (token.length === 1 && CLASSIFIER_PATTERN.test(tokens[index - 1] ?? '')),
  );
  return keywords.length > 0 ? keywords : tokens.slice(0, 1);
}

/** Joins each two adjacent `keywords` that form one word, such as "sub" and "cooling". */
export function joinCompounds(keywords: string[], isWord: (token: string) => boolean): string[] {
  const [first, second, ...rest] = keywords;
  if (first === undefined || second === undefined) return keywords;
  const compound = first + second;
  return !/\d/.test(compound) && second.length > 1 && isWord(compound)
    ? [compound, ...joinCompounds(rest, isWord)]
    : [first, ...joinCompounds([second, ...rest], isWord)];
}

/** Returns the possible English and Spanish singulars of `token`. Some are not words. */
export function listSingulars(token: string): string[] {
  if (!/.[^s]s$/.test(token)) return [];
  // The Spanish suffix comes first, because "presione" is a word too.
  return [
    token.replace(/(ion|or)es$/, '$1'),
    token.replace(/ies$/, 'y'),
    token.replace(/s$/, ''),
    token.replace(/es$/, ''),
  ].filter(singular => singular !== token && !STOP_WORDS.has(singular));
}

export function listSynonyms(word: string): string[] {
  return SYNONYMS.get(word) ?? [];
}

/** Returns `word` with its possible plurals and verb forms. Some are not words. */
export function listInflections(word: string): string[] {
  if (word.length === 1) return [word];
  const verbForms = CONJUGATIONS.flatMap(({ endingPattern, suffixes }) => {
    const stem = endingPattern.test(word) ? word.replace(endingPattern, '') : '';
    return stem.length < MIN_VERB_STEM_LENGTH ? [] : suffixes.map(suffix => stem + suffix);
  });
  return [...new Set([word, `${word}s`, `${word}es`, word.replace(/y$/, 'ies'), ...verbForms])];
}

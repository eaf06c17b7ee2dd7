/** Captures "82.157" in "section 82.157(c)(2)". */
const CITED_SECTION_PATTERN = /(?:sec[tc]ion )?(\d+\.\d+)(?:\(\w*\)?)*/g;

/** Splits `text` into lowercase tokens without accents. "R-410A" and "R 410a" become "r410a". */
export function tokenizeQuery(text: string): string[] {
  const normalizedText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/['’]s\b/g, '')
    .replace(/\ba\/c\b/g, 'ac')
    .replace(/(\d) ?c\.?f\.?r\.?/g, '$1cfr ')
    .replace(CITED_SECTION_PATTERN, '$1')
    .replace(/\br[\s\u2010-\u2015−-]+(?=\d)/g, 'r')
    .replace(/\b(r\d{3}) ([a-c])$/, '$1$2')
    .replace(/(\d),(?=\d{3}\b)/g, '$1')
    .replace(/(\d)(lb|oz|psi|mm|in)/g, '$1 $2')
    .replace(
      /\b(type|tipo) ([123])\b/g,
      (_, word, digit) => `${word} ${'i'.repeat(Number(digit))}`,
    );
  return normalizedText.match(/\d+\.\d+|[a-z0-9]+/g) ?? [];
}

/** Also emits "410a" for "r410a" and "cfr" for "40cfr", so that a query can omit the prefix. */
export function tokenizeDocument(text: string): string[] {
  return tokenizeQuery(text).flatMap(token => {
    const shortToken = token.replace(/^r(?=\d)|^\d+(?=cfr)/, '');
    return shortToken === token ? token : [token, shortToken];
  });
}

/** Returns `token` with each pair of adjacent characters swapped in turn. */
export function listTranspositions(token: string): string[] {
  return [...token.slice(1)].map(
    (character, index) => token.slice(0, index) + character + token[index] + token.slice(index + 2),
  );
}

/** Returns the first of `passages` with the most `tokens`, or undefined when none has any. */
export function findBestPassage(
  passages: readonly string[],
  tokens: readonly string[],
): string | undefined {
  const matchCounts = passages
    .map(tokenizeDocument)
    .map(passageTokens => tokens.filter(token => passageTokens.includes(token)).length);
  return passages[matchCounts.indexOf(Math.max(1, ...matchCounts))];
}

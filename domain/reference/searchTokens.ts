/** Splits `text` into lowercase tokens without accents. "R-410A" and "R 410a" become "r410a". */
export function tokenizeQuery(text: string): string[] {
  const normalizedText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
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

/** Also emits each refrigerant number without its prefix, so that the query "410a" finds it. */
export function tokenizeDocument(text: string): string[] {
  return tokenizeQuery(text).flatMap(token =>
    /^r\d/.test(token) ? [token, token.slice(1)] : token,
  );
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

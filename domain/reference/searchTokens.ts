/** Splits `text` into lowercase tokens without accents. "R-410A" and "R 410a" become "r410a". */
export function tokenizeQuery(text: string): string[] {
  const normalizedText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\br[\s\u2010-\u2015−-]+(?=\d)/g, 'r')
    .replace(/(\d),(?=\d{3}\b)/g, '$1');
  return normalizedText.match(/\d+\.\d+|[a-z0-9]+/g) ?? [];
}

/** Also emits each refrigerant number without its prefix, so that the query "410a" finds it. */
export function tokenizeDocument(text: string): string[] {
  return tokenizeQuery(text).flatMap(token =>
    /^r\d/.test(token) ? [token, token.slice(1)] : token,
  );
}

/** Returns the first of `passages` that holds the most of `tokens`, if any holds one. */
export function findBestPassage(
  passages: readonly string[],
  tokens: readonly string[],
): string | undefined {
  const matchCounts = passages
    .map(tokenizeDocument)
    .map(passageTokens => tokens.filter(token => passageTokens.includes(token)).length);
  return passages[matchCounts.indexOf(Math.max(1, ...matchCounts))];
}

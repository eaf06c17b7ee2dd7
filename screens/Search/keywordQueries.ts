import type MiniSearch from 'minisearch';
import type { Query, SearchResult } from 'minisearch';

import {
  listInflections,
  listSingulars,
  listSynonyms,
} from '../../domain/reference/searchKeywords';
import { listTranspositions } from '../../domain/reference/searchTokens';

const MIN_FUZZY_LENGTH = 4;
const MAX_EDITS_PER_CHARACTER = 0.25;

/** "r22" is not a misspelling of "r32", and "r12" must not find "r123". */
function allowsNearMatch(token: string): boolean {
  return token.length >= MIN_FUZZY_LENGTH && !/\d/.test(token);
}

export function hasToken(index: MiniSearch, token: string): boolean {
  return index.search(token).length > 0;
}

/** Matches the inflections, synonyms and completions of the singular of `keyword`. */
function buildWordQuery(index: MiniSearch, keyword: string): Query {
  const word =
    listSingulars(keyword).find(
      singular => listSynonyms(singular).length > 0 || hasToken(index, singular),
    ) ?? keyword;
  const forms = [word, ...listSynonyms(word)].flatMap(listInflections);
  const prefix = [word, keyword].find(allowsNearMatch);
  const queries = prefix
    ? [{ queries: [prefix], prefix: true }, ...forms.filter(form => !form.startsWith(prefix))]
    : forms;
  return { combineWith: 'OR', queries };
}

/** Returns the queries to try when `keyword` is not in the index, the strictest first. */
function listFallbackQueries(keyword: string): Query[] {
  // As a prefix, one character matches most documents.
  if (keyword.length === 1) return [];
  if (!allowsNearMatch(keyword)) return [{ queries: [keyword], prefix: true }];
  // Levenshtein distance counts a transposition as two edits, but it is a single typo.
  const singleTypoQuery: Query = {
    combineWith: 'OR',
    queries: [{ queries: [keyword], fuzzy: 1 }, ...listTranspositions(keyword)],
  };
  return [singleTypoQuery, { queries: [keyword], fuzzy: MAX_EDITS_PER_CHARACTER }];
}

/** Returns the results of the strictest query for `keyword` that has any. */
export function searchKeyword(index: MiniSearch, keyword: string): SearchResult[] {
  const queries: Query[] = [buildWordQuery(index, keyword), ...listFallbackQueries(keyword)];
  for (const query of queries) {
    const results = index.search(query);
    if (results.length > 0) return results;
  }
  return [];
}

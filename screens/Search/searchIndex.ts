import MiniSearch from 'minisearch';

import type { SearchDocument, SearchItem } from '../../domain/reference/searchDocuments';
import { tokenizeDocument, tokenizeQuery } from '../../domain/reference/searchTokens';

const TITLE_BOOST = 3;
/** Questions outnumber everything else, and would otherwise fill the top of the list. */
const KIND_BOOSTS: Record<SearchItem['kind'], number> = {
  term: 3,
  lesson: 2,
  keyNumber: 1,
  ruleChange: 1,
  question: 0.4,
};

export type SearchIndex = MiniSearch<SearchDocument>;

export type SearchHit = Pick<SearchDocument, 'id' | 'item' | 'isLocked'> & {
  /** The document's tokens that the query matched. */
  tokens: string[];
};

function isWord(token: string): boolean {
  return !/\d/.test(token);
}

/** A token with a digit gets no tolerance, because "r22" is not a misspelling of "r32". */
function getMaxEditDistance(token: string): number {
  if (!isWord(token) || token.length < 4) return 0;
  return token.length < 6 ? 1 : 2;
}

export function buildSearchIndex(documents: readonly SearchDocument[]): SearchIndex {
  const index = new MiniSearch<SearchDocument>({
    fields: ['title', 'body'],
    storeFields: ['item', 'isLocked'],
    tokenize: tokenizeDocument,
    searchOptions: {
      tokenize: tokenizeQuery,
      combineWith: 'AND',
      boost: { title: TITLE_BOOST },
      boostDocument: (_id, _token, fields) => KIND_BOOSTS[(fields as SearchDocument).item.kind],
    },
  });
  index.addAll(documents);
  return index;
}

/** Returns the hits for `query`, best first. Fuzzy matching applies only when nothing else does. */
export function findHits(index: SearchIndex, query: string): SearchHit[] {
  const strictResults = index.search(query, { prefix: token => isWord(token) && token.length > 1 });
  const results =
    strictResults.length > 0
      ? strictResults
      : index.search(query, { prefix: true, fuzzy: getMaxEditDistance });
  return results.map(({ id, item, isLocked, terms }) => ({ id, item, isLocked, tokens: terms }));
}

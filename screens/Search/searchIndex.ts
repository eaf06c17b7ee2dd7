import MiniSearch, { type Query } from 'minisearch';

import type { SearchDocument, SearchItem } from '../../domain/reference/searchDocuments';
import {
  listTranspositions,
  tokenizeDocument,
  tokenizeQuery,
} from '../../domain/reference/searchTokens';

const DOCUMENTS_PER_STEP = 5;

const MIN_FUZZY_LENGTH = 4;
const MAX_EDITS_PER_CHARACTER = 0.25;

const TITLE_BOOST = 3;
const LOCKED_BOOST = 0.4;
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

/** Indexes in short steps, so that the screen's transition and typing stay smooth meanwhile. */
export async function buildSearchIndex(documents: readonly SearchDocument[]): Promise<SearchIndex> {
  const index = new MiniSearch<SearchDocument>({
    fields: ['title', 'body'],
    storeFields: ['item', 'isLocked'],
    tokenize: tokenizeDocument,
    searchOptions: {
      tokenize: tokenizeQuery,
      boost: { title: TITLE_BOOST },
      boostDocument: (_id, _token, storedFields) => {
        const { item, isLocked } = storedFields as SearchDocument;
        return KIND_BOOSTS[item.kind] * (isLocked ? LOCKED_BOOST : 1);
      },
    },
  });
  await index.addAllAsync(documents, { chunkSize: DOCUMENTS_PER_STEP });
  return index;
}

/** Returns the queries to try for `token`, from the strictest to the most tolerant. */
function listTokenQueries(token: string): Query[] {
  // As a prefix, one character matches most documents.
  if (token.length === 1) return [token];
  const prefixQuery = { queries: [token], prefix: true };
  // "r22" is not a misspelling of "r32", and "r12" must not find "r123".
  if (/\d/.test(token) || token.length < MIN_FUZZY_LENGTH) return [token, prefixQuery];
  // Levenshtein distance counts a transposition as two edits, but it is a single typo.
  const singleTypoQuery: Query = {
    combineWith: 'OR',
    queries: [{ queries: [token], fuzzy: 1 }, ...listTranspositions(token)],
  };
  return [prefixQuery, singleTypoQuery, { queries: [token], fuzzy: MAX_EDITS_PER_CHARACTER }];
}

function isExactTerm(item: SearchItem, tokens: string[]): boolean {
  const names = item.kind === 'term' ? Object.values(item.term.term) : [];
  // A name can carry a synonym in parentheses.
  return names
    .flatMap(name => name.split('('))
    .some(name => tokenizeQuery(name).join() === tokens.join());
}

/** Returns the documents that match every token of `query`, best first. */
export function findHits(index: SearchIndex, query: string): SearchHit[] {
  const tokens = tokenizeQuery(query);
  const queries = tokens.flatMap(token => {
    const tokenQuery = listTokenQueries(token).find(
      candidate => index.search(candidate).length > 0,
    );
    // The first letter of the next word must not empty the results while it is being typed.
    return tokenQuery ?? (token.length === 1 ? [] : token);
  });
  const hits = index
    .search({ queries, combineWith: 'AND' })
    .map(({ id, item, isLocked, terms }) => ({ id, item, isLocked, tokens: terms }));
  const exactHits = hits.filter(hit => isExactTerm(hit.item, tokens));
  return [...new Set([...exactHits, ...hits])];
}

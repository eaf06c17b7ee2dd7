import MiniSearch, { type SearchResult } from 'minisearch';

import { hasToken, searchKeyword } from './keywordQueries';
import { groupItems, sumValues } from '../../domain/collections';
import type { SearchDocument, SearchItem } from '../../domain/reference/searchDocuments';
import {
  extractKeywords,
  joinCompounds,
  listSingulars,
} from '../../domain/reference/searchKeywords';
import { tokenizeDocument } from '../../domain/reference/searchTokens';

const CHARACTERS_PER_STEP = 2500;

const MIN_PARTIAL_MATCH_COUNT = 2;

const TITLE_BOOST = 3;
const LOCKED_BOOST = 0.4;
/** Questions outnumber everything else, and would otherwise fill the top of the list. */
const KIND_BOOSTS: Record<SearchItem['kind'], number> = {
  term: 3,
  lesson: 2,
  keyNumber: 1,
  ruleChange: 1,
  refrigerant: 2,
  question: 0.4,
};

type StoredFields = Pick<SearchDocument, 'item' | 'isLocked'> & {
  /** The keywords of each name of a term or a refrigerant. */
  names: string[][];
};

export type SearchIndex = MiniSearch<SearchDocument>;

export type SearchHit = Pick<SearchDocument, 'id' | 'item' | 'isLocked'> & {
  /** The document's tokens that the query matched. */
  tokens: string[];
  /** The document lacks at least one keyword of the query. */
  isPartial: boolean;
};

type RankedHit = SearchHit & { isNamed: boolean; score: number };

/** Indexes in short steps, so that the screen's transition and typing stay smooth meanwhile. */
export async function buildSearchIndex(documents: Iterable<SearchDocument>): Promise<SearchIndex> {
  const index = new MiniSearch<SearchDocument>({
    fields: ['title', 'body'],
    storeFields: ['item', 'isLocked', 'names'],
    extractField: (document, field) =>
      field === 'names'
        ? listNames(document.item).map(extractKeywords)
        : document[field as keyof SearchDocument],
    tokenize: tokenizeDocument,
    searchOptions: {
      tokenize: keyword => [keyword],
      boost: { title: TITLE_BOOST },
      boostDocument: (_id, _token, storedFields) => {
        const { item, isLocked } = storedFields as StoredFields;
        return KIND_BOOSTS[item.kind] * (isLocked ? LOCKED_BOOST : 1);
      },
    },
  });
  // `addAllAsync` counts documents, and a lesson takes many times longer than a question.
  let characterCount = 0;
  for (const document of documents) {
    index.add(document);
    characterCount += document.title.length + document.body.length;
    if (characterCount >= CHARACTERS_PER_STEP) {
      characterCount = 0;
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
  }
  return index;
}

function listNames(item: SearchItem): string[] {
  if (item.kind === 'refrigerant') return [item.refrigerant.id, item.refrigerant.id.slice(2)];
  // A term can carry a synonym in parentheses.
  return item.kind === 'term' ? Object.values(item.term.term).flatMap(name => name.split('(')) : [];
}

function isNamedByKeywords({ names }: StoredFields, keywords: string[]): boolean {
  return names.some(
    name =>
      name.length === keywords.length &&
      keywords.every(keyword =>
        [keyword, ...listSingulars(keyword)].some(form => name.includes(form)),
      ),
  );
}

/** Combines the `results` of one document, one for each keyword that it matches. */
function buildHit(results: SearchResult[], keywords: string[]): RankedHit {
  const document = results[0] as SearchResult & StoredFields;
  return {
    id: document.id,
    item: document.item,
    isLocked: document.isLocked,
    tokens: results.flatMap(result => result.terms),
    isPartial: results.length < keywords.length,
    isNamed: isNamedByKeywords(document, keywords),
    // MiniSearch multiplies a score by the number of forms matched, which favors long documents.
    score: sumValues(results.map(result => result.score / result.queryTerms.length)),
  };
}

/** Returns the documents that match the most keywords of `query`, best first. */
function rankHits(index: SearchIndex, query: string): RankedHit[] {
  const searches = joinCompounds(extractKeywords(query), token => hasToken(index, token))
    .map(keyword => ({ keyword, results: searchKeyword(index, keyword) }))
    // The first letter of the next word must not empty the results while it is being typed.
    .filter(({ keyword, results }) => keyword.length > 1 || results.length > 0);
  const keywords = searches.map(({ keyword }) => keyword);
  const allResults = searches.flatMap(({ results }) => results);
  const resultsByDocument = [...groupItems(allResults, result => result.id).values()];
  const requiredMatchCount = Math.max(
    Math.min(keywords.length, MIN_PARTIAL_MATCH_COUNT),
    ...resultsByDocument.map(results => results.length),
  );
  return resultsByDocument
    .filter(results => results.length === requiredMatchCount)
    .map(results => buildHit(results, keywords))
    .sort(
      (left, right) => Number(right.isNamed) - Number(left.isNamed) || right.score - left.score,
    );
}

/** Lessons and questions are in English, so a Spanish term also finds those of its English name. */
export function findHits(index: SearchIndex, query: string): SearchHit[] {
  const hits = rankHits(index, query);
  const [firstHit] = hits;
  if (!firstHit?.isNamed || firstHit.item.kind !== 'term') return hits;
  const englishName = firstHit.item.term.term.en.replace(/\(.*/, '');
  if (extractKeywords(englishName).every(keyword => firstHit.tokens.includes(keyword))) return hits;

  const hitIds = new Set(hits.map(hit => hit.id));
  return [...hits, ...rankHits(index, englishName).filter(hit => !hitIds.has(hit.id))];
}

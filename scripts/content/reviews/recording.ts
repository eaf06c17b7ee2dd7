import path from 'node:path';

import { shuffleOptions } from './hashing';
import {
  type BlindSolveItem,
  listBlindSolveItems,
  listSourceCheckItems,
  type ReviewItem,
} from './items';
import {
  type BlindSolveEntry,
  blindSolveEntrySchema,
  OPTION_LETTERS,
  type ReviewEntry,
  type ReviewKind,
  type ReviewRecord,
  sourceCheckEntrySchema,
} from './schemas';
import { readReviewFile, REVIEWS_DIRECTORY, writeReviewFile } from './storage';
import { findDuplicates } from '../checks/references';
import type { Pack } from '../pack/readPack';

type ReviewResult = Pick<ReviewRecord, 'verdict' | 'answer' | 'secondDefensible' | 'note'>;

/** Pairs each entry with its item. Throws on a duplicate or unknown `itemId`, or a stale `hash`. */
function matchEntries<Entry extends ReviewEntry, Item extends ReviewItem>(
  entries: readonly Entry[],
  items: readonly Item[],
): { entry: Entry; item: Item }[] {
  const faults = findDuplicates(entries.map(({ itemId }) => itemId)).map(
    itemId => `${itemId}: duplicate entry`,
  );
  const matches: { entry: Entry; item: Item }[] = [];
  for (const entry of entries) {
    const item = items.find(({ itemId }) => itemId === entry.itemId);
    if (!item) {
      faults.push(`${entry.itemId}: unknown itemId`);
    } else if (!item.contentHash.startsWith(entry.hash)) {
      faults.push(`${entry.itemId}: hash "${entry.hash}" is stale; review the current text`);
    } else {
      matches.push({ entry, item });
    }
  }
  if (faults.length > 0) throw new Error(['no entry was recorded', ...faults].join('\n  '));
  return matches;
}

function gradeBlindSolve(entry: BlindSolveEntry, { question }: BlindSolveItem): ReviewResult {
  const options = shuffleOptions(question);
  const answer = options[OPTION_LETTERS.indexOf(entry.answer)];
  const secondDefensible = entry.secondDefensible
    ? options[OPTION_LETTERS.indexOf(entry.secondDefensible)]
    : undefined;
  const isPass =
    answer === question.options[question.correctIndex] && secondDefensible === undefined;
  return { verdict: isPass ? 'pass' : 'fail', answer, secondDefensible, note: entry.note };
}

function evaluateEntries(
  pack: Pack,
  kind: ReviewKind,
  entries: unknown,
): { item: ReviewItem; result: ReviewResult }[] {
  if (kind === 'blind-solve') {
    const matches = matchEntries(
      blindSolveEntrySchema.array().parse(entries),
      listBlindSolveItems(pack),
    );
    return matches.map(({ entry, item }) => ({ item, result: gradeBlindSolve(entry, item) }));
  }
  const matches = matchEntries(
    sourceCheckEntrySchema.array().parse(entries),
    listSourceCheckItems(pack),
  );
  return matches.map(({ entry: { verdict, note }, item }) => ({ item, result: { verdict, note } }));
}

/** Appends `newRecord` and drops the pass that it supersedes. Failed records are retained. */
function appendRecord(records: readonly ReviewRecord[], newRecord: ReviewRecord): ReviewRecord[] {
  const isSuperseded = ({ itemId, kind, verdict }: ReviewRecord): boolean =>
    itemId === newRecord.itemId && kind === newRecord.kind && verdict === 'pass';
  return [...records.filter(record => !isSuperseded(record)), newRecord];
}

/**
 * Validates all `entries`, then stores one record each in its group's file and returns the records.
 * Files of other groups are not written, so different groups can be recorded concurrently.
 */
export function recordReviews(
  pack: Pack,
  kind: ReviewKind,
  entries: unknown,
  reviewsDirectory = REVIEWS_DIRECTORY,
): ReviewRecord[] {
  const newRecords: ReviewRecord[] = [];
  for (const { item, result } of evaluateEntries(pack, kind, entries)) {
    const { itemId, contentHash, group } = item;
    const record: ReviewRecord = { itemId, kind, contentHash, ...result, labelledBy: 'model' };
    const filePath = path.join(reviewsDirectory, `${group}.json`);
    writeReviewFile(filePath, appendRecord(readReviewFile(filePath), record));
    newRecords.push(record);
  }
  return newRecords;
}

import fs from 'node:fs';

import { assertKnownValues, runCommand } from './commandLine';
import { type Pack, readPack } from './pack/readPack';
import { formatFailure } from './reviews/formatting';
import { listReviewGroups, listReviewItems } from './reviews/items';
import { recordReviews } from './reviews/recording';
import {
  HASH_PREFIX_LENGTH,
  REVIEW_KINDS,
  type ReviewKind,
  reviewKindSchema,
} from './reviews/schemas';
import { getReviewStatus, selectPendingItems } from './reviews/status';
import { readReviewRecords } from './reviews/storage';

const USAGE = `expected one of:
  npm run -s content:review -- pending <blind-solve|source-check> [group ...]
  npm run -s content:review -- record <blind-solve|source-check> <file.json>
  npm run -s content:review -- status`;

const ENTRY_FORMATS: Record<ReviewKind, string> = {
  'blind-solve':
    '{"itemId", "hash", "answer": "A".."D", "secondDefensible": "A".."D" | null, "note"}',
  'source-check': '{"itemId", "hash", "verdict": "pass" | "fail", "note"}',
};

function printPendingItems(pack: Pack, kind: ReviewKind, groups: readonly string[]): void {
  assertKnownValues('group', groups, listReviewGroups(pack));
  const records = readReviewRecords();
  const items = selectPendingItems(listReviewItems(pack, kind), records).filter(
    ({ group }) => groups.length === 0 || groups.includes(group),
  );
  console.log(`${items.length} pending. "record" reads a JSON array of ${ENTRY_FORMATS[kind]}`);
  for (const item of items) {
    console.log(
      `\n[${item.itemId}] hash ${item.contentHash.slice(0, HASH_PREFIX_LENGTH)}\n${item.text}`,
    );
    const { latestFailure } = getReviewStatus(item, records);
    // A blind-solve note could reveal the key.
    if (kind === 'source-check' && latestFailure)
      console.log(`LATEST FAILURE: ${latestFailure.note}`);
  }
}

function recordEntryFile(pack: Pack, kind: ReviewKind, filePath: string): void {
  const records = recordReviews(pack, kind, JSON.parse(fs.readFileSync(filePath, 'utf8')));
  const failedIds = records.filter(({ verdict }) => verdict === 'fail').map(({ itemId }) => itemId);
  console.log(
    [`${kind}: ${records.length} recorded, ${failedIds.length} failed`, ...failedIds].join('\n  '),
  );
}

function printStatus(pack: Pack, kind: ReviewKind): void {
  const records = readReviewRecords();
  const items = listReviewItems(pack, kind).map(item => ({
    ...item,
    ...getReviewStatus(item, records),
  }));
  const pendingItems = items.filter(({ verdict }) => verdict !== 'pass');
  const previouslyFailedItems = items.filter(({ latestFailure }) => latestFailure);
  const passedUnchangedItems = previouslyFailedItems.filter(
    item => item.verdict === 'pass' && item.latestFailure?.contentHash === item.contentHash,
  );
  console.log(
    `${kind}: ${items.length - pendingItems.length} current, ${pendingItems.length} pending, ` +
      `${previouslyFailedItems.length} failed at least once (${passedUnchangedItems.length} later passed unchanged)`,
  );
  const pendingGroups = new Set(pendingItems.map(({ group }) => group));
  if (pendingGroups.size > 0) console.log(`  pending groups: ${[...pendingGroups].join(' ')}`);
  for (const { verdict, latestFailure } of pendingItems) {
    if (verdict === 'fail' && latestFailure)
      console.log(`  FAILED ${formatFailure(latestFailure)}`);
  }
}

runCommand(() => {
  const [command, kindArgument, ...operands] = process.argv.slice(2);
  const pack = readPack();
  for (const fault of pack.schemaFaults) console.warn(`Excluded by a schema fault: ${fault}`);

  if (command === 'pending') {
    printPendingItems(pack, reviewKindSchema.parse(kindArgument), operands);
  } else if (command === 'record' && operands.length === 1 && operands[0]) {
    recordEntryFile(pack, reviewKindSchema.parse(kindArgument), operands[0]);
  } else if (command === 'status') {
    for (const kind of REVIEW_KINDS) printStatus(pack, kind);
  } else {
    throw new Error(USAGE);
  }
});

import type { ReviewItem } from './items';
import type { ReviewRecord } from './schemas';

export type ReviewStatus = {
  /** The latest verdict on the item's current hash, or undefined when that hash has no record. */
  verdict: ReviewRecord['verdict'] | undefined;
  /** The item's latest failed record, on any hash. */
  latestFailure: ReviewRecord | undefined;
};

export function getReviewStatus(item: ReviewItem, records: readonly ReviewRecord[]): ReviewStatus {
  const history = records.filter(
    ({ itemId, kind }) => itemId === item.itemId && kind === item.kind,
  );
  return {
    verdict: history.findLast(({ contentHash }) => contentHash === item.contentHash)?.verdict,
    latestFailure: history.findLast(({ verdict }) => verdict === 'fail'),
  };
}

/** Returns the `items` that have no passing record for their current hash. */
export function selectPendingItems(
  items: readonly ReviewItem[],
  records: readonly ReviewRecord[],
): ReviewItem[] {
  return items.filter(item => getReviewStatus(item, records).verdict !== 'pass');
}

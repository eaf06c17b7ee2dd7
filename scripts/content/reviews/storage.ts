import fs from 'node:fs';
import path from 'node:path';

import { type ReviewRecord, reviewRecordSchema } from './schemas';
import { listJsonFiles, PROJECT_DIRECTORY, readOptionalFile } from '../pack/files';

export const REVIEWS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content/reviews');

export function readReviewFile(filePath: string): ReviewRecord[] {
  return reviewRecordSchema.array().parse(JSON.parse(readOptionalFile(filePath) ?? '[]'));
}

export function readReviewRecords(reviewsDirectory = REVIEWS_DIRECTORY): ReviewRecord[] {
  return listJsonFiles(reviewsDirectory).flatMap(fileName =>
    readReviewFile(path.join(reviewsDirectory, fileName)),
  );
}

/** Replaces `filePath` atomically, so a concurrent process never reads a partial file. */
export function writeReviewFile(filePath: string, records: readonly ReviewRecord[]): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, `${JSON.stringify(records, null, 2)}\n`);
  fs.renameSync(temporaryPath, filePath);
}

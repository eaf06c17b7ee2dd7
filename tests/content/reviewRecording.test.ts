import fs from 'node:fs';

import { buildPack, buildQuestion, createTemporaryDirectory } from './fixtures';
import type { Question } from '../../domain/types/content';
import {
  hashForBlindSolve,
  hashForSourceCheck,
  shuffleOptions,
} from '../../scripts/content/reviews/hashing';
import { listReviewItems } from '../../scripts/content/reviews/items';
import { recordReviews } from '../../scripts/content/reviews/recording';
import { OPTION_LETTERS, type ReviewKind } from '../../scripts/content/reviews/schemas';
import { selectPendingItems } from '../../scripts/content/reviews/status';
import { readReviewRecords } from '../../scripts/content/reviews/storage';

const originalQuestion = buildQuestion();
const editedQuestion = buildQuestion({ explanation: 'Edited.' });

let reviewsDirectory: string;

function buildSourceCheckEntry(question: Question, verdict: string | undefined) {
  return { itemId: question.id, hash: hashForSourceCheck(question), verdict, note: 'A note.' };
}

function recordSourceCheck(question: Question, verdict: string | undefined): void {
  const pack = buildPack({ questions: [question] });
  recordReviews(pack, 'source-check', [buildSourceCheckEntry(question, verdict)], reviewsDirectory);
}

function recordBlindSolve(answer: string, secondDefensible?: string): void {
  const getLetter = (option: string) =>
    OPTION_LETTERS[shuffleOptions(originalQuestion).indexOf(option)];
  const entry = {
    itemId: originalQuestion.id,
    hash: hashForBlindSolve(originalQuestion),
    answer: getLetter(answer),
    secondDefensible: secondDefensible ? getLetter(secondDefensible) : null,
    note: 'A note.',
  };
  recordReviews(buildPack(), 'blind-solve', [entry], reviewsDirectory);
}

function readVerdicts(): string[] {
  return readReviewRecords(reviewsDirectory).map(({ verdict }) => verdict);
}

function isPending(question: Question, kind: ReviewKind): boolean {
  const items = listReviewItems(buildPack({ questions: [question], lessons: [] }), kind);
  return selectPendingItems(items, readReviewRecords(reviewsDirectory)).length > 0;
}

beforeEach(() => {
  reviewsDirectory = createTemporaryDirectory();
});

afterEach(() => fs.rmSync(reviewsDirectory, { recursive: true }));

describe('blind-solve verdict', () => {
  it('passes when the answer is the key', () => {
    recordBlindSolve('Evaporator');

    expect(readVerdicts()).toEqual(['pass']);
  });

  it('fails when the answer is not the key', () => {
    recordBlindSolve('Condenser');

    expect(readVerdicts()).toEqual(['fail']);
  });

  it('fails when a second option is defensible', () => {
    recordBlindSolve('Evaporator', 'Receiver');

    expect(readVerdicts()).toEqual(['fail']);
  });
});

describe('recordReviews', () => {
  it('stores a model-labelled record with the content hash', () => {
    recordSourceCheck(originalQuestion, 'pass');

    expect(readReviewRecords(reviewsDirectory)).toEqual([
      {
        itemId: 'unit-a-q01',
        kind: 'source-check',
        contentHash: hashForSourceCheck(originalQuestion),
        verdict: 'pass',
        note: 'A note.',
        labelledBy: 'model',
      },
    ]);
  });

  it("writes only the file of the item's group", () => {
    const pack = buildPack({
      questions: [originalQuestion, buildQuestion({ id: 'unit-b-q01', topic: 'unit-b' })],
    });

    recordReviews(
      pack,
      'source-check',
      [buildSourceCheckEntry(originalQuestion, 'pass')],
      reviewsDirectory,
    );

    expect(fs.readdirSync(reviewsDirectory)).toEqual(['unit-a.json']);
  });

  it('retains a failed record after a later pass', () => {
    recordSourceCheck(originalQuestion, 'fail');
    recordSourceCheck(editedQuestion, 'pass');

    expect(readVerdicts()).toEqual(['fail', 'pass']);
  });

  it('drops a superseded pass', () => {
    recordSourceCheck(originalQuestion, 'pass');
    recordSourceCheck(editedQuestion, 'pass');

    expect(readReviewRecords(reviewsDirectory)).toMatchObject([
      { contentHash: hashForSourceCheck(editedQuestion) },
    ]);
  });

  it('retains a pass of the other kind', () => {
    recordBlindSolve('Evaporator');
    recordSourceCheck(originalQuestion, 'pass');

    expect(readVerdicts()).toEqual(['pass', 'pass']);
  });

  it('rejects a source-check entry without a verdict', () => {
    expect(() => recordSourceCheck(originalQuestion, undefined)).toThrow('verdict');
  });

  it('rejects an entry whose item changed after the review', () => {
    const pack = buildPack({ questions: [editedQuestion] });
    const entries = [buildSourceCheckEntry(originalQuestion, 'pass')];

    expect(() => recordReviews(pack, 'source-check', entries, reviewsDirectory)).toThrow(
      'is stale',
    );
  });

  it('writes nothing when one entry has an unknown itemId', () => {
    const entry = buildSourceCheckEntry(originalQuestion, 'pass');
    const entries = [entry, { ...entry, itemId: 'missing' }];

    expect(() => recordReviews(buildPack(), 'source-check', entries, reviewsDirectory)).toThrow(
      'missing: unknown itemId',
    );
    expect(readVerdicts()).toEqual([]);
  });
});

describe('selectPendingItems after a passing source check', () => {
  beforeEach(() => recordSourceCheck(originalQuestion, 'pass'));

  it('excludes the unchanged item', () => {
    expect(isPending(originalQuestion, 'source-check')).toBe(false);
  });

  it('includes the item once it is edited', () => {
    expect(isPending(editedQuestion, 'source-check')).toBe(true);
  });

  it('includes the item for the other kind', () => {
    expect(isPending(originalQuestion, 'blind-solve')).toBe(true);
  });

  it('includes the item after a later failure on the same hash', () => {
    recordSourceCheck(originalQuestion, 'fail');

    expect(isPending(originalQuestion, 'source-check')).toBe(true);
  });
});

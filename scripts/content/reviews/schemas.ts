import { z } from 'zod';

import { textSchema } from '../pack/schemas';

export const REVIEW_KINDS = ['blind-solve', 'source-check'] as const;
export const OPTION_LETTERS = ['A', 'B', 'C', 'D'] as const;
export const HASH_PREFIX_LENGTH = 6;

export const reviewKindSchema = z.enum(REVIEW_KINDS);

const verdictSchema = z.enum(['pass', 'fail']);
const optionLetterSchema = z.enum(OPTION_LETTERS);

/** `hash` is the prefix printed by `pending`. It binds the entry to the text that was reviewed. */
const entrySchema = z.strictObject({
  itemId: textSchema,
  hash: z.string().min(HASH_PREFIX_LENGTH),
  note: textSchema,
});

export const blindSolveEntrySchema = entrySchema.extend({
  answer: optionLetterSchema,
  secondDefensible: optionLetterSchema.nullable(),
});

export const sourceCheckEntrySchema = entrySchema.extend({ verdict: verdictSchema });

/** `answer` and `secondDefensible` hold option text, and occur in blind-solve records only. */
export const reviewRecordSchema = z.strictObject({
  itemId: textSchema,
  kind: reviewKindSchema,
  contentHash: z.string().regex(/^[0-9a-f]+$/),
  verdict: verdictSchema,
  answer: textSchema.optional(),
  secondDefensible: textSchema.optional(),
  note: textSchema,
  labelledBy: z.literal('model'),
});

export type ReviewKind = z.infer<typeof reviewKindSchema>;
export type ReviewEntry = z.infer<typeof entrySchema>;
export type BlindSolveEntry = z.infer<typeof blindSolveEntrySchema>;
export type ReviewRecord = z.infer<typeof reviewRecordSchema>;

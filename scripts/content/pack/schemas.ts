import { z } from 'zod';

import { OPTION_COUNT, SECTION_IDS } from '../../../domain/types/content';

export const textSchema = z.string().regex(/\S/, 'must not be blank');
export const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
export const sectionIdSchema = z.enum(SECTION_IDS);

const orderSchema = z.int().positive();
const contentVersionSchema = z.string().regex(/^\d{4}\.\d+$/);

export const manifestSchema = z.strictObject({
  contentVersion: contentVersionSchema,
  rulesCheckedOn: z.iso.date(),
});

export const sectionSchema = z.strictObject({
  id: sectionIdSchema,
  title: textSchema,
  order: orderSchema,
});

export const unitSchema = z.strictObject({
  id: idSchema,
  sectionId: sectionIdSchema,
  title: textSchema,
  spanishTitle: textSchema,
  order: orderSchema,
});

export const questionSchema = z
  .strictObject({
    id: idSchema,
    sectionId: sectionIdSchema,
    topic: idSchema,
    objectiveId: textSchema,
    lessonId: idSchema,
    stem: textSchema,
    options: z.array(textSchema).length(OPTION_COUNT),
    correctIndex: z.int().min(0).lt(OPTION_COUNT),
    explanation: textSchema,
    optionRationales: z.array(textSchema.nullable()).length(OPTION_COUNT),
    citation: textSchema,
    relatedRule: textSchema.optional(),
    supportsTrueFalse: z.boolean(),
    freeTier: z.boolean(),
    contentVersion: contentVersionSchema,
  })
  .refine(({ options }) => new Set(options).size === options.length, {
    path: ['options'],
    message: 'must be distinct',
  })
  .refine(
    ({ optionRationales, correctIndex }) =>
      optionRationales.every(
        (rationale, index) => (rationale === null) === (index === correctIndex),
      ),
    {
      path: ['optionRationales'],
      message: 'must be null at correctIndex and at no other index',
    },
  );

export const lessonSchema = z.strictObject({
  id: idSchema,
  unitId: idSchema,
  order: orderSchema,
  title: textSchema.max(34),
  cards: z.array(textSchema),
  quizQuestionIds: z.array(idSchema),
});

export const citationSchema = z.strictObject({
  title: textSchema,
  summary: textSchema,
  url: z.url({ protocol: /^https$/ }),
});

export const figureSchema = z.strictObject({
  id: idSchema,
  title: textSchema,
  description: textSchema,
});

export type Manifest = z.infer<typeof manifestSchema>;
export type Figure = z.infer<typeof figureSchema>;

import { z } from 'zod';

import { idSchema, sectionIdSchema, textSchema } from './schemas';

const localizedTextSchema = z.strictObject({ en: textSchema, es: textSchema });
const refrigerantIdSchema = z.string().regex(/^R-\d+[A-Za-z]*(\([EZ]\))?$/);
const pressuresSchema = z.array(z.number().positive()).min(2);

export const saturationTableSchema = z
  .strictObject({
    id: refrigerantIdSchema,
    startTemperatureF: z.number(),
    stepF: z.number().positive(),
    bubblePsia: pressuresSchema,
    dewPsia: pressuresSchema.optional(),
  })
  .refine(({ bubblePsia, dewPsia }) => !dewPsia || dewPsia.length === bubblePsia.length, {
    path: ['dewPsia'],
    message: 'must have the length of bubblePsia',
  });

export const keyNumberSchema = z.strictObject({
  id: idSchema,
  sectionId: sectionIdSchema,
  group: localizedTextSchema,
  label: localizedTextSchema,
  value: localizedTextSchema,
  citation: textSchema,
});

export const ruleChangeSchema = z.strictObject({
  id: idSchema,
  sectionIds: z.array(sectionIdSchema).min(1),
  topic: localizedTextSchema,
  oldClaim: localizedTextSchema,
  currentRule: localizedTextSchema,
  citation: textSchema,
});

export const refrigerantSchema = z.strictObject({
  id: refrigerantIdSchema,
  commonName: localizedTextSchema.optional(),
  family: z.enum(['cfc', 'hcfc', 'hfc', 'hfo', 'hcfo', 'hfcHfoBlend', 'hydrocarbon', 'inorganic']),
  safetyClass: z.enum(['A1', 'A2L', 'A2', 'A3', 'B1', 'B2L', 'B2', 'B3']).optional(),
  odp: z.number().nonnegative().optional(),
  gwp: z.number().nonnegative().optional(),
  pressureClass: z.enum(['low', 'medium', 'high', 'veryHigh']).optional(),
  oil: localizedTextSchema.optional(),
  status: localizedTextSchema.optional(),
  citations: z.array(textSchema).min(1),
});

export const glossaryTermSchema = z.strictObject({
  id: idSchema,
  term: localizedTextSchema,
  definition: localizedTextSchema,
  aliases: z.array(textSchema),
});

export const examDayTopicSchema = z.strictObject({
  id: idSchema,
  title: localizedTextSchema,
  points: z.array(localizedTextSchema).min(1),
  citation: textSchema.optional(),
  link: z
    .strictObject({ label: localizedTextSchema, url: z.url({ protocol: /^https$/ }) })
    .optional(),
});

export type SaturationTable = z.infer<typeof saturationTableSchema>;

/** The reviewed files of `content/reference/`, keyed by base name. */
export type ReferenceRecords = {
  keyNumbers: z.infer<typeof keyNumberSchema>[];
  ruleChanges: z.infer<typeof ruleChangeSchema>[];
  refrigerants: z.infer<typeof refrigerantSchema>[];
  glossary: z.infer<typeof glossaryTermSchema>[];
  examDay: z.infer<typeof examDayTopicSchema>[];
};

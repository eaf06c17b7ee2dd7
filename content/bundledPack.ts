import { bundledLessons } from './bundledLessons';
import { bundledQuestions } from './bundledQuestions';
import { bundledReference } from './bundledReference';
import citations from './citations.json';
import type { ContentPack } from './ContentPack';
import figures from './figures.json';
import manifest from './manifest.json';
import units from './units.json';
import type { Unit } from '../domain/types/content';

/** The content tests check the JSON files against their schemas. */
export const bundledPack: ContentPack = {
  manifest,
  units: units as Unit[],
  lessons: bundledLessons,
  questions: bundledQuestions,
  citations,
  figures,
  reference: bundledReference,
};

import type { LocalDate } from '../domain/localDate';
import type { Citation, Lesson, Unit } from '../domain/types/content';

export type ContentManifest = { contentVersion: string; rulesCheckedOn: LocalDate };

/** The pack as an entry point hands it in. Units and lessons are in course order. */
export type ContentPack = {
  manifest: ContentManifest;
  units: Unit[];
  lessons: Lesson[];
  /** Not yet validated. */
  questions: unknown[];
  citations: Record<string, Citation>;
  /** The text alternative of each lesson figure. */
  figures: { id: string; description: string }[];
};

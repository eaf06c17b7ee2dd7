import type { LocalDate } from '../domain/localDate';
import type {
  ExamDayTopic,
  GlossaryTerm,
  KeyNumber,
  Refrigerant,
  RuleChange,
  SaturationTable,
} from '../domain/reference/types';
import type { Citation, Lesson, Unit } from '../domain/types/content';

type ContentManifest = { contentVersion: string; rulesCheckedOn: LocalDate };

/** One function per reference file, so that a file is evaluated only when a screen needs it. */
export type ReferenceLoaders = {
  loadSaturationTables(): SaturationTable[];
  loadKeyNumbers(): KeyNumber[];
  loadRuleChanges(): RuleChange[];
  loadRefrigerants(): Refrigerant[];
  loadGlossary(): GlossaryTerm[];
  loadExamDayTopics(): ExamDayTopic[];
};

/** The raw pack that an entry point passes to App. Units and lessons are in course order. */
export type ContentPack = {
  manifest: ContentManifest;
  units: Unit[];
  lessons: Lesson[];
  /** Not yet validated. */
  questions: unknown[];
  citations: Record<string, Citation>;
  /** The text alternative of each lesson figure. */
  figures: { id: string; description: string }[];
  reference: ReferenceLoaders;
};

import type { SectionId } from '../types/content';
import type { Locale } from '../types/settings';

export type LocalizedText = Record<Locale, string>;

/** Saturation pressures, one row every `stepF` from `startTemperatureF`. */
export type SaturationTable = {
  id: string;
  startTemperatureF: number;
  stepF: number;
  bubblePsia: number[];
  /** Present for a blend with temperature glide. */
  dewPsia?: number[];
};

export type KeyNumber = {
  id: string;
  sectionId: SectionId;
  group: LocalizedText;
  label: LocalizedText;
  value: LocalizedText;
  citation: string;
};

export type RuleChange = {
  id: string;
  sectionIds: SectionId[];
  topic: LocalizedText;
  oldClaim: LocalizedText;
  currentRule: LocalizedText;
  citation: string;
};

/** A property that has no source is absent. */
export type Refrigerant = {
  id: string;
  commonName?: LocalizedText;
  family: 'cfc' | 'hcfc' | 'hfc' | 'hfo' | 'hcfo' | 'hfcHfoBlend' | 'hydrocarbon' | 'inorganic';
  safetyClass?: 'A1' | 'A2L' | 'A2' | 'A3' | 'B1' | 'B2L' | 'B2' | 'B3';
  odp?: number;
  gwp?: number;
  pressureClass?: 'low' | 'medium' | 'high' | 'veryHigh';
  oil?: LocalizedText;
  status?: LocalizedText;
  citations: string[];
};

export type GlossaryTerm = {
  id: string;
  term: LocalizedText;
  definition: LocalizedText;
  /** Other English spellings and inflections of `term`. */
  aliases: string[];
};

export type ExamDayTopic = {
  id: string;
  title: LocalizedText;
  points: LocalizedText[];
  citation?: string;
  link?: { label: LocalizedText; url: string };
};

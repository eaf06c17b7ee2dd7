export const SECTION_IDS = ['core', 't1', 't2', 't3'] as const;
export type SectionId = (typeof SECTION_IDS)[number];

export const OPTION_COUNT = 4;
/** Indexed by an option's display index. */
export const OPTION_LETTERS = 'ABCD';

export type Section = { id: SectionId; title: string; order: number };

export type Unit = {
  id: string;
  sectionId: SectionId;
  title: string;
  /** Unit titles label filters and menus, so unlike lessons they are translated. */
  spanishTitle: string;
  order: number;
};

export type Lesson = {
  id: string;
  unitId: string;
  order: number;
  title: string;
  /** Markdown, one string per card. */
  cards: string[];
  quizQuestionIds: string[];
};

export type Question = {
  id: string;
  sectionId: SectionId;
  /** The id of the question's unit. */
  topic: string;
  objectiveId: string;
  /** The lesson that teaches the answer. */
  lessonId: string;
  stem: string;
  options: string[];
  correctIndex: number;
  explanation: string;
  /** Why each option is wrong; null at `correctIndex`. */
  optionRationales: (string | null)[];
  citation: string;
  /** The nearest regulation section, when `citation` is agency guidance. */
  relatedRule?: string;
  supportsTrueFalse: boolean;
  freeTier: boolean;
  contentVersion: string;
};

export type Citation = { title: string; summary: string; url: string };

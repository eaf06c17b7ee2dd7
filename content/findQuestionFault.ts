import { OPTION_COUNT, type Question, type Unit } from '../domain/types/content';

const REQUIRED_TEXT_FIELDS = [
  'id',
  'sectionId',
  'topic',
  'stem',
  'explanation',
  'citation',
] as const;
const BOOLEAN_FIELDS = ['freeTier', 'supportsTrueFalse'] as const;

function isNonEmptyString(value: unknown): value is string {
  return typeof value === 'string' && value.trim() !== '';
}

function isOptionList(value: unknown, isEntry: (entry: unknown) => boolean): boolean {
  return Array.isArray(value) && value.length === OPTION_COUNT && value.every(isEntry);
}

function isOptionIndex(value: unknown): boolean {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value < OPTION_COUNT;
}

/**
 * Describes why `record` cannot be shown as a question, or returns null when it can. This runs on
 * every question at start-up, where a zod schema would cost about 30 times as much.
 */
export function findQuestionFault(
  record: unknown,
  unitsById: ReadonlyMap<string, Unit>,
): string | null {
  if (typeof record !== 'object' || record === null) return 'the record is not an object';
  const question: Partial<Record<keyof Question, unknown>> = record;

  const emptyField = REQUIRED_TEXT_FIELDS.find(field => !isNonEmptyString(question[field]));
  if (emptyField) return `${emptyField} is not a non-empty string`;
  const nonBooleanField = BOOLEAN_FIELDS.find(field => typeof question[field] !== 'boolean');
  if (nonBooleanField) return `${nonBooleanField} is not a boolean`;
  if (question.relatedRule !== undefined && !isNonEmptyString(question.relatedRule)) {
    return 'relatedRule is not a non-empty string';
  }
  if (!isOptionList(question.options, isNonEmptyString)) {
    return `options is not ${OPTION_COUNT} non-empty strings`;
  }
  if (!isOptionIndex(question.correctIndex)) {
    return `correctIndex ${JSON.stringify(question.correctIndex)} is not an index into options`;
  }
  if (
    !isOptionList(question.optionRationales, entry => entry === null || isNonEmptyString(entry))
  ) {
    return `optionRationales is not ${OPTION_COUNT} strings or nulls`;
  }
  const unit = unitsById.get(String(question.topic));
  if (!unit || unit.sectionId !== question.sectionId) {
    return `topic ${String(question.topic)} is not a unit of sectionId ${String(question.sectionId)}`;
  }
  return null;
}

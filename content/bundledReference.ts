import type { ReferenceLoaders } from './ContentPack';

/** Each `require` evaluates its file on the first call and returns the cached value afterward. */
export const bundledReference: ReferenceLoaders = {
  loadSaturationTables: () => require('./reference/saturation.json'),
  loadKeyNumbers: () => require('./reference/keyNumbers.json'),
  loadRuleChanges: () => require('./reference/ruleChanges.json'),
  loadRefrigerants: () => require('./reference/refrigerants.json'),
  loadGlossary: () => require('./reference/glossary.json'),
  loadExamDayTopics: () => require('./reference/examDay.json'),
};

import fc from 'fast-check';

import { findQuestionFault } from './findQuestionFault';
import { assertProperty } from '../tests/support/domainBuilders';
import { buildQuestion, fixturePack } from '../tests/support/fixturePack';

const unitsById = new Map(fixturePack.units.map(unit => [unit.id, unit]));

function findFaultWith(field: string, value: unknown): string | null {
  return findQuestionFault({ ...buildQuestion(), [field]: value }, unitsById);
}

it.each([
  ['correctIndex', 0],
  ['correctIndex', 3],
  ['relatedRule', undefined],
  ['relatedRule', '40 CFR 82.154'],
])('accepts %s %j', (field, value) => {
  expect(findFaultWith(field, value)).toBeNull();
});

it.each([
  ['id', 7],
  ['stem', ''],
  ['explanation', undefined],
  ['citation', ' '],
  ['relatedRule', {}],
  ['options', 'abcd'],
  ['options', ['a', 'b', 'c']],
  ['options', ['a', 'b', 'c', 'd', 'e']],
  ['options', ['a', 'b', 'c', '']],
  ['correctIndex', -1],
  ['correctIndex', 4],
  ['correctIndex', 1.5],
  ['correctIndex', '1'],
  ['correctIndex', { toString: null }],
  ['optionRationales', undefined],
  ['optionRationales', ['a', null, 'c', 4]],
  ['topic', 'unknown-unit'],
  ['topic', ['core-alpha']],
  ['sectionId', 't1'],
  ['sectionId', { toString: null }],
  ['freeTier', 'false'],
  ['supportsTrueFalse', 'false'],
])('names the field in the fault of %s %j', (field, value) => {
  expect(findFaultWith(field, value)).toContain(field);
});

it('returns a fault for an arbitrary JSON value', () => {
  assertProperty(
    fc.property(fc.jsonValue(), record => {
      expect(findQuestionFault(record, unitsById)).toEqual(expect.any(String));
    }),
  );
});

import { getVisibleMockExamIds, getVisibleSectionIds } from './sections';

describe.each([
  ['t1', ['core', 't1'], ['core', 't1']],
  ['t2', ['core', 't2'], ['core', 't2']],
  ['t3', ['core', 't3'], ['core', 't3']],
  ['universal', ['core', 't1', 't2', 't3'], ['core', 't1', 't2', 't3', 'universal']],
] as const)('the target %s', (target, expectedSectionIds, expectedExamIds) => {
  it(`shows the sections ${expectedSectionIds}`, () => {
    expect(getVisibleSectionIds(target)).toEqual(expectedSectionIds);
  });

  it(`shows the mocks ${expectedExamIds}`, () => {
    expect(getVisibleMockExamIds(target)).toEqual(expectedExamIds);
  });
});

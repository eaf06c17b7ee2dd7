import { createUnitFilter, filterPracticePool, type PracticeFilter } from './practiceFilter';
import { buildQuestions, buildStats, getIds } from '../tests/support/domainBuilders';
import { fixturePack } from '../tests/support/fixturePack';

const questions = [
  ...buildQuestions(2, { topic: 'ozone' }),
  ...buildQuestions(1, { topic: 'safety' }),
  ...buildQuestions(1, { topic: 'oils' }),
  ...buildQuestions(1, { topic: 'chillers', sectionId: 't3' }),
];
const stats = buildStats({
  ozone0: { bookmarked: false },
  ozone1: { bookmarked: true },
  safety0: { bookmarked: true },
  chillers0: { bookmarked: true },
});

it.each<[PracticeFilter, string[]]>([
  [{ sectionId: 'core', unitIds: [] }, ['ozone0', 'ozone1', 'safety0', 'oils0']],
  [{ sectionId: 'core', unitIds: ['oils', 'safety'] }, ['safety0', 'oils0']],
  [{ sectionId: 'core', unitIds: ['chillers'] }, []],
  [{ sectionId: 'core', unitIds: [], bookmarkedOnly: true }, ['ozone1', 'safety0']],
  [{ sectionId: 'core', unitIds: ['ozone'], bookmarkedOnly: true }, ['ozone1']],
])('filters by %j to %j', (filter, expectedIds) => {
  expect(getIds(filterPracticePool(questions, filter, stats))).toEqual(expectedIds);
});

it('creates a filter for one unit in its section', () => {
  expect(createUnitFilter(fixturePack.units.at(-1)!)).toEqual({
    sectionId: 't3',
    unitIds: ['t3-beta'],
  });
});

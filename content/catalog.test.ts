import { findQuestions, loadCatalog } from './catalog';
import { getIds } from '../tests/support/domainBuilders';
import { buildQuestion, fixturePack } from '../tests/support/fixturePack';

const firstQuestion = buildQuestion({ id: 'first' });
const lastQuestion = buildQuestion({ id: 'last' });

describe.each([
  ['null', null, 'not an object'],
  ['an invalid question', buildQuestion({ citation: '' }), 'citation'],
  ['a duplicate id', buildQuestion({ id: 'first', stem: 'Other?' }), 'id first is a duplicate'],
])('a pack that holds %s', (_, record, expectedFault) => {
  const pack = { ...fixturePack, questions: [firstQuestion, record, lastQuestion] };

  it('loads without that record in any index', () => {
    const { questions, questionsById, questionsByUnitId } = loadCatalog(pack, jest.fn());

    expect(questions).toEqual([firstQuestion, lastQuestion]);
    expect([...questionsById.values()]).toEqual(questions);
    expect(questionsByUnitId.get('core-alpha')).toEqual(questions);
  });

  it('logs its index and fault once', () => {
    const logError = jest.fn();

    loadCatalog(pack, logError);

    expect(logError.mock.calls).toEqual([[expect.stringMatching(`index 1: .*${expectedFault}`)]]);
  });
});

describe('a valid pack', () => {
  const catalog = loadCatalog(fixturePack, jest.fn());

  it.each([
    ['unitsById', 't2-beta'],
    ['lessonsById', 't2-beta-l2'],
    ['questionsById', 't2-beta-q10'],
  ] as const)('has %s with the record %s', (indexName, id) => {
    expect(catalog[indexName].get(id)).toMatchObject({ id });
  });

  it('groups the lessons by unit, in course order', () => {
    expect(getIds(catalog.lessonsByUnitId.get('t1-beta')!)).toEqual(['t1-beta-l1', 't1-beta-l2']);
  });

  it('finds questions in the given order and omits an unknown id', () => {
    const questions = findQuestions(catalog, ['t1-beta-q2', 'removed', 'core-alpha-q1']);

    expect(getIds(questions)).toEqual(['t1-beta-q2', 'core-alpha-q1']);
  });
});

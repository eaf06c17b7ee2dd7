import { buildSearchIndex, findHits } from './searchIndex';
import { bundledReference } from '../../content/bundledReference';
import { buildSearchDocument } from '../../domain/reference/searchDocuments';
import { buildQuestion } from '../../tests/support/fixturePack';

const STEMS = {
  blend: 'Measure the superheat of R-410A.',
  cfc: 'Find the leak in 50 lb of R-12.',
  chiller: 'La evacuación del R-123, Type III, at its peak.',
};

async function findQuestionIds(query: string, isPaid = true) {
  const documents = Object.entries(STEMS).map(([id, stem]) =>
    buildSearchDocument(
      { kind: 'question', question: buildQuestion({ id, stem }) },
      { isPaid, hasStartedCoreMock: false },
    ),
  );
  return findHits(await buildSearchIndex(documents), query).map(({ id }) =>
    id.replace('question:', ''),
  );
}

it.each(['r410a', 'R 410A', 'R-410a', 'R–410A', 'R-410 A', '410a', 'r410'])(
  'finds R-410A by %j',
  async query => {
    expect(await findQuestionIds(query)).toEqual(['blend']);
  },
);

it.each([
  ['a missing accent', 'evacuacion', 'chiller'],
  ['an extra accent', 'súperheat', 'blend'],
  ['a missing letter', 'superhet', 'blend'],
  ['swapped letters', 'laek', 'cfc'],
  ['two typos in a long word', 'suparheet', 'blend'],
  ['an unfinished word', 'superh', 'blend'],
  ['a unit without its space', '50lb', 'cfc'],
  ['an Arabic type number', 'type 3', 'chiller'],
])('tolerates %s', async (_description, query, expectedId) => {
  expect(await findQuestionIds(query)).toEqual([expectedId]);
});

it.each(['r12', 'leak'])('adds no near match to the exact match of %j', async query => {
  expect(await findQuestionIds(query)).toEqual(['cfc']);
});

it.each(['r22', 'leak superheat', '?', 'constructor'])('finds nothing for %j', async query => {
  expect(await findQuestionIds(query)).toEqual([]);
});

it('ranks the glossary term that the query names first', async () => {
  const documents = bundledReference
    .loadGlossary()
    .map(term =>
      buildSearchDocument({ kind: 'term', term }, { isPaid: false, hasStartedCoreMock: false }),
    );

  const [firstHit] = findHits(await buildSearchIndex(documents), 'evacuacion');

  expect(firstHit?.id).toBe('term:evacuation');
});

it('matches the explanation of an open question', async () => {
  expect(await findQuestionIds('explanation blend')).toEqual(['blend']);
});

it('does not match the explanation of a locked question', async () => {
  expect(await findQuestionIds('explanation blend', false)).toEqual([]);
});

it('keeps the results while the first letter of the next word is typed', async () => {
  expect(await findQuestionIds('measure s')).toEqual(['blend']);
});

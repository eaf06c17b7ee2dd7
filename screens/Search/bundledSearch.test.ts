import { buildSearchIndex, findHits, type SearchIndex } from './searchIndex';
import { bundledPack } from '../../content/bundledPack';
import { buildSearchDocument, type SearchItem } from '../../domain/reference/searchDocuments';
import type { Question } from '../../domain/types/content';

const { reference, lessons, questions } = bundledPack;
const items: SearchItem[] = [
  ...reference.loadGlossary().map(term => ({ kind: 'term' as const, term })),
  ...reference.loadKeyNumbers().map(keyNumber => ({ kind: 'keyNumber' as const, keyNumber })),
  ...reference
    .loadRefrigerants()
    .map(refrigerant => ({ kind: 'refrigerant' as const, refrigerant })),
  ...lessons.map(lesson => ({ kind: 'lesson' as const, lesson })),
  ...(questions as Question[]).map(question => ({ kind: 'question' as const, question })),
];

const buildIndex = (isPaid: boolean) =>
  buildSearchIndex(
    items.map(item => buildSearchDocument(item, { isPaid, hasStartedCoreMock: false })),
  );

let paidIndex: SearchIndex;
let freeIndex: SearchIndex;

beforeAll(async () => {
  [paidIndex, freeIndex] = await Promise.all([buildIndex(true), buildIndex(false)]);
});

const findIds = (query: string, index = paidIndex) => findHits(index, query).map(({ id }) => id);

it.each([
  ['leak rates', 'leak rate'],
  ['cylinders', 'cylinder'],
  ['penalties', 'penalty'],
  ['CFCs', 'CFC'],
  ['presiones', 'presión'],
  ['50 pounds', '50 lb'],
  ['brazing', 'braze'],
  ['recuperar', 'recuperación'],
  ['freon', 'refrigerant'],
  ['freón', 'refrigerante'],
  ['tanks', 'cylinder'],
  ['sub cooling', 'subcooling'],
  ['sobrecalentamiento', 'superheat'],
  ['40 CFR 82.157', '82.157'],
  ['40 C.F.R. § 82.157(c)(2)', '82.157'],
  ['sección 82.157', '82.157'],
])('finds by %j everything that %j finds', (query, baseQuery) => {
  const expectedIds = findIds(baseQuery);

  expect(expectedIds).not.toEqual([]);
  expect(findIds(query)).toEqual(expect.arrayContaining(expectedIds));
});

it.each([
  ['what is superheat', 'term:superheat'],
  ['what’s a leak rate?', 'term:leak-rate'],
  ['qué es el sobrecalentamiento', 'term:superheat'],
  ['válvulas de servicio', 'term:service-valve'],
  ['class I substance', 'term:class-i-substance'],
  ['r22', 'refrigerant:R-22'],
  ['410a', 'refrigerant:R-410A'],
  ['qué aceite lleva el r22', 'refrigerant:R-22'],
])('ranks first for %j the item %s', (query, expectedId) => {
  expect(findIds(query)[0]).toBe(expectedId);
});

it('finds every question that cites a section, on the free tier too', () => {
  const expectedIds = (questions as Question[])
    .filter(({ citation }) => citation.startsWith('40 CFR 82.157'))
    .map(({ id }) => `question:${id}`);

  const questionIds = findIds('82.157', freeIndex).filter(id => id.startsWith('question:'));

  expect(new Set(questionIds)).toEqual(new Set(expectedIds));
});

it.each(['hcfc', 'a1', '0.055', '1,810', 'mineral', '2020'])(
  'matches the value %j of a refrigerant card only when the card is open',
  query => {
    expect(findIds(query)).toContain('refrigerant:R-22');
    expect(findIds(query, freeIndex)).not.toContain('refrigerant:R-22');
  },
);

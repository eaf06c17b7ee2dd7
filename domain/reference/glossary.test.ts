import { buildGlossaryIndex, filterTerms, findUsedTerms } from './glossary';
import type { GlossaryTerm } from './types';

function buildTerm(
  en: string,
  es: string,
  definition: string,
  aliases: string[] = [],
): GlossaryTerm {
  return { id: en, term: { en, es }, definition: { en: definition, es: '' }, aliases };
}

const terms = [
  buildTerm('Recover', 'Recuperación', 'To remove refrigerant.', ['recovery']),
  buildTerm('Recovery cylinder', 'Cilindro', 'It holds what you recover.'),
  buildTerm('Filter-drier', 'Filtro', 'It absorbs moisture.'),
  buildTerm('DOT', 'DOT', 'An agency.'),
];

describe('findUsedTerms', () => {
  it.each([
    ['matches an alias in any case', 'Recovery comes first.', ['Recover']],
    ['prefers the longest spelling', 'Weigh the recovery cylinder.', ['Recovery cylinder']],
    ['ignores markdown and hyphens', 'A **filter** drier.', ['Filter-drier']],
    ['matches whole words only', 'It is unrecoverable.', []],
    ['matches an acronym only in capitals', 'A red dot.', []],
    ['returns a repeated term once', 'DOT, then DOT.', ['DOT']],
    ['puts a term that other definitions use last', 'Recover, says DOT.', ['DOT', 'Recover']],
  ])('%s', (_description, text, expectedIds) => {
    expect(findUsedTerms(buildGlossaryIndex(terms), text).map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('filterTerms', () => {
  it.each([
    ['RECUPERACION', 'Recover'],
    ['what is a filter drier', 'Filter-drier'],
    ['recuperaciones', 'Recover'],
    ['filter dr', 'Filter-drier'],
  ])('matches %j to %s', (query, expectedId) => {
    expect(filterTerms(terms, query).map(({ id }) => id)).toEqual([expectedId]);
  });

  it('returns every term for a blank query', () => {
    expect(filterTerms(terms, ' ')).toEqual(terms);
  });
});

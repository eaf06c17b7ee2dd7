import { buildQuestion } from './fixtures';
import type { Question } from '../../domain/types/content';
import { formatBlindQuestion } from '../../scripts/content/reviews/formatting';
import {
  hashFigure,
  hashForBlindSolve,
  hashForSourceCheck,
  shuffleOptions,
} from '../../scripts/content/reviews/hashing';

const question = buildQuestion();
const reorderedQuestion = buildQuestion({
  options: [...question.options].reverse(),
  correctIndex: 3,
});

describe('hashForBlindSolve', () => {
  it.each<Partial<Question>>([
    { stem: 'Which part rejects heat?' },
    { options: ['Evaporator', 'Condenser', 'Compressor', 'Accumulator'] },
    { correctIndex: 1 },
  ])('changes with %j', overrides => {
    expect(hashForBlindSolve(buildQuestion(overrides))).not.toBe(hashForBlindSolve(question));
  });

  it('ignores the explanation', () => {
    expect(hashForBlindSolve(buildQuestion({ explanation: 'Edited.' }))).toBe(
      hashForBlindSolve(question),
    );
  });

  it('ignores option order', () => {
    expect(hashForBlindSolve(reorderedQuestion)).toBe(hashForBlindSolve(question));
  });
});

describe('hashForSourceCheck', () => {
  it.each<Partial<Question>>([
    { explanation: 'Edited.' },
    { citation: '40 CFR 82.154' },
    { supportsTrueFalse: false },
  ])('changes with %j', overrides => {
    expect(hashForSourceCheck(buildQuestion(overrides))).not.toBe(hashForSourceCheck(question));
  });

  it.each<Partial<Question>>([{ contentVersion: '2027.2' }, { freeTier: true }])(
    'ignores %j',
    overrides => {
      expect(hashForSourceCheck(buildQuestion(overrides))).toBe(hashForSourceCheck(question));
    },
  );

  it('ignores the order of nested object keys', () => {
    expect(hashForSourceCheck({ term: { en: 'Leak', es: 'Fuga' } })).toBe(
      hashForSourceCheck({ term: { es: 'Fuga', en: 'Leak' } }),
    );
  });
});

describe('hashFigure', () => {
  const figure = { id: 'chart', title: 'Chart', description: 'A chart.', source: '<Rect x={1} />' };

  it('ignores white space in the source', () => {
    expect(hashFigure({ ...figure, source: '<Rect\n  x={1}\n/>\n' })).toBe(hashFigure(figure));
  });

  it('changes with the source', () => {
    expect(hashFigure({ ...figure, source: '<Rect x={2} />' })).not.toBe(hashFigure(figure));
  });
});

describe('shuffleOptions', () => {
  it('is independent of the stored option order', () => {
    expect(shuffleOptions(reorderedQuestion)).toEqual(shuffleOptions(question));
  });

  it('distributes the key over every index', () => {
    const keyIndexes = Array.from({ length: 40 }, (_, index) =>
      shuffleOptions(buildQuestion({ stem: `Stem ${index}?` })).indexOf('Evaporator'),
    );

    expect(new Set(keyIndexes)).toEqual(new Set([0, 1, 2, 3]));
  });
});

describe('formatBlindQuestion', () => {
  it('contains only the stem and the lettered options', () => {
    expect(formatBlindQuestion(question)).toMatch(/^Which part absorbs heat\?(\n[A-D]\. \w+){4}$/);
  });
});

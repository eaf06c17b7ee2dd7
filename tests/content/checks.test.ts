import { buildLesson, buildPack, buildQuestion } from './fixtures';
import {
  findMissingRelatedRules,
  findUndefinedCitations,
  findUnusedCitations,
  isOfficialUrl,
} from '../../scripts/content/checks/citations';
import { countLessonWords, findLessonFaults } from '../../scripts/content/checks/lessons';
import {
  coversFlammableRefrigerant,
  findNearDuplicateStems,
  hasNegativeStem,
} from '../../scripts/content/checks/questions';
import {
  findBrokenFigureReferences,
  findBrokenReferences,
} from '../../scripts/content/checks/references';

describe('question checks', () => {
  it.each([
    ['Which of these is not a CFC?', true],
    ['Each of these is a major repair EXCEPT which one?', true],
    ['The compressor does not run. Which level applies?', false],
  ])('classifies the stem "%s" as negative: %s', (stem, expectedResult) => {
    expect(hasNegativeStem(buildQuestion({ stem }))).toBe(expectedResult);
  });

  it('ignores a flammable refrigerant that occurs only in a wrong option', () => {
    const question = buildQuestion({ options: ['R-22', 'R-32', 'R-290', 'R-12'] });

    expect(coversFlammableRefrigerant(question)).toBe(false);
  });

  it('reports stems that differ only in word order', () => {
    const questions = [
      buildQuestion({ id: 'first', stem: 'What is the fill limit of a recovery cylinder?' }),
      buildQuestion({ id: 'second', stem: 'Recovery cylinders have what fill limit?' }),
      buildQuestion({ id: 'third', stem: 'What color is a recovery cylinder?' }),
    ];

    expect(findNearDuplicateStems(questions)).toEqual([
      expect.stringContaining('first and second'),
    ]);
  });
});

describe('lesson checks', () => {
  it('excludes Markdown syntax and figure embeds from the word count', () => {
    const cards = [
      '## One\n\n![A chart](figure:chart)',
      '| two | three |\n| --- | --- |\n- **four**',
    ];

    expect(countLessonWords(buildLesson({ cards }))).toBe(4);
  });

  it('reports a word count outside the range', () => {
    expect(findLessonFaults(buildLesson())).toContain(
      'unit-a-l1: word count is 5, expected 250 to 400',
    );
  });
});

describe('reference checks', () => {
  it('reports a duplicate id', () => {
    const pack = buildPack({ questions: [buildQuestion(), buildQuestion()] });

    expect(findBrokenReferences(pack)).toEqual(['unit-a-q01: duplicate id']);
  });

  it('reports an undefined lessonId', () => {
    expect(findBrokenReferences(buildPack({ lessons: [] }))).toEqual([
      expect.stringContaining('lessonId "unit-a-l1"'),
    ]);
  });

  it('reports an undefined quiz question', () => {
    expect(findBrokenReferences(buildPack({ questions: [] }))).toEqual([
      expect.stringContaining('quiz question "unit-a-q01"'),
    ]);
  });

  it('reports an undefined figure', () => {
    const pack = buildPack({ lessons: [buildLesson({ cards: ['![A chart](figure:chart)'] })] });

    expect(findBrokenFigureReferences(pack)).toEqual([expect.stringContaining('figure "chart"')]);
  });
});

describe('citation checks', () => {
  it('reports an undefined citation', () => {
    expect(findUndefinedCitations(buildPack())).toEqual([expect.stringContaining('40 CFR 82.152')]);
  });

  it('reports an unused citation', () => {
    const entry = { title: 'Title', summary: 'Summary.', url: 'https://www.ecfr.gov/' };
    const pack = buildPack({ citations: { '40 CFR 82.152': entry, '40 CFR 82.154': entry } });

    expect(findUnusedCitations(pack)).toEqual(['40 CFR 82.154']);
  });

  it('reports a guidance citation without relatedRule', () => {
    const pack = buildPack({ questions: [buildQuestion({ citation: 'EPA Refrigerant Safety' })] });

    expect(findMissingRelatedRules(pack)).toHaveLength(1);
  });

  it('rejects a URL that has ".gov" only in its path', () => {
    expect(isOfficialUrl('https://example.com/www.epa.gov')).toBe(false);
  });
});

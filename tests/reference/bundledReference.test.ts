import type { z } from 'zod';

import { bundledPack } from '../../content/bundledPack';
import type { ReferenceLoaders } from '../../content/ContentPack';
import { buildCardUtterance, buildQuestionUtterance } from '../../domain/reference/utterances';
import type { Question } from '../../domain/types/content';
import * as schemas from '../../scripts/content/pack/referenceSchemas';

const ANDROID_MAX_UTTERANCE_LENGTH = 4000;

/** This annotation makes the type checker compare each schema with its domain type. */
const LOADER_SCHEMAS: {
  [Name in keyof ReferenceLoaders]: z.ZodType<ReturnType<ReferenceLoaders[Name]>>;
} = {
  loadSaturationTables: schemas.saturationTableSchema.array(),
  loadKeyNumbers: schemas.keyNumberSchema.array(),
  loadRuleChanges: schemas.ruleChangeSchema.array(),
  loadRefrigerants: schemas.refrigerantSchema.array(),
  loadGlossary: schemas.glossaryTermSchema.array(),
  loadExamDayTopics: schemas.examDayTopicSchema.array(),
};

it.each(Object.keys(LOADER_SCHEMAS) as (keyof ReferenceLoaders)[])(
  '%s returns records of its type',
  name => {
    expect(LOADER_SCHEMAS[name].safeParse(bundledPack.reference[name]()).error).toBeUndefined();
  },
);

it('evaluates a reference file only when its loader is called', () => {
  jest.isolateModules(() => {
    const evaluateGlossary = jest.fn(() => []);
    jest.doMock('../../content/reference/glossary.json', evaluateGlossary);

    const { reference } = jest.requireActual('../../content/bundledPack').bundledPack;
    expect(evaluateGlossary).not.toHaveBeenCalled();

    reference.loadGlossary();
    expect(evaluateGlossary).toHaveBeenCalledTimes(1);
  });
});

describe('the utterances of the whole pack', () => {
  const utterances = [
    ...bundledPack.lessons.flatMap(lesson => lesson.cards).map(buildCardUtterance),
    ...(bundledPack.questions as Question[]).map(question =>
      buildQuestionUtterance(question, [0, 1, 2, 3]),
    ),
  ];

  it('hold no markup, symbol, acronym or abbreviated unit', () => {
    const unspokenPattern = /[^\w\s.,:;?!'"()%$-]|\b(lbs?|oz|ft|Hg|psi[ag]?)\b|R-\d|[A-Z]{2}/;

    expect(utterances.filter(utterance => unspokenPattern.test(utterance))).toEqual([]);
  });

  it('fit the input limit of the Android speech engine', () => {
    expect(Math.max(...utterances.map(({ length }) => length))).toBeLessThan(
      ANDROID_MAX_UTTERANCE_LENGTH,
    );
  });
});

import {
  findMissingRelatedRules,
  findUndefinedCitations,
  findUnusedCitations,
  isOfficialUrl,
} from '../../scripts/content/checks/citations';
import { findCoverageFaults } from '../../scripts/content/checks/coverage';
import { GUESSING_SCORE_LIMIT, scoreStrategy } from '../../scripts/content/checks/guessingScore';
import { GUESSING_STRATEGIES } from '../../scripts/content/checks/guessingStrategies';
import { extractFigureIds, findLessonFaults } from '../../scripts/content/checks/lessons';
import {
  coversFlammableRefrigerant,
  dependsOnOptionOrder,
  findNearDuplicateStems,
  hasNegativeStem,
  MINIMUM_FLAMMABLE_COUNT,
  NEGATIVE_STEM_SHARE_LIMIT,
} from '../../scripts/content/checks/questions';
import {
  findBrokenFigureReferences,
  findBrokenReferences,
} from '../../scripts/content/checks/references';
import unitTargets from '../../scripts/content/checks/unitTargets.json';
import { readPack } from '../../scripts/content/pack/readPack';
import { listReviewItems } from '../../scripts/content/reviews/items';
import { REVIEW_KINDS } from '../../scripts/content/reviews/schemas';
import { selectPendingItems } from '../../scripts/content/reviews/status';
import { readReviewRecords } from '../../scripts/content/reviews/storage';

const pack = readPack();
const { questions, lessons, units, figures } = pack;

describe('schema', () => {
  it('accepts every record', () => {
    expect(pack.schemaFaults).toEqual([]);
  });

  it('has a manifest', () => {
    expect(pack.manifest).toBeDefined();
  });
});

describe('counts', () => {
  it('has 451 questions', () => {
    expect(questions.length).toBe(451);
  });

  it.each([
    ['core', 175],
    ['t1', 84],
    ['t2', 104],
    ['t3', 88],
  ])('gives section %s %i questions', (sectionId, expectedCount) => {
    expect(questions.filter(question => question.sectionId === sectionId).length).toBe(
      expectedCount,
    );
  });

  it('has a target for every unit', () => {
    expect(unitTargets.map(({ unitId }) => unitId)).toEqual(units.map(({ id }) => id));
  });

  it('meets the question, lesson and objective targets of every unit', () => {
    expect(findCoverageFaults(pack)).toEqual([]);
  });

  it('covers 114 objectives', () => {
    expect(new Set(questions.map(({ objectiveId }) => objectiveId)).size).toBe(114);
  });

  it('has at least 75 lessons', () => {
    expect(lessons.length).toBeGreaterThanOrEqual(75);
  });

  it('has at least 14 figures', () => {
    expect(figures.length).toBeGreaterThanOrEqual(14);
  });
});

describe('free tier', () => {
  const freeQuestions = questions.filter(({ freeTier }) => freeTier);

  it('has 15 questions', () => {
    expect(freeQuestions.length).toBe(15);
  });

  it('spans every Core unit and no other unit', () => {
    const coreUnitIds = units.filter(({ sectionId }) => sectionId === 'core').map(({ id }) => id);

    expect(new Set(freeQuestions.map(({ topic }) => topic))).toEqual(new Set(coreUnitIds));
  });
});

describe('references', () => {
  it('resolves every unit, lesson and question id', () => {
    expect(findBrokenReferences(pack)).toEqual([]);
  });

  it('resolves every figure embed to an entry and a component', () => {
    expect(findBrokenFigureReferences(pack)).toEqual([]);
  });

  it('embeds every figure in a lesson', () => {
    const embeddedIds = lessons.flatMap(({ cards }) => cards.flatMap(extractFigureIds));

    expect(figures.map(({ id }) => id).filter(id => !embeddedIds.includes(id))).toEqual([]);
  });
});

describe('lessons', () => {
  it('keeps every lesson within the length, card and quiz limits', () => {
    expect(lessons.flatMap(findLessonFaults)).toEqual([]);
  });
});

describe('citations', () => {
  it('defines every citation in use', () => {
    expect(findUndefinedCitations(pack)).toEqual([]);
  });

  it('has no unused citation', () => {
    expect(findUnusedCitations(pack)).toEqual([]);
  });

  it('links every citation to a government host', () => {
    const urls = Object.values(pack.citations).map(({ url }) => url);

    expect(urls.filter(url => !isOfficialUrl(url))).toEqual([]);
  });

  it('pairs every guidance citation with a related rule', () => {
    expect(findMissingRelatedRules(pack)).toEqual([]);
  });
});

describe('questions', () => {
  it('has no near-duplicate stems', () => {
    expect(findNearDuplicateStems(questions)).toEqual([]);
  });

  it('has no text that depends on option order', () => {
    expect(questions.filter(dependsOnOptionOrder).map(({ id }) => id)).toEqual([]);
  });

  it('keeps negative stems under the limit', () => {
    const negativeShare = questions.filter(hasNegativeStem).length / questions.length;

    expect(negativeShare).toBeLessThan(NEGATIVE_STEM_SHARE_LIMIT);
  });

  it('has the minimum count of flammable-refrigerant questions', () => {
    expect(questions.filter(coversFlammableRefrigerant).length).toBeGreaterThanOrEqual(
      MINIMUM_FLAMMABLE_COUNT,
    );
  });

  it.each(Object.entries(GUESSING_STRATEGIES))(
    'keeps the guessing strategy "%s" within the limit',
    (_name, strategy) => {
      expect(scoreStrategy(strategy, questions).expectedScore).toBeLessThanOrEqual(
        GUESSING_SCORE_LIMIT,
      );
    },
  );
});

describe('reviews', () => {
  it.each(REVIEW_KINDS)('has a passing %s for the current hash of every item', kind => {
    const pendingItems = selectPendingItems(listReviewItems(pack, kind), readReviewRecords());

    expect(pendingItems.map(({ itemId }) => itemId)).toEqual([]);
  });
});

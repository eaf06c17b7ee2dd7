import { drawLightningItems } from './lightning';
import { createSeededRandom } from '../dev/seededRandom';
import {
  buildQuestions,
  calculateFrequencies,
  CORRECT_INDEX,
  getIds,
} from '../tests/support/domainBuilders';

const pool = buildQuestions(4000, { supportsTrueFalse: true });
const items = drawLightningItems(pool, createSeededRandom(1));
const drawnIds = items.map(item => item.question.id);
const proposedIndexes = items.flatMap(item => item.proposedIndex ?? []);
const wrongIndexes = proposedIndexes.filter(index => index !== CORRECT_INDEX);

it('uses each question of the pool once', () => {
  expect(drawnIds.toSorted()).toEqual(getIds(pool).toSorted());
});

it('shuffles the questions', () => {
  expect(drawnIds).not.toEqual(getIds(pool));
});

it('shuffles the options of each item', () => {
  expect(new Set(items.map(item => item.optionOrder.join())).size).toBe(24);
});

it('mixes true-or-false and four-option items evenly', () => {
  expect(proposedIndexes.length / items.length).toBeCloseTo(0.5, 1);
});

it('proposes a wrong option half of the time', () => {
  expect(wrongIndexes.length / proposedIndexes.length).toBeCloseTo(0.5, 1);
});

it('proposes each wrong option equally often', () => {
  expect(calculateFrequencies(wrongIndexes)).toEqual(Array(3).fill(expect.closeTo(1 / 3, 1)));
});

it('shows four options for a question without supportsTrueFalse', () => {
  const fourOptionItems = drawLightningItems(buildQuestions(50), createSeededRandom(1));

  expect(fourOptionItems.map(item => item.proposedIndex)).toEqual(Array(50).fill(null));
});

import fc from 'fast-check';

import { drawOptionOrder, pickRandomIndex, shuffleItems } from './random';
import { createSeededRandom } from '../dev/seededRandom';
import { assertProperty, calculateFrequencies } from '../tests/support/domainBuilders';

it.each([
  [0, 0],
  [0.2499, 0],
  [0.25, 1],
  [1 - Number.EPSILON, 3],
])('maps the random value %d to index %d of 4', (value, expectedIndex) => {
  expect(pickRandomIndex(4, () => value)).toBe(expectedIndex);
});

it('shuffles into a permutation without modifying the input', () => {
  assertProperty(
    fc.property(fc.array(fc.nat()), fc.integer(), (items, seed) => {
      const shuffledItems = shuffleItems(Object.freeze(items), createSeededRandom(seed));
      expect(shuffledItems.toSorted()).toEqual(items.toSorted());
    }),
  );
});

it('orders the option indexes 0 to 3', () => {
  expect(drawOptionOrder(createSeededRandom(1)).toSorted()).toEqual([0, 1, 2, 3]);
});

it('draws each of the 24 option orders equally often', () => {
  const random = createSeededRandom(1);
  const orders = Array.from({ length: 24_000 }, () => drawOptionOrder(random).join());

  expect(calculateFrequencies(orders)).toEqual(Array(24).fill(expect.closeTo(1 / 24, 2)));
});

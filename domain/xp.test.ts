import fc from 'fast-check';

import { createProgress } from './progress/createProgress';
import { awardXp, calculateLevel, calculateLevelStartXp } from './xp';
import { assertProperty } from '../tests/support/domainBuilders';

it.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [399, 2],
  [400, 3],
  [10_000, 11],
])('maps %d XP to level %d', (xp, expectedLevel) => {
  expect(calculateLevel(xp)).toBe(expectedLevel);
});

it('starts each level at the lowest XP that reaches it', () => {
  assertProperty(
    fc.property(fc.integer({ min: 2, max: 10_000 }), level => {
      const startXp = calculateLevelStartXp(level);
      expect([startXp - 1, startXp].map(calculateLevel)).toEqual([level - 1, level]);
    }),
  );
});

it('updates the level with the awarded XP', () => {
  const profile = { ...createProgress().profile, xp: 90, streak: 3 };

  expect(awardXp(profile, 10)).toEqual({ ...profile, xp: 100, level: 2 });
});

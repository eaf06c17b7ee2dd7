import fc from 'fast-check';

import { addLocalDays } from './localDate';
import {
  calculateBinomialPassProbability,
  estimatePassProbability,
  getPassOutlook,
  type PassEstimate,
} from './passEstimate';
import { createPassEvidence, type PassEvidence } from './passEvidence';

const TODAY = '2027-03-01';

function buildEvidence(correctWeight: number, wrongWeight: number): PassEvidence {
  return { correctWeight, wrongWeight, date: TODAY };
}

function estimateSection(correctWeight: number, wrongWeight: number, today = TODAY): PassEstimate {
  return estimatePassProbability([buildEvidence(correctWeight, wrongWeight)], today)!;
}

describe('calculateBinomialPassProbability', () => {
  it.each([
    [0, 0],
    [0.7, 0.5118],
    [0.8, 0.8909],
    [1, 1],
  ])('maps accuracy %d to %d', (accuracy, expectedProbability) => {
    expect(calculateBinomialPassProbability(accuracy)).toBeCloseTo(expectedProbability, 4);
  });
});

describe('estimatePassProbability', () => {
  it('returns null below a total weight of 15', () => {
    expect(estimatePassProbability([buildEvidence(12, 2.9)], TODAY)).toBeNull();
  });

  it('returns an estimate at a total weight of 15', () => {
    expect(estimatePassProbability([buildEvidence(12, 3)], TODAY)).not.toBeNull();
  });

  it('returns null when one section of the target has no evidence', () => {
    expect(
      estimatePassProbability([buildEvidence(90, 10), createPassEvidence()], TODAY),
    ).toBeNull();
  });

  it('matches numerical integration over the Beta(44, 12) posterior', () => {
    let weightedSum = 0;
    let densitySum = 0;
    for (let accuracy = 0.0005; accuracy < 1; accuracy += 0.001) {
      const density = accuracy ** 43 * (1 - accuracy) ** 11;
      weightedSum += density * calculateBinomialPassProbability(accuracy);
      densitySum += density;
    }

    expect(estimateSection(40, 10).probability).toBeCloseTo(weightedSum / densitySum, 6);
  });

  it('gives 63% for four sections at a known accuracy of 80%', () => {
    const sections = Array.from({ length: 4 }, () => buildEvidence(80_000, 20_000));

    expect(estimatePassProbability(sections, TODAY)?.probability).toBeCloseTo(0.63);
  });

  it('narrows the range with more evidence', () => {
    const smallSample = estimateSection(16, 4);
    const largeSample = estimateSection(160, 40);

    expect(largeSample.high - largeSample.low).toBeLessThan(smallSample.high - smallSample.low);
  });

  it('lowers a high estimate as its evidence ages', () => {
    const laterEstimate = estimateSection(90, 10, addLocalDays(TODAY, 30));

    expect(laterEstimate.probability).toBeLessThan(estimateSection(90, 10).probability);
  });

  it('keeps 0 <= low <= probability <= high <= 1', () => {
    fc.assert(
      fc.property(fc.nat(1000), fc.nat(1000), (correctWeight, wrongWeight) => {
        fc.pre(correctWeight + wrongWeight >= 15);
        const { low, probability, high } = estimateSection(correctWeight, wrongWeight);
        const values = [0, low, probability, high, 1];

        expect(values).toEqual([...values].sort((a, b) => a - b));
      }),
    );
  });
});

describe('getPassOutlook', () => {
  it.each([
    [0.349, 'unlikely'],
    [0.35, 'uncertain'],
    [0.649, 'uncertain'],
    [0.65, 'likely'],
    [0.899, 'likely'],
    [0.9, 'veryLikely'],
  ])('maps %d to %s', (probability, expectedOutlook) => {
    expect(getPassOutlook({ probability, low: 0, high: 1 })).toBe(expectedOutlook);
  });

  it('is likely for a target whose four sections are at the booking threshold', () => {
    expect(getPassOutlook({ probability: 0.9 ** 4, low: 0, high: 1 })).toBe('likely');
  });
});

import { getReadinessSeries } from './readinessSeries';
import { getDateAt } from '../tests/support/domainBuilders';

it('returns the days on which the section was studied, a score of 0 included', () => {
  const history = [
    { date: '2027-03-01', scores: { core: 0, t1: 10 } },
    { date: '2027-03-02', scores: { t1: 20 } },
    { date: '2027-03-05', scores: { core: 35 } },
  ];

  expect(getReadinessSeries(history, 'core')).toEqual([
    { date: '2027-03-01', score: 0 },
    { date: '2027-03-05', score: 35 },
  ]);
});

it("keeps the section's latest 60 days, however many days of other sections follow", () => {
  const history = Array.from({ length: 130 }, (_, index) => ({
    date: getDateAt(index),
    scores: index <= 60 ? { core: index } : { t1: 50 },
  }));

  expect(getReadinessSeries(history, 'core').map(point => point.score)).toEqual(
    Array.from({ length: 60 }, (_, index) => index + 1),
  );
});

import { buildQuestion } from './fixtures';
import { scoreStrategy } from '../../scripts/content/checks/guessingScore';
import { GUESSING_STRATEGIES } from '../../scripts/content/checks/guessingStrategies';

type StrategyName = keyof typeof GUESSING_STRATEGIES;

/** Scores one question whose key is `options[0]`. */
function scoreOptions(strategyName: StrategyName, options: string[]): number {
  return scoreStrategy(GUESSING_STRATEGIES[strategyName], [buildQuestion({ options })])
    .expectedScore;
}

describe('guessing strategies', () => {
  it.each<[StrategyName, string[]]>([
    ['longest', ['xxxx', 'x', 'xx', 'xxx']],
    ['second longest', ['xxx', 'x', 'xx', 'xxxx']],
    ['shortest', ['x', 'xx', 'xxx', 'xxxx']],
    ['index 0', ['red', 'blue', 'gray', 'green']],
    ['no absolute word', ['Small tanks', 'All tanks', 'Only pumps', 'Never']],
    ['has a hedge word', ['It may leak', 'It leaks', 'It freezes', 'It burns']],
    ['most stem-word overlap', ['Heat exchanger', 'Valve', 'Pump', 'Which fan']],
    ['most similar to the others', ['hot vapor', 'hot liquid', 'cold vapor', 'oil']],
    ['least similar to the others', ['oil', 'hot vapor', 'hot liquid', 'cold vapor']],
    ['rarest first word', ['Yes, today', 'No, today', 'No, later', 'No, earlier']],
    ['numeric lowest', ['-10 °F', '0 °F', '5 °F', '20 °F']],
    ['numeric highest', ['1,500 lb', '500 lb', '50 lb', '15 lb']],
  ])('"%s" selects the first of %j', (strategyName, options) => {
    expect(scoreOptions(strategyName, options)).toBe(1);
  });

  it('splits "numeric middle" between the two inner values', () => {
    expect(scoreOptions('numeric middle', ['20%', '10%', '30%', '35%'])).toBe(0.5);
  });

  it('does not parse a refrigerant name as a quantity', () => {
    expect(scoreOptions('numeric highest', ['R-410A', 'R-22', 'R-12', 'R-11'])).toBe(0.25);
  });
});

describe('scoreStrategy', () => {
  it('scores 0 when the strategy eliminates the key', () => {
    expect(scoreOptions('longest', ['x', 'xx', 'xxx', 'xxxx'])).toBe(0);
  });

  it('splits a tie evenly', () => {
    expect(scoreOptions('longest', ['xx', 'yy', 'zz', 'x'])).toBeCloseTo(1 / 3);
  });

  it('separates the applicable questions from those with a four-way tie', () => {
    const questions = [
      buildQuestion({ id: 'cued', options: ['ww', 'x', 'y', 'z'] }),
      buildQuestion({ id: 'tied', options: ['w', 'x', 'y', 'z'] }),
    ];

    expect(scoreStrategy(GUESSING_STRATEGIES.longest, questions)).toEqual({
      expectedScore: 0.625,
      applicableCount: 1,
      applicableScore: 1,
      cuedQuestionIds: ['cued'],
    });
  });
});

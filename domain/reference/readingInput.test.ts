import { parseReadingInput, toggleSign } from './readingInput';

describe('parseReadingInput', () => {
  it.each([
    ['70', 70],
    [' 70,5 ', 70.5],
    ['-10', -10],
    ['−10', -10],
    ['- 10', -10],
    ['+5', 5],
    ['70°F', 70],
    ['70 f', 70],
    ['70.', 70],
    ['.5', 0.5],
    ['0,125', 0.125],
  ])('parses the temperature %j as %d', (text, value) => {
    expect(parseReadingInput(text, 'fahrenheit')).toEqual({ status: 'valid', value });
  });

  it.each([
    ['18 psig', 'psig'],
    ['18PSI', 'psig'],
    ['18 in. Hg', 'inchesHg'],
    ['18"', 'inchesHg'],
  ] as const)('accepts the unit symbol in %j', (text, unit) => {
    expect(parseReadingInput(text, unit)).toEqual({ status: 'valid', value: 18 });
  });

  it.each(['', ' ', '-', '.', '-,'])('treats %j as incomplete', text => {
    expect(parseReadingInput(text, 'psig').status).toBe('incomplete');
  });

  it.each(['1,000', '1,018.4'])('reports the comma of %j as ambiguous', text => {
    expect(parseReadingInput(text, 'psig').status).toBe('ambiguous');
  });

  it.each(['abc', '7 0', '1.2.3', '1e2', '0x10', '--5', '20°C', '70 psig', 'Infinity'])(
    'rejects the temperature %j',
    text => {
      expect(parseReadingInput(text, 'fahrenheit').status).toBe('invalid');
    },
  );

  it('rejects psia in a psig field', () => {
    expect(parseReadingInput('70 psia', 'psig').status).toBe('invalid');
  });
});

describe('toggleSign', () => {
  it.each([
    ['10', '-10'],
    ['-10', '10'],
    [' −10', '10'],
    ['+10', '-10'],
    ['', '-'],
  ])('turns %j into %j', (text, expectedText) => {
    expect(toggleSign(text)).toBe(expectedText);
  });
});

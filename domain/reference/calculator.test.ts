import { applyCalculatorKey, type CalculatorKey, INITIAL_CALCULATOR_STATE } from './calculator';

function pressKeys(keys: string) {
  return ([...keys] as CalculatorKey[]).reduce(applyCalculatorKey, INITIAL_CALCULATOR_STATE);
}

it.each([
  ['adds without floating-point error', '.1+.2=', '0.3'],
  ['subtracts without floating-point error', '121.4−121.3=', '0.1'],
  ['subtracts large operands without floating-point error', '999999999.9−999999999.8=', '0.1'],
  ['multiplies', '.8×25=', '20'],
  ['rounds a quotient to ten digits', '2÷3=', '0.666666667'],
  ['shows a small quotient without an exponent', '1÷10000000=', '0.0000001'],
  ['keeps the zeros of a ten-digit result', '100000×10000=', '1000000000'],
  ['evaluates in the order of entry', '2+3×4=', '20'],
  ['replaces a pending operator', '6+×2=', '12'],
  ['ignores equals until there is a right operand', '6+=2=', '8'],
  ['continues from a result', '2+3=×2=', '10'],
  ['starts a new entry after a result', '2+3=7', '7'],
  ['negates a result', '2+3=±', '-5'],
  ['accepts the sign before the digits', '4×±2=', '-8'],
  ['shows no negative zero', '5±×0=', '0'],
  ['drops leading zeros', '007', '7'],
  ['ignores a second decimal point', '1.2.3', '1.23'],
  ['ignores an eleventh digit', '12345678901', '1234567890'],
  ['deletes the last digit', '123⌫', '12'],
  ['deletes the sign with the only digit', '5±⌫', '0'],
  ['clears the pending operation', '5+C3=', '3'],
])('%s', (_description, keys, expectedDisplay) => {
  expect(pressKeys(keys).display).toBe(expectedDisplay);
});

it.each(['5÷0=', '0÷0=', '5÷0+'])('reports the division by zero in %s', keys => {
  expect(pressKeys(keys).error).toBe('divisionByZero');
});

it('reports a result of more than ten digits', () => {
  expect(pressKeys('9999999999×9999999999=').error).toBe('overflow');
});

it('clears an error at the next digit', () => {
  expect(pressKeys('5÷0=7')).toMatchObject({ display: '7', error: null });
});

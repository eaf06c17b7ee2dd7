import { toggleSign } from './readingInput';

const MAX_DIGIT_COUNT = 10;

const OPERATIONS = {
  '+': (left: number, right: number) => left + right,
  '−': (left: number, right: number) => left - right,
  '×': (left: number, right: number) => left * right,
  '÷': (left: number, right: number) => left / right,
};

type Operator = keyof typeof OPERATIONS;
type EntryKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.';
export type CalculatorKey = EntryKey | Operator | '=' | '±' | 'C' | '⌫';

export type CalculatorState = {
  display: string;
  /** What `display` holds. A digit extends an `entry` and replaces the other two. */
  displayKind: 'entry' | 'leftOperand' | 'result';
  pendingOperation: { leftOperand: string; operator: Operator } | null;
  /** The pending or the last finished operation, such as "12 ×" or "12 × 3 =". */
  expression: string;
  error: 'divisionByZero' | 'overflow' | null;
};

export const INITIAL_CALCULATOR_STATE: CalculatorState = {
  display: '0',
  displayKind: 'entry',
  pendingOperation: null,
  expression: '',
  error: null,
};

function countIntegerDigits(value: number): number {
  return Math.trunc(Math.abs(value)).toFixed(0).length;
}

function formatDecimal(value: number, decimalCount: number): string {
  const numeral = value.toFixed(decimalCount);
  if (Number(numeral) === 0) return '0';
  return decimalCount === 0 ? numeral : numeral.replace(/\.?0+$/, '');
}

function evaluateOperation(state: CalculatorState): CalculatorState {
  if (!state.pendingOperation) return { ...state, displayKind: 'result' };
  const { leftOperand, operator } = state.pendingOperation;
  const left = Number(leftOperand);
  const right = Number(state.display);
  const finishedState: CalculatorState = {
    ...INITIAL_CALCULATOR_STATE,
    displayKind: 'result',
    expression: `${leftOperand} ${operator} ${state.display} =`,
  };
  if (operator === '÷' && right === 0) return { ...finishedState, error: 'divisionByZero' };

  const result = OPERATIONS[operator](left, right);
  // The floating-point error of a sum or a difference scales with its operands, not its result.
  const magnitudes = operator === '+' || operator === '−' ? [left, right, result] : [result];
  const decimalCount = MAX_DIGIT_COUNT - Math.max(...magnitudes.map(countIntegerDigits));
  if (decimalCount < 0) return { ...finishedState, error: 'overflow' };
  return { ...finishedState, display: formatDecimal(result, decimalCount) };
}

function applyOperator(state: CalculatorState, operator: Operator): CalculatorState {
  const evaluatedState = state.displayKind === 'leftOperand' ? state : evaluateOperation(state);
  if (evaluatedState.error) return evaluatedState;
  const leftOperand = evaluatedState.display;
  return {
    ...evaluatedState,
    displayKind: 'leftOperand',
    pendingOperation: { leftOperand, operator },
    expression: `${leftOperand} ${operator}`,
  };
}

function appendCharacter(entry: string, key: EntryKey): string {
  if (entry.replace(/\D/g, '').length >= MAX_DIGIT_COUNT) return entry;
  if (key === '.') return entry.includes('.') ? entry : `${entry}.`;
  return entry.replace(/^(-?)0$/, '$1') + key;
}

function deleteCharacter(entry: string): string {
  return entry.slice(0, -1).replace(/^-?$/, '0');
}

function editEntry(state: CalculatorState, edit: (entry: string) => string): CalculatorState {
  return {
    ...state,
    display: edit(state.displayKind === 'entry' ? state.display : '0'),
    displayKind: 'entry',
    expression: state.pendingOperation ? state.expression : '',
    error: null,
  };
}

/** Applies `key`. As on a four-function calculator, operations run in the order of entry. */
export function applyCalculatorKey(state: CalculatorState, key: CalculatorKey): CalculatorState {
  switch (key) {
    case 'C':
      return INITIAL_CALCULATOR_STATE;
    case '=':
      return state.displayKind === 'leftOperand' ? state : evaluateOperation(state);
    case '+':
    case '−':
    case '×':
    case '÷':
      return applyOperator(state, key);
    case '±':
      return editEntry(state, entry =>
        toggleSign(state.displayKind === 'result' ? state.display : entry),
      );
    case '⌫':
      return editEntry(state, deleteCharacter);
    default:
      return editEntry(state, entry => appendCharacter(entry, key));
  }
}

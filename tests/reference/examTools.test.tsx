import { fireEvent, screen } from '@testing-library/react-native';

import {
  getShownStem,
  pressButton,
  pressButtons,
  pressTab,
  queryButton,
  startMock,
  startPractice,
} from '../support/actions';
import { rotateToLandscape } from '../support/device';
import { launchApp } from '../support/launchApp';
import { selectRefrigerant } from '../support/referenceActions';

beforeEach(() => launchApp());

describe('in Practice', () => {
  let expectedStem: string;

  beforeEach(async () => {
    await startPractice();
    expectedStem = getShownStem();
    await pressButton('Exam tools');
  });

  async function closeSheet() {
    await fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1)!);
  }

  it('returns to the same question', async () => {
    await closeSheet();

    expect(getShownStem()).toBe(expectedStem);
  });

  it('keeps the refrigerant through closing and rotation', async () => {
    await selectRefrigerant('R-454B');
    await closeSheet();
    await rotateToLandscape();
    await pressButton('Exam tools');

    expect(queryButton('Refrigerant: R-454B')).toBeOnTheScreen();
  });

  it('keeps a pending calculation through closing', async () => {
    await pressTab('Calculator');
    await pressButtons('6', 'Multiply');
    await closeSheet();
    await pressButtons('Exam tools', '7', 'Equals');

    expect(screen.getByTestId('calculator-display')).toHaveTextContent('42');
  });

  it('explains a division by zero', async () => {
    await pressTab('Calculator');
    await pressButtons('6', 'Divide', '0', 'Equals');

    expect(screen.getByText('You can’t divide by zero')).toBeOnTheScreen();
  });
});

it('offers only the chart and the calculator in a mock', async () => {
  await startMock('Core');
  await pressButton('Exam tools');

  expect(screen.getAllByRole('tab')).toHaveLength(2);
  expect(screen.getAllByRole('tab', { name: /^(P-T chart|Calculator)$/ })).toHaveLength(2);
});

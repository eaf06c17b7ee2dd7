import { screen } from '@testing-library/react-native';

import { recordRenderedTexts } from './support/renderedTexts';
import { pressButton, pressRadio, startMock } from '../support/actions';
import { rotateToLandscape } from '../support/device';
import { CORRECT_OPTION } from '../support/fixturePack';
import { launchPaidApp } from '../support/launchApp';

/** A grid cell's text is its question number. */
async function recordRenderedCells(action: () => Promise<void>) {
  return (await recordRenderedTexts(action)).filter(text => typeof text === 'number');
}

beforeEach(async () => {
  await launchPaidApp();
  await startMock('Universal');
  await rotateToLandscape();
});

it('re-renders 1 of the 100 grid cells when an option is chosen', async () => {
  const cellNumbers = await recordRenderedCells(() => pressRadio(CORRECT_OPTION));

  expect(screen.getAllByRole('button', { name: /^Question \d+,/ })).toHaveLength(100);
  expect(cellNumbers).toEqual([1]);
});

it('re-renders only the previous and the current cell on Next', async () => {
  expect(await recordRenderedCells(() => pressButton('Next'))).toEqual([1, 2]);
});

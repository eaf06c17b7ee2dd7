import { screen } from '@testing-library/react-native';

import { pressButton, queryButton, queryHeading, typeText } from '../support/actions';
import { rotateToLandscape } from '../support/device';
import { FIXTURE_CITATION } from '../support/fixturePack';
import { showKeyboard } from '../support/keyboard';
import { launchPaidApp } from '../support/launchApp';
import { openReferencePage } from '../support/referenceActions';

beforeEach(() => launchPaidApp());

it('keeps a citation open when rotation moves its page to the right pane', async () => {
  await openReferencePage('Key numbers');
  await pressButton(FIXTURE_CITATION);

  await rotateToLandscape();

  expect(screen.getByText('Summary of the fixture rule.')).toBeOnTheScreen();
});

it('drops its header above a landscape keyboard, and keeps the field and the button', async () => {
  await pressButton('Settings');
  await pressButton('Reset progress');
  await typeText('Type RESET to confirm', 'RESET');
  await rotateToLandscape();
  expect(queryHeading('Reset progress')).toBeOnTheScreen();

  await showKeyboard(180);

  expect(queryHeading('Reset progress')).toBeNull();
  expect(screen.getByLabelText('Type RESET to confirm')).toHaveDisplayValue('RESET');
  expect(queryButton('Reset')).toBeEnabled();
});

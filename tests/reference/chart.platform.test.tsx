import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio, typeText } from '../support/actions';
import { rotateToLandscape } from '../support/device';
import { launchApp } from '../support/launchApp';
import { getLookupResult, openReferencePage, selectRefrigerant } from '../support/referenceActions';

beforeEach(async () => {
  await launchApp();
  await openReferencePage('P-T chart');
});

it.each([
  ['R-22', '70', /121\.4 psig/],
  ['R-134a', '70', /71\.1 psig/],
  ['R-123', '40', /18\.1 in\. Hg vacuum/],
  ['R-407C', '40', /Bubble.*80\.2 psig.*Dew.*63\.2 psig/],
])('shows the pressure of %s at %s °F', async (refrigerantId, text, expectedText) => {
  await selectRefrigerant(refrigerantId);
  await typeText('Temperature (°F)', text);

  expect(getLookupResult()).toHaveTextContent(expectedText);
});

it('shows the temperature of a pressure', async () => {
  await pressRadio('psig');
  await typeText('Pressure (psig)', ' 121,4 ');

  expect(getLookupResult()).toHaveTextContent(/70 °F/);
});

it('marks the looked-up point on the curve', async () => {
  await typeText('Temperature (°F)', '70');

  expect(screen.getByTestId('lookup-marker')).toBeOnTheScreen();
});

it('enters a negative value with the sign button', async () => {
  await typeText('Temperature (°F)', '10');
  await pressButton('Change sign');

  expect(getLookupResult()).toHaveTextContent(/16\.5 psig/);
});

it.each([
  ['200', 'The R-22 chart runs from −40 °F to 150 °F.'],
  ['1,000', /^Write thousands without a comma/],
  ['hot', /^Enter a number/],
])('explains why %j has no result', async (text, expectedMessage) => {
  await typeText('Temperature (°F)', text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('is labelled as a study aid calculated with CoolProp', () => {
  expect(screen.getByText('Study aid only')).toBeOnTheScreen();
  expect(screen.getByText(/CoolProp/)).toBeOnTheScreen();
});

describe('in landscape', () => {
  beforeEach(rotateToLandscape);

  it('gives the unit label the style of the field label', () => {
    expect(screen.getByText('Look up by')).toHaveStyle(
      screen.getByText('Temperature (°F)').props.style,
    );
  });

  it('sizes a unit pill from its text and padding', () => {
    const pill = screen.getByRole('radio', { name: 'in. Hg' });

    expect(pill).toHaveStyle({ paddingHorizontal: 8 });
    expect(pill).not.toHaveStyle({ flex: 1 });
  });
});

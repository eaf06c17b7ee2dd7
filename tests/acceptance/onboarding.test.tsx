import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio, queryHeading } from '../support/actions';
import { launchApp, relaunchApp } from '../support/launchApp';

it('shows readiness meters for Core and Type II only after onboarding with Type II', async () => {
  await launchApp({ settings: null });

  await pressRadio(/^Type II(?!I)/);
  await pressButton('Start studying');

  const gauges = screen.getAllByRole('button', { name: /^Readiness in/ });
  expect(gauges).toHaveLength(2);
  expect(gauges[0]).toHaveAccessibleName(/^Readiness in Core:/);
  expect(gauges[1]).toHaveAccessibleName(/^Readiness in Type II:/);
});

it('shows onboarding on the first launch only', async () => {
  const services = await launchApp({ settings: null });
  await pressButton('Start studying');

  await relaunchApp(services);

  expect(queryHeading('Exam readiness')).toBeOnTheScreen();
});

it('saves the chosen daily goal', async () => {
  const services = await launchApp({ settings: null });
  await pressRadio('40');
  await pressButton('Start studying');

  await relaunchApp(services);

  expect(screen.getByText('0 of 40')).toBeOnTheScreen();
});

describe('on a Spanish device', () => {
  beforeEach(() => launchApp({ settings: null, services: { getDeviceLocale: () => 'es' } }));

  it('defaults to Spanish', () => {
    expect(screen.getByRole('radio', { name: 'Español' })).toBeChecked();
  });

  it('says that the content stays English', () => {
    expect(screen.getByText(/solo en inglés/)).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { createBillingFake } from '../../dev/billing-fake';
import { confirmReset, pressButton, queryButton, queryHeading } from '../support/actions';
import { buildAnswers, buildSubmittedMock } from '../support/fixtureHistory';
import { launchPaidApp, relaunchApp } from '../support/launchApp';

async function launchWithProgress() {
  // The store is unreachable, so only the cached entitlement can keep the app unlocked.
  const billing = createBillingFake({ mode: 'unreachable' });
  const events = [...buildAnswers(1), ...buildSubmittedMock('core', [20])];
  return launchPaidApp({ events, services: { billing } });
}

it('clears XP, the streak, attempts and weak spots', async () => {
  await launchWithProgress();
  expect(screen.getByText('310 / 400 XP')).toBeOnTheScreen();

  await confirmReset();
  await pressButton('Start studying');

  expect(screen.getByText('0 / 100 XP')).toBeOnTheScreen();
  expect(queryButton('Streak: 0 days')).toBeOnTheScreen();
  expect(queryButton(/^Weak Spots/)).toHaveAccessibleName('Weak Spots');
  await pressButton('Mock Exams');
  expect(queryHeading('No attempts yet')).toBeOnTheScreen();
});

it('keeps the entitlement, also after a relaunch', async () => {
  const services = await launchWithProgress();

  await confirmReset();
  await relaunchApp(services);

  await pressButton('Start studying');
  await pressButton('Settings');
  expect(queryButton(/^Lifetime/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { createBillingFake } from '../../dev/billing-fake';
import {
  openLesson,
  pressButton,
  pressRadio,
  pressTab,
  queryButton,
  startMock,
} from '../support/actions';
import { launchApp, relaunchApp } from '../support/launchApp';

it.each(['unreachable', 'emptyOffline'] as const)(
  'keeps everything unlocked after a lifetime purchase and a relaunch in store mode %s',
  async mode => {
    const services = await launchApp();
    await pressButton(/^Unlock everything/);
    await pressRadio(/^Lifetime/);
    await pressButton('Buy Lifetime');

    await relaunchApp({ ...services, billing: createBillingFake({ mode }) });

    await openLesson('Lesson core-alpha 2');
    expect(screen.getByText('Card 1 of 3')).toBeOnTheScreen();
    await pressButton('Close');
    await pressTab('Practice');
    await pressTab('Type III');
    expect(queryButton('Start 20 questions')).toBeEnabled();
    await pressTab('Home');
    await startMock('Universal');
    expect(screen.getByText('Question 1 of 100')).toBeOnTheScreen();
  },
);

import { fireEvent, screen } from '@testing-library/react-native';

import type { StoredValues } from './session';
import type { ContentPack } from '../../../content/ContentPack';
import { createBillingFake } from '../../../dev/billing-fake';
import { createNodeServices } from '../../../dev/createNodeServices';
import { createFaultyStorage, type FaultyStorage } from '../../../dev/storage-fake';
import type { Services } from '../../../services/Services';
import { pressButton } from '../../support/actions';
import { TEST_START_TIME } from '../../support/createTestServices';
import { resizeWindow } from '../../support/device';
import { renderApp } from '../../support/launchApp';

type LaunchOptions = {
  faults?: Partial<FaultyStorage['faults']>;
  services?: Partial<Services>;
  contentPack?: ContentPack;
};

/** Starts the real App, offline unless `services` says otherwise, on a faulty storage of `values`. */
export async function launchAppOn(values: StoredValues, options: LaunchOptions = {}) {
  jest.useFakeTimers({ now: TEST_START_TIME });
  await resizeWindow(390, 844);
  const storage = createFaultyStorage(values);
  Object.assign(storage.faults, options.faults);
  const billing = createBillingFake({ mode: 'unreachable' });
  const services = createNodeServices({ storage, billing, ...options.services });
  await renderApp(services, options.contentPack);
  return { services, faults: storage.faults };
}

export function expectHomeXp(formattedXp: string) {
  expect(screen.getByText(new RegExp(`^${formattedXp} / [\\d,]+ XP$`))).toBeOnTheScreen();
}

export async function confirmReset() {
  await pressButton('Settings');
  await pressButton('Reset progress');
  await fireEvent.changeText(screen.getByLabelText('Type RESET to confirm'), 'RESET');
  await pressButton('Reset');
}

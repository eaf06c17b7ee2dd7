import { render, screen } from '@testing-library/react-native';

import { createTestServices, LIFETIME_ENTITLEMENT, type TestSetup } from './createTestServices';
import { advanceTime, resetDevice } from './device';
import { fixturePack } from './fixturePack';
import { App } from '../../App';
import type { ContentPack } from '../../content/ContentPack';
import type { Services } from '../../services/Services';

type LaunchSetup = TestSetup & { contentPack?: ContentPack };

/** Mounts App on the storage that `services` already holds. */
export async function renderApp(services: Services, contentPack: ContentPack = fixturePack) {
  await render(<App services={services} contentPack={contentPack} />);
  await advanceTime(0);
}

/** Starts the real App on fake timers at TEST_START_TIME, and returns its services. */
export async function launchApp({ contentPack, ...setup }: LaunchSetup = {}) {
  await resetDevice();
  const services = await createTestServices(setup);
  await renderApp(services, contentPack);
  return services;
}

export function launchPaidApp(setup: LaunchSetup = {}) {
  return launchApp({ entitlement: LIFETIME_ENTITLEMENT, ...setup });
}

/** Force-quits the app and starts a second App on the same storage. */
export async function relaunchApp(services: Services, contentPack?: ContentPack) {
  await screen.unmount();
  await renderApp(services, contentPack);
}

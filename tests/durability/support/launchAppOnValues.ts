import type { StoredValues } from './session';
import type { ContentPack } from '../../../content/ContentPack';
import { createBillingFake } from '../../../dev/billing-fake';
import { createNodeServices } from '../../../dev/createNodeServices';
import { createFaultyStorage, type FaultyStorage } from '../../../dev/storage-fake';
import type { Services } from '../../../services/Services';
import { resetDevice } from '../../support/device';
import { renderApp } from '../../support/launchApp';

type LaunchOptions = {
  faults?: Partial<FaultyStorage['faults']>;
  services?: Partial<Services>;
  contentPack?: ContentPack;
};

/** Starts the real App, offline unless `services` says otherwise, on a faulty storage of `values`. */
export async function launchAppOnValues(values: StoredValues, options: LaunchOptions = {}) {
  await resetDevice();
  const storage = createFaultyStorage(values);
  Object.assign(storage.faults, options.faults);
  const billing = createBillingFake({ mode: 'unreachable' });
  const services = createNodeServices({ storage, billing, ...options.services });
  await renderApp(services, options.contentPack);
  return { services, faults: storage.faults };
}

import { registerDevMenuItems } from 'expo-dev-client';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '../App';
import { BILLING_FAKE_MODES } from './billing-fake';
import { createDevServices, type LaunchOptions } from './createDevServices';
import { type ScenarioName, SCENARIOS } from './scenarios';
import { bundledPack } from '../content/bundledPack';
import { baseServices } from '../services/baseServices';
import type { Services } from '../services/Services';

const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

/** Reads `?scenario=`, `?billing=` and `?notifications=denied` in the browser preview. */
function readUrlOptions(): LaunchOptions {
  if (Platform.OS !== 'web') return {};
  const url = new URL(window.location.href);
  const options: LaunchOptions = {
    scenarioName: SCENARIO_NAMES.find(name => name === url.searchParams.get('scenario')),
    billingMode: BILLING_FAKE_MODES.find(mode => mode === url.searchParams.get('billing')),
    reminderPermission: url.searchParams.get('notifications') === 'denied' ? 'denied' : undefined,
  };
  // A reload is a relaunch: it must keep the progress instead of storing the scenario again.
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
  return options;
}

/** Runs App with the fakes. On a phone, the developer menu relaunches it with other options. */
export function DevApp(): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    function relaunchApp(options: LaunchOptions): void {
      setServices(null);
      void createDevServices(options).then(setServices);
    }

    void createDevServices(readUrlOptions()).then(setServices);
    if (Platform.OS === 'web') return;
    registerDevMenuItems([
      ...SCENARIO_NAMES.map(scenarioName => ({
        name: `Scenario: ${scenarioName}`,
        callback: () => relaunchApp({ scenarioName }),
      })),
      ...BILLING_FAKE_MODES.map(billingMode => ({
        name: `Billing: ${billingMode}`,
        callback: () => relaunchApp({ billingMode }),
      })),
    ]).catch((error: unknown) =>
      baseServices.logError(
        'registerDevMenuItems failed. Use a development build for scenarios.',
        error,
      ),
    );
  }, []);

  return services && <App services={services} contentPack={bundledPack} />;
}

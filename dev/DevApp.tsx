import { type ReactElement, useEffect, useState } from 'react';
import { DevSettings, Platform } from 'react-native';

import { App } from '../App';
import { BILLING_FAKE_MODES } from './billing-fake';
import { createDevServices, type LaunchOptions } from './createDevServices';
import { type ScenarioName, SCENARIOS } from './scenarios';
import { bundledPack } from '../content/bundledPack';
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

/** Runs App on the stand-ins. On a phone, the developer menu relaunches it with other options. */
export function DevApp(): ReactElement | null {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    function relaunchApp(options: LaunchOptions): void {
      setServices(null);
      void createDevServices(options).then(setServices);
    }

    void createDevServices(readUrlOptions()).then(setServices);
    if (Platform.OS === 'web') return;
    for (const scenarioName of SCENARIO_NAMES) {
      DevSettings.addMenuItem(`Scenario: ${scenarioName}`, () => relaunchApp({ scenarioName }));
    }
    for (const billingMode of BILLING_FAKE_MODES) {
      DevSettings.addMenuItem(`Billing: ${billingMode}`, () => relaunchApp({ billingMode }));
    }
  }, []);

  return services && <App services={services} contentPack={bundledPack} />;
}

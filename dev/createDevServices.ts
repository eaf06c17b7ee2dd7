import { Platform } from 'react-native';

import { type BillingFakeMode, createBillingFake } from './billing-fake';
import { createRemindersFake } from './reminders-fake';
import { ENTITLEMENT_KEY } from '../database/keys';
import { parseJson } from '../database/parseJson';
import { entitlementSchema } from '../database/schemas';
import { isPaidAt } from '../domain/entitlement';
import { browserBackupFiles } from './browser/browserBackupFiles';
import { BrowserTimePicker } from './browser/BrowserTimePicker';
import { type Scenario, type ScenarioName, SCENARIOS } from './scenarios';
import { storeScenario } from './storeScenario';
import { FREE_ENTITLEMENT } from '../domain/types/entitlement';
import { deviceBackupFiles } from '../services/backupFiles/deviceBackupFiles';
import { baseServices } from '../services/baseServices';
import { deviceReminders } from '../services/reminders/deviceReminders';
import type { ReminderPermission } from '../services/reminders/ReminderService';
import type { Services } from '../services/Services';
import { DeviceTimePicker } from '../services/timePicker/DeviceTimePicker';

const BILLING_DELAY_MS = 400;

export type LaunchOptions = {
  scenarioName?: ScenarioName;
  billingMode?: BillingFakeMode;
  reminderPermission?: ReminderPermission;
};

type PlatformServices = Pick<Services, 'reminders' | 'backupFiles' | 'TimePicker'> &
  Partial<Services>;

function createPlatformServices({ reminderPermission }: LaunchOptions): PlatformServices {
  if (Platform.OS !== 'web') {
    return {
      reminders: deviceReminders,
      backupFiles: deviceBackupFiles,
      TimePicker: DeviceTimePicker,
    };
  }
  return {
    reminders: createRemindersFake(reminderPermission),
    backupFiles: browserBackupFiles,
    TimePicker: BrowserTimePicker,
    playHaptic: () => {},
    applyAppearance: appearance => {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
  };
}

/** Stores `options.scenarioName`, if set, and returns the services with the fakes injected. */
export async function createDevServices(options: LaunchOptions): Promise<Services> {
  if (options.scenarioName) {
    const scenario: Scenario = SCENARIOS[options.scenarioName](Date.now());
    const settings = scenario.settings && {
      ...scenario.settings,
      locale: baseServices.getDeviceLocale(),
    };
    await storeScenario(baseServices, { ...scenario, settings });
  }

  // The fake keeps its tier in memory. Seeding it from the cache lets a reload keep a purchase.
  const cachedText = await baseServices.storage.getItem(ENTITLEMENT_KEY);
  const entitlement =
    entitlementSchema.safeParse(parseJson(cachedText ?? '')).data ?? FREE_ENTITLEMENT;
  const hasLapsed = entitlement.tier === 'monthly' && !isPaidAt(entitlement, Date.now());
  const mode = options.billingMode ?? (hasLapsed ? 'expiredMonthly' : 'succeed');
  const billing = createBillingFake({ mode, entitlement, delayMs: BILLING_DELAY_MS });

  return { ...baseServices, ...createPlatformServices(options), billing };
}

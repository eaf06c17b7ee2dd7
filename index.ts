import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { bundledPack } from './content/bundledPack';
import { deviceBackupFiles } from './services/backupFiles/deviceBackupFiles';
import { baseServices } from './services/baseServices';
import { deviceBilling } from './services/billing/deviceBilling';
import { deviceReminders } from './services/reminders/deviceReminders';
import type { Services } from './services/Services';
import { DeviceTimePicker } from './services/timePicker/DeviceTimePicker';

const services: Services = {
  ...baseServices,
  billing: deviceBilling,
  reminders: deviceReminders,
  backupFiles: deviceBackupFiles,
  TimePicker: DeviceTimePicker,
};

registerRootComponent(() => createElement(App, { services, contentPack: bundledPack }));

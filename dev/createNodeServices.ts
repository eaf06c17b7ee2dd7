import { createHash, randomUUID } from 'node:crypto';

import { createBillingFake } from './billing-fake';
import { createRemindersFake } from './reminders-fake';
import { createSeededRandom } from './seededRandom';
import { createMemoryStorage } from './storage-fake';
import type { Services } from '../services/Services';

/** In-memory services for the tests and the benchmarks, which run in Node. */
export function createNodeServices(overrides: Partial<Services> = {}): Services {
  return {
    storage: createMemoryStorage(),
    billing: createBillingFake(),
    reminders: createRemindersFake(),
    backupFiles: { shareFile: async () => {}, pickFile: async () => null },
    speech: { speakText: async () => {}, stopSpeaking: async () => {} },
    TimePicker: () => null,
    clock: { getTimeMs: () => Date.now(), getMonotonicMs: () => performance.now() },
    random: createSeededRandom('services'),
    digestText: async text => createHash('sha256').update(text).digest('hex'),
    createId: () => randomUUID(),
    getDeviceLocale: () => 'en',
    playHaptic: () => {},
    applyAppearance: () => {},
    openUrl: async () => {},
    logError: () => {},
    ...overrides,
  };
}

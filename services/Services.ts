import type { ComponentType } from 'react';

import type { KeyValueStorage } from '../database/keyValueStorage';
import type { DigestFunction } from '../database/snapshot';
import type { RandomSource } from '../domain/random';
import type { BackupFileService } from './backupFiles/BackupFileService';
import type { BillingService } from './billing/BillingService';
import type { ReminderService } from './reminders/ReminderService';
import type { SpeechService } from './speech/SpeechService';
import type { TimePickerProps } from './timePicker/TimePickerProps';
import type { Appearance, Locale } from '../domain/types/settings';

export type Clock = {
  /** Wall-clock epoch time. It can jump in either direction. */
  getTimeMs(): number;
  /** A reading that never moves backward, for durations. */
  getMonotonicMs(): number;
};

export type HapticKind = 'selection' | 'success' | 'error';

/** The app's device dependencies. An entry point creates them and injects them into App. */
export type Services = {
  storage: KeyValueStorage;
  billing: BillingService;
  reminders: ReminderService;
  backupFiles: BackupFileService;
  speech: SpeechService;
  TimePicker: ComponentType<TimePickerProps>;
  clock: Clock;
  random: RandomSource;
  digestText: DigestFunction;
  createId(): string;
  getDeviceLocale(): Locale;
  playHaptic(kind: HapticKind): void;
  /** Makes native controls, such as the keyboard and the time picker, follow the app's setting. */
  applyAppearance(appearance: Appearance): void;
  /** Opens `url` in another app. Rejects when none can handle it. */
  openUrl(url: string): Promise<void>;
  logError(message: string, cause?: unknown): void;
};

import type { LocalDate } from '../localDate';

export const TARGETS = ['t1', 't2', 't3', 'universal'] as const;
export type Target = (typeof TARGETS)[number];

export const LOCALES = ['en', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const DAILY_GOALS = [10, 20, 40] as const;

export type Settings = {
  target: Target;
  locale: Locale;
  dailyGoal: number;
  /** HH:mm in local time, or null when the reminder is off. */
  reminderTime: string | null;
  disclaimerSeen: boolean;
  appearance: Appearance;
  examDate: LocalDate | null;
};

export const DEFAULT_SETTINGS: Settings = {
  target: 'universal',
  locale: 'en',
  dailyGoal: 20,
  reminderTime: null,
  disclaimerSeen: false,
  appearance: 'system',
  examDate: null,
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import type { HapticKind, Services } from './Services';
import { deviceSpeech } from './speech/deviceSpeech';
import type { Locale } from '../domain/types/settings';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

function logError(message: string, cause?: unknown): void {
  console.warn(message, cause ?? '');
}

/** The device services that are one library call each. The larger ones have their own modules. */
export const baseServices = {
  storage: AsyncStorage,
  speech: deviceSpeech,
  clock: { getTimeMs: () => Date.now(), getMonotonicMs: () => performance.now() },
  random: Math.random,
  digestText: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  createId: randomUUID,
  getDeviceLocale: (): Locale => (getLocales()[0].languageCode === 'es' ? 'es' : 'en'),
  playHaptic: kind => {
    HAPTICS[kind]().catch((error: unknown) => logError(`Haptic ${kind} failed`, error));
  },
  applyAppearance: appearance =>
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
  openUrl: url => Linking.openURL(url),
  logError,
} satisfies Partial<Services>;

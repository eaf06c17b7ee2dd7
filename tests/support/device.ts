import { act } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { AppState, type AppStateStatus, Dimensions } from 'react-native';

import { TEST_START_TIME } from './createTestServices';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

export async function setAppState(state: AppStateStatus) {
  await act(() => appStateListeners.forEach(listener => listener(state)));
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function resizeWindow(width: number, height: number, fontScale = 1) {
  await act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale } }));
}

export const rotateToLandscape = () => resizeWindow(844, 390);
export const rotateToPortrait = () => resizeWindow(390, 844);

/** Sets a portrait phone window, and fake timers at TEST_START_TIME. */
export async function resetDevice() {
  jest.useFakeTimers({ now: TEST_START_TIME });
  await rotateToPortrait();
}

/** Returns to the app `dayCount` days later. Timers do not run while it is in the background. */
export async function returnAfterDays(dayCount: number) {
  await setAppState('background');
  jest.setSystemTime(addDays(Date.now(), dayCount));
  await setAppState('active');
}

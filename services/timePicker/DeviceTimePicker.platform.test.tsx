import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DeviceTimePicker } from './DeviceTimePicker';
import { PresentationProvider } from '../../screens/Shell/PresentationProvider';

type DialogResult = { action: 'timeSetAction' | 'dismissedAction'; timestamp?: number };

let closeAndroidDialog: (result: DialogResult) => void;
const mockOpenAndroidDialog = jest.fn(
  (_options: { value: number }) => new Promise(resolve => (closeAndroidDialog = resolve)),
);

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options: { value: number }) => mockOpenAndroidDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const androidDriver = {
  getShownTimeMs: () => mockOpenAndroidDialog.mock.lastCall?.[0].value,
  confirmTime: (timestamp: number) =>
    act(async () => closeAndroidDialog({ action: 'timeSetAction', timestamp })),
  cancelPicker: () => act(async () => closeAndroidDialog({ action: 'dismissedAction' })),
  countOpenPickers: () => mockOpenAndroidDialog.mock.calls.length,
};

const iosDriver: typeof androidDriver = {
  getShownTimeMs: () => screen.getByTestId('time-picker').props.date,
  confirmTime: async timestamp => {
    await fireEvent(screen.getByTestId('time-picker'), 'change', { nativeEvent: { timestamp } });
    await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  },
  cancelPicker: () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })),
  countOpenPickers: () => screen.getAllByTestId('time-picker').length,
};

const driver = Platform.OS === 'android' ? androidDriver : iosDriver;
const onConfirm = jest.fn();
const onCancel = jest.fn();

/** Each element has new callback identities, as it does when Settings renders again. */
function buildPicker() {
  return (
    <PresentationProvider locale="en" appearance="light">
      <DeviceTimePicker
        title="Reminder time"
        initialTime="19:05"
        onConfirm={time => onConfirm(time)}
        onCancel={() => onCancel()}
      />
    </PresentationProvider>
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  await render(buildPicker());
});

it('opens at initialTime', () => {
  expect(new Date(driver.getShownTimeMs()!).toTimeString()).toMatch(/^19:05/);
});

it('confirms the picked time as HH:mm', async () => {
  await driver.confirmTime(new Date(2027, 0, 15, 6, 7).getTime());

  expect(onConfirm.mock.calls).toEqual([['06:07']]);
  expect(onCancel).not.toHaveBeenCalled();
});

it('cancels without confirming a time', async () => {
  await driver.cancelPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

it('opens no second picker when its parent renders again', async () => {
  await screen.rerender(buildPicker());

  expect(driver.countOpenPickers()).toBe(1);
});

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceReminders } from './deviceReminders';
import type { Reminder } from './ReminderService';

const mockRequestsById = new Map<string, Notifications.NotificationRequestInput>();
const mockChannelNamesById = new Map<string, string>();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: async (channelId: string, { name }: { name: string }) => {
    await mockNativeLatency();
    mockChannelNamesById.set(channelId, name);
  },
  scheduleNotificationAsync: jest.fn(async (request: Notifications.NotificationRequestInput) => {
    await mockNativeLatency();
    mockRequestsById.set(request.identifier ?? `generated-${mockRequestsById.size}`, request);
  }),
  cancelScheduledNotificationAsync: async (identifier: string) => {
    mockRequestsById.delete(identifier);
  },
}));

function mockNativeLatency(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}

const REMINDER: Reminder = { time: '19:00', title: 'Title', body: 'Body', channelName: 'Channel' };

beforeEach(() => {
  mockRequestsById.clear();
  mockChannelNamesById.clear();
});

describe('setReminder', () => {
  it('leaves only the last of five settings scheduled', async () => {
    const times = ['19:00', '07:15', '12:00', '23:59', '00:05'];

    await Promise.all(times.map(time => deviceReminders.setReminder({ ...REMINDER, time })));

    expect([...mockRequestsById.values()]).toMatchObject([
      { content: { title: 'Title', body: 'Body' }, trigger: { type: 'daily', hour: 0, minute: 5 } },
    ]);
  });

  it('cancels a reminder that is still being scheduled', async () => {
    await Promise.all([deviceReminders.setReminder(REMINDER), deviceReminders.setReminder(null)]);

    expect(mockRequestsById.size).toBe(0);
  });

  it('schedules after an earlier call was rejected', async () => {
    const scheduleError = new Error('scheduleNotificationAsync failed');
    jest.mocked(Notifications.scheduleNotificationAsync).mockRejectedValueOnce(scheduleError);
    await expect(deviceReminders.setReminder(REMINDER)).rejects.toBe(scheduleError);

    await deviceReminders.setReminder(REMINDER);

    expect(mockRequestsById.size).toBe(1);
  });

  it('renames the one channel on Android, and creates none on iOS', async () => {
    await deviceReminders.setReminder(REMINDER);

    await deviceReminders.setReminder({ ...REMINDER, channelName: 'Canal' });

    const expectedNames = Platform.select({ android: ['Canal'], ios: [] });
    expect([...mockChannelNamesById.values()]).toEqual(expectedNames);
  });
});

describe('the permission', () => {
  function buildStatus(granted: boolean, canAskAgain: boolean) {
    return { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
  }

  it('is requested after the Android channel exists', async () => {
    let channelNamesAtRequest: string[] | undefined;
    jest.mocked(Notifications.requestPermissionsAsync).mockImplementation(async () => {
      channelNamesAtRequest = [...mockChannelNamesById.values()];
      return buildStatus(true, true);
    });

    await deviceReminders.requestPermission('Channel');

    expect(channelNamesAtRequest).toEqual(Platform.select({ android: ['Channel'], ios: [] }));
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])('is %s after a request with granted %s', async (expectedPermission, granted) => {
    jest
      .mocked(Notifications.requestPermissionsAsync)
      .mockResolvedValue(buildStatus(granted, true));

    expect(await deviceReminders.requestPermission('Channel')).toBe(expectedPermission);
  });

  it.each([
    ['granted', true, true],
    ['undetermined', false, true],
    ['denied', false, false],
  ])(
    'reads as %s with granted %s and canAskAgain %s',
    async (expectedPermission, granted, canAskAgain) => {
      jest
        .mocked(Notifications.getPermissionsAsync)
        .mockResolvedValue(buildStatus(granted, canAskAgain));

      expect(await deviceReminders.getPermission()).toBe(expectedPermission);
    },
  );
});

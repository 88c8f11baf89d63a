import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { buildTestPush } from '../../../tests/support/deliveryBuilders';
import { phoneNotifications } from './notifications';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const REMINDER = {
  bookingId: 'booking',
  firesAt: 2000,
  title: 'Exam tomorrow',
  body: 'Aula Magna',
  deepLink: 'bookings/booking',
};
const ANDROID_13_NOT_GRANTED = { status: 'denied', granted: false, canAskAgain: true };

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [ANDROID_13_NOT_GRANTED, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reports %j as %s before any request', async (response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await phoneNotifications.getPermission()).toBe(expected);
});

it('reports denied after a refused request that Android would repeat', async () => {
  library.getPermissionsAsync.mockResolvedValue(ANDROID_13_NOT_GRANTED);
  library.requestPermissionsAsync.mockResolvedValue(ANDROID_13_NOT_GRANTED);

  await phoneNotifications.requestPermission();

  expect(await phoneNotifications.getPermission()).toBe('denied');
});

it('creates the Android channels before requesting the permission', async () => {
  let existingChannelIds;
  library.requestPermissionsAsync.mockImplementation(async () => {
    existingChannelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true };
  });

  await phoneNotifications.requestPermission();

  expect(existingChannelIds).toEqual(Platform.OS === 'android' ? ['notices', 'reminders'] : []);
});

it('schedules a reminder under its booking id with a date trigger', async () => {
  await phoneNotifications.replaceReminders([REMINDER]);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'booking',
    content: {
      title: 'Exam tomorrow',
      body: 'Aula Magna',
      sound: true,
      data: { deepLink: 'bookings/booking' },
    },
    trigger: { type: 'date', date: 2000, channelId: 'reminders' },
  });
});

it('cancels only the reminders that are no longer expected', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    { identifier: 'booking' },
    { identifier: 'cancelled' },
  ]);

  await phoneNotifications.replaceReminders([REMINDER]);

  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['cancelled']]);
});

it('reports the link of a tapped push', () => {
  const listener = jest.fn();
  phoneNotifications.onOpen(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(buildTestPush()));

  expect(listener.mock.calls).toEqual([['notices/1']]);
});

it('reports and clears the tap on a reminder that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(
    buildResponse({ deepLink: 'bookings/1' }),
  );
  const listener = jest.fn();

  phoneNotifications.onOpen(listener);

  expect(listener.mock.calls).toEqual([['bookings/1']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

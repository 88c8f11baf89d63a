import { pushPayloadSchema } from '@cavalletto/domain/notices/push';
import type { Reminder } from '@cavalletto/domain/settings/reminders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translators } from '../../locales/translators';
import type { DeviceNotifications, NotificationPermission } from '../settings/notificationAdapters';

const PERMISSION_REQUESTED_KEY = 'cavalletto.isNotificationPermissionRequested';

/** `notices` is also the `defaultChannel` of pushes in app.config.js. */
const CHANNEL_IDS = ['notices', 'reminders'] as const;

/** Android 13 opens the permission dialog only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  // The names appear in the system settings, so they follow the language of the system.
  const translator = translators[getLocales()[0].languageCode === 'it' ? 'it' : 'en'];
  for (const channelId of CHANNEL_IDS) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: translator.t(`settings.channels.${channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function getPermission(): Promise<NotificationPermission> {
  await createChannels();
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 reports `denied` with `canAskAgain` both before the first request and after it.
  const wasRequested = (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) !== null;
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
}

/** A reminder with the same `bookingId` is replaced. */
function scheduleReminder({
  bookingId,
  firesAt,
  title,
  body,
  deepLink,
}: Reminder): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: bookingId,
    content: { title, body, sound: true, data: { deepLink } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: firesAt,
      channelId: 'reminders',
    },
  });
}

/** Returns the link of a push or of a reminder. */
function findDeepLink({ data }: Notifications.NotificationContent): string | undefined {
  if (typeof data?.deepLink === 'string') return data.deepLink;
  return pushPayloadSchema.safeParse(data).data?.data.deepLink;
}

export const phoneNotifications: DeviceNotifications = {
  getPermission,

  async requestPermission() {
    await createChannels();
    const { granted } = await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return granted ? 'granted' : 'denied';
  },

  openSystemSettings: openSettings,

  async replaceReminders(reminders) {
    const expectedIds = reminders.map(({ bookingId }) => bookingId);
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!expectedIds.includes(identifier)) {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
    for (const reminder of reminders) await scheduleReminder(reminder);
  },

  dismissNotifications: Notifications.dismissAllNotificationsAsync,

  onOpen(listener) {
    function reportResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      // Otherwise the next subscriber, after a new sign-in, would receive the same tap.
      Notifications.clearLastNotificationResponse();
      const deepLink = findDeepLink(response.notification.request.content);
      if (deepLink) listener(deepLink);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
    reportResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

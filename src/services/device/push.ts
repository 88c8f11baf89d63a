import { type PushPayload, pushPayloadSchema } from '@cavalletto/domain/notices/push';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { parseJson } from '../parseJson';
import type { PushReceiver } from '../settings/notificationAdapters';

const BACKGROUND_TASK_NAME = 'cavalletto-background-push';

export const phonePushReceiver: PushReceiver = {
  async registerDevice() {
    const { type: platform, data: deviceToken } =
      (await Notifications.getDevicePushTokenAsync()) as Notifications.NativeDevicePushToken;
    return `${platform}:${deviceToken}`;
  },

  unregisterDevice: Notifications.unregisterForNotificationsAsync,

  onReceive(handler) {
    Notifications.setNotificationHandler({
      handleNotification({ request: { content } }) {
        const { title, body } = content;
        const payload = pushPayloadSchema.safeParse(content.data).data;
        // A notification without a push payload is a reminder, which is always displayed.
        const isAccepted = payload ? handler({ ...payload, title, body }) : true;
        const shouldDisplay = isAccepted && Boolean(title);
        return Promise.resolve({
          shouldShowBanner: shouldDisplay,
          shouldShowList: shouldDisplay,
          shouldPlaySound: shouldDisplay,
          shouldSetBadge: false,
        });
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },
};

/**
 * Runs `handlePayload` for each data-only push, also while the app is closed. Call it at the top
 * level of the entry point: the system then loads the bundle without rendering any component.
 */
export async function registerBackgroundPushTask(
  handlePayload: (payload: PushPayload) => Promise<void>,
): Promise<void> {
  defineTask<Notifications.NotificationTaskPayload>(
    BACKGROUND_TASK_NAME,
    async ({ data, error }) => {
      // On Android the task also runs for a tap, whose data has `actionIdentifier`.
      if (error || 'actionIdentifier' in data) return;
      const payload = parseJson(data.data.dataString, pushPayloadSchema);
      if (payload) await handlePayload(payload);
    },
  );
  await Notifications.registerTaskAsync(BACKGROUND_TASK_NAME);
}

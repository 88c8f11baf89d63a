import type { PushHandler, PushMessage } from '@cavalletto/domain/notices/push';
import type { NoticeText } from '@cavalletto/domain/notices/types';
import type { KeyValueStorage } from '../../src/services/device/storage';
import type { PushReceiver } from '../../src/services/settings/notificationAdapters';
import { requestJson } from './standInClient';

const TOKEN_KEY = 'standIn.pushToken';
const POLL_INTERVAL_MS = 500;

export interface DisplayedNotification extends NoticeText {
  deepLink: string;
}

/** The device's side of the fake gateway. It polls the stand-in server while the app listens. */
export function createFakePushReceiver(
  standInsUrl: string,
  storage: KeyValueStorage,
  displayNotification: (notification: DisplayedNotification) => void,
): PushReceiver {
  const handlers = new Set<PushHandler>();

  async function receivePushes(): Promise<void> {
    const token = await storage.getItem(TOKEN_KEY);
    if (!token) return;
    const request = requestJson<PushMessage[]>(`${standInsUrl}/push/receive`, { token });
    // The request fails while the device is offline, and the server keeps the pushes.
    for (const message of await request.catch(() => [])) {
      const { title, body, data } = message;
      const shouldDisplay = [...handlers].some((handler) => handler(message));
      if (shouldDisplay && title !== null && body !== null) {
        displayNotification({ title, body, deepLink: data.deepLink });
      }
    }
  }

  return {
    async registerDevice() {
      const token =
        (await storage.getItem(TOKEN_KEY)) ??
        (await requestJson<string>(`${standInsUrl}/push/register`, {}));
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },
    async unregisterDevice() {
      const token = await storage.getItem(TOKEN_KEY);
      if (token) await requestJson(`${standInsUrl}/push/unregister`, { token });
      await storage.removeItem(TOKEN_KEY);
    },
    onReceive(handler) {
      handlers.add(handler);
      const timer = setInterval(receivePushes, POLL_INTERVAL_MS);
      return () => {
        handlers.delete(handler);
        clearInterval(timer);
      };
    },
  };
}

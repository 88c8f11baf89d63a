import type { PushMessage, PushSender } from '@cavalletto/domain/notices/push';
import * as z from 'zod';

const DEFAULT_TIMEOUT_MS = 10_000;
const RELAY_PLATFORMS = { ios: 1, android: 2 };

/**
 * The reasons of APNs and FCM for a token that is gone. `BadDeviceToken` is not one of them: APNs
 * returns it for every token when the relay addresses the wrong environment.
 */
const UNREGISTERED_PATTERN = /unregistered|not.?registered|ExpiredToken|entity was not found/i;

const replySchema = z.object({
  logs: z.array(z.object({ type: z.string(), error: z.string().default('') })).nullish(),
});

export interface RelaySettings {
  /** Base URL of a relay in the format of appleboy/gorush. */
  url: string;
  bearerToken: string;
  iosBundleId: string;
  timeoutMs?: number;
}

function buildIosFields({ title, body, ...payload }: PushMessage, topic: string): object {
  const presentation =
    title === null
      ? { push_type: 'background', priority: 'normal', content_available: true }
      : { push_type: 'alert', priority: 'high', sound: 'default', title, message: body };
  return { platform: RELAY_PLATFORMS.ios, topic, ...presentation, data: { body: payload } };
}

function buildAndroidFields({ title, body, ...payload }: PushMessage): object {
  const presentation = title === null ? {} : { title, message: body };
  return {
    platform: RELAY_PLATFORMS.android,
    android: { priority: 'high' },
    ...presentation,
    // FCM data values are strings; expo-notifications parses `body` as JSON.
    data: { body: JSON.stringify(payload) },
  };
}

/** The production `PushGateway.send`. Its errors never contain the token. */
export function createRelayPushSender(settings: RelaySettings): PushSender {
  const { url, bearerToken, iosBundleId, timeoutMs = DEFAULT_TIMEOUT_MS } = settings;
  return {
    async send(token, message) {
      const [, platform, deviceToken] = /^(ios|android):(.+)$/.exec(token) ?? [];
      if (!deviceToken) return 'unregistered';
      const fields =
        platform === 'ios' ? buildIosFields(message, iosBundleId) : buildAndroidFields(message);

      const response = await fetch(`${url.replace(/\/$/, '')}/api/push`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${bearerToken}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ notifications: [{ tokens: [deviceToken], ...fields }] }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      const replyText = await response.text();
      if (!response.ok) throw new Error(`The push relay returned status ${response.status}`);

      // The relay answers 200 for a failed delivery too, and reports the failure in `logs`.
      const { logs } = replySchema.parse(JSON.parse(replyText));
      const failure = logs?.find(({ type }) => type === 'failed-push');
      if (!failure) return 'sent';
      if (UNREGISTERED_PATTERN.test(failure.error)) return 'unregistered';
      const reason = failure.error.replaceAll(deviceToken, '[token]');
      throw new Error(`The push relay reported a failed push: ${reason}`);
    },
  };
}

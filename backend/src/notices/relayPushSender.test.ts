import { once } from 'node:events';
import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { buildTestPush } from '../../../tests/support/deliveryBuilders';
import { createRelayPushSender } from './relayPushSender';

const MESSAGE = buildTestPush();
const DATA_ONLY_MESSAGE = buildTestPush({ title: null, body: null });
const PAYLOAD = {
  category: 'office',
  data: { profileId: 'student', deepLink: 'notices/1', examEvent: null },
};

/** Starts a server that answers as gorush does with `core.sync` on, behind a bearer-token proxy. */
async function startRelay({ pushError = '', isStalled = false, settings = {} } = {}) {
  const notifications = [];
  const server = express()
    .post('/api/push', express.json(), (request, response) => {
      if (request.headers.authorization !== 'Bearer relay-secret') return response.sendStatus(401);
      notifications.push(...request.body.notifications);
      const logs = pushError ? [{ type: 'failed-push', token: '**c1**', error: pushError }] : [];
      if (!isStalled) response.json({ success: 'ok', counts: 1, logs });
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const { send } = createRelayPushSender({
    url: `http://127.0.0.1:${server.address().port}/`,
    bearerToken: 'relay-secret',
    iosBundleId: 'it.cavalletto.app',
    ...settings,
  });
  return { send, notifications };
}

it('posts an iOS alert with the bundle id as topic', async () => {
  const { send, notifications } = await startRelay();

  expect(await send('ios:abc123', MESSAGE)).toBe('sent');
  expect(notifications).toEqual([
    {
      tokens: ['abc123'],
      platform: 1,
      topic: 'it.cavalletto.app',
      push_type: 'alert',
      priority: 'high',
      sound: 'default',
      title: 'Office hours',
      message: 'Open from 9:30.',
      data: { body: PAYLOAD },
    },
  ]);
});

it('posts an Android alert with a string payload and no topic', async () => {
  const { send, notifications } = await startRelay();

  await send('android:instance:APA91b', MESSAGE);

  expect(notifications).toEqual([
    {
      tokens: ['instance:APA91b'],
      platform: 2,
      android: { priority: 'high' },
      title: 'Office hours',
      message: 'Open from 9:30.',
      data: { body: JSON.stringify(PAYLOAD) },
    },
  ]);
});

it('posts a data-only iOS push as a background push', async () => {
  const { send, notifications } = await startRelay();

  await send('ios:abc123', DATA_ONLY_MESSAGE);

  expect(notifications).toMatchObject([
    { push_type: 'background', priority: 'normal', content_available: true },
  ]);
});

it.each(['ios:abc123', 'android:abc123'])(
  'posts no text in a data-only push to %s',
  async (token) => {
    const { send, notifications } = await startRelay();

    await send(token, DATA_ONLY_MESSAGE);

    expect(notifications[0]).not.toHaveProperty('title');
    expect(notifications[0]).not.toHaveProperty('message');
  },
);

it.each(['Unregistered', 'ExpiredToken', 'NotRegistered', 'Requested entity was not found.'])(
  'reports an unregistered token for the relay error %j',
  async (pushError) => {
    const { send } = await startRelay({ pushError });

    expect(await send('ios:abc123', MESSAGE)).toBe('unregistered');
  },
);

it('reports a token of an unknown platform as unregistered', async () => {
  const { send } = await startRelay();

  expect(await send('web:abc123', MESSAGE)).toBe('unregistered');
});

it('rejects a failed push although the status is 200', async () => {
  const { send } = await startRelay({ pushError: 'BadDeviceToken' });

  await expect(send('ios:abc123', MESSAGE)).rejects.toThrow('BadDeviceToken');
});

it('removes the token from the error', async () => {
  const { send } = await startRelay({ pushError: 'Post "/3/device/abc123": EOF' });

  await expect(send('ios:abc123', MESSAGE)).rejects.toThrow('Post "/3/device/[token]": EOF');
});

it('rejects when the relay refuses the bearer token', async () => {
  const { send } = await startRelay({ settings: { bearerToken: 'outdated' } });

  await expect(send('ios:abc123', MESSAGE)).rejects.toThrow('status 401');
});

it('rejects when the relay does not answer within timeoutMs', async () => {
  const { send } = await startRelay({ isStalled: true, settings: { timeoutMs: 50 } });

  await expect(send('ios:abc123', MESSAGE)).rejects.toThrow('timeout');
});

import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { buildTestPush } from '../../../tests/support/deliveryBuilders';
import { phonePushReceiver, registerBackgroundPushTask } from './push';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const { title, body, ...payload } = buildTestPush();

function receiveInForeground(content, handler) {
  phonePushReceiver.onReceive(handler);
  const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
  return handleNotification({ request: { content } });
}

/** Runs the background task with `data`, and returns the payloads that it handled. */
async function receiveInBackground(data) {
  const payloads = [];
  await registerBackgroundPushTask(async (handledPayload) => void payloads.push(handledPayload));
  const [, runTask] = jest.mocked(defineTask).mock.lastCall;
  await runTask({ data, error: null });
  return payloads;
}

it('prefixes the device token with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'instance:APA91b' });

  expect(await phonePushReceiver.registerDevice('student')).toBe('android:instance:APA91b');
});

it('passes a foreground push to the handler', async () => {
  const handler = jest.fn();

  await receiveInForeground({ title, body, data: payload }, handler);

  expect(handler).toHaveBeenCalledWith(buildTestPush());
});

it.each([
  ['displays a push that the handler accepts', { title, data: payload }, true, true],
  ['hides a push that the handler rejects', { title, data: payload }, false, false],
  ['hides a data-only push', { title: null, data: payload }, true, false],
  ['displays a reminder', { title, data: { deepLink: 'bookings/1' } }, false, true],
])('%s', async (_case, content, handlerResult, expected) => {
  expect(await receiveInForeground(content, () => handlerResult)).toMatchObject({
    shouldShowBanner: expected,
    shouldShowList: expected,
    shouldPlaySound: expected,
  });
});

it('parses the payload of a background push', async () => {
  const data = { notification: null, data: { dataString: JSON.stringify(payload) } };

  expect(await receiveInBackground(data)).toEqual([payload]);
});

it.each([
  ['a tap', { actionIdentifier: 'default', notification: {} }],
  ['a push without a payload', { data: {} }],
  ['a payload that is not JSON', { data: { dataString: '{' } }],
  ['a payload of another format', { data: { dataString: '{"version":2}' } }],
])('ignores %s in the background', async (_case, data) => {
  expect(await receiveInBackground(data)).toEqual([]);
});

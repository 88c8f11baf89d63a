// Reads what the emulated `deliverNotice` sent. Triggers fire for app and browser tests only.
import type { PushMessage } from '@cavalletto/domain/notices/push';
import type { Profile } from '@cavalletto/domain/people/types';
import { waitFor } from '@testing-library/react-native';
import { requireRecord } from '../../backend/src/common/records';
import { requestJson } from '../../dev/app/standInClient';
import { ports } from '../../dev/ports';
import type { SentPush } from '../../dev/server/FakePushGateway';
import type { Faults } from '../../dev/server/faults';
import type { SentEmail } from '../../dev/server/MailServer';

export const STAND_INS_URL = `http://127.0.0.1:${ports.standIns}`;

const POLL_OPTIONS = { interval: 200 };

/** Waits until the signed-in phone has registered for pushes. Call it before causing a push. */
export function waitForPushToken(profile: Pick<Profile, 'id'>) {
  return waitFor(async () => {
    const { pushToken } = await requireRecord('profiles', profile.id);
    expect(pushToken).not.toBeNull();
    return pushToken;
  }, POLL_OPTIONS);
}

function waitForMatch<Item>(listItems: () => Promise<Item[]>, expectedFields: object) {
  const matcher = expect.objectContaining(expectedFields);
  return waitFor(async () => {
    const items = await listItems();
    expect(items).toContainEqual(matcher);
    return items.findLast((item) => matcher.asymmetricMatch(item));
  }, POLL_OPTIONS);
}

export async function listPushes(profile: Pick<Profile, 'id'>) {
  const pushes = await requestJson<SentPush[]>(`${STAND_INS_URL}/push/sent`);
  return pushes.filter(({ data }) => data.profileId === profile.id);
}

export async function listEmails(profile: Pick<Profile, 'email'>) {
  const emails = await requestJson<SentEmail[]>(`${STAND_INS_URL}/email/sent`);
  return emails.filter(({ recipients }) => recipients.includes(profile.email));
}

/** Returns the latest push to `profile` that has `expectedFields`, such as `category` or `title`. */
export function waitForPush(profile: Pick<Profile, 'id'>, expectedFields: Partial<SentPush>) {
  return waitForMatch(() => listPushes(profile), expectedFields);
}

/** Returns the latest email to `profile` that has `expectedFields`, such as `subject`. */
export function waitForEmail(profile: Pick<Profile, 'email'>, expectedFields: Partial<SentEmail>) {
  return waitForMatch(() => listEmails(profile), expectedFields);
}

/** Fires `onReceive` on the phone of `token`, without a notice and without the server's filters. */
export function sendPush(token: string, message: PushMessage) {
  return requestJson(`${STAND_INS_URL}/push/send`, { token, message });
}

/** Applies `faults` to both the push gateway and the SMTP server. `{}` restores them. */
export async function setDeliveryFaults(faults: Faults) {
  await requestJson(`${STAND_INS_URL}/push/faults`, faults);
  await requestJson(`${STAND_INS_URL}/email/faults`, faults);
}

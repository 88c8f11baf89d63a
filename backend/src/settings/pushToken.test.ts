import { describe, expect, it } from 'vitest';
import { callAs } from '../../../tests/support/callAs';
import { createProfile } from '../../../tests/support/fixtures';
import { requireRecord } from '../common/records';
import { unregisterPushToken } from './unregisterPushToken';

async function readPushToken({ id }) {
  return (await requireRecord('profiles', id)).pushToken;
}

describe('registerPushToken', () => {
  it("replaces the caller's token", async () => {
    const student = await createProfile({ pushToken: 'ios:old' });

    await callAs(student, 'registerPushToken', { token: 'android:instance:APA91b' });

    expect(await readPushToken(student)).toBe('android:instance:APA91b');
  });

  it('takes the token from the previous user of the phone', async () => {
    const previousUser = await createProfile({ pushToken: 'ios:shared' });

    await callAs(await createProfile(), 'registerPushToken', { token: 'ios:shared' });

    expect(await readPushToken(previousUser)).toBeNull();
  });

  it.each([
    ['without a platform', 'abc123'],
    ['with a line break', 'ios:abc\n123'],
    ['longer than 1,500 characters', `ios:${'a'.repeat(1497)}`],
  ])('refuses a token %s', async (_case, token) => {
    const result = await callAs(await createProfile(), 'registerPushToken', { token });

    expect(result).toMatchObject({ ok: false, code: 'invalid_input' });
  });
});

describe('unregisterPushToken', () => {
  it('clears the token without a signed-in caller', async () => {
    const student = await createProfile({ pushToken: 'ios:abc123' });

    await unregisterPushToken({ token: 'ios:abc123' });

    expect(await readPushToken(student)).toBeNull();
  });

  it("keeps the token of the user's newer phone", async () => {
    const student = await createProfile({ pushToken: 'ios:new' });

    await unregisterPushToken({ token: 'ios:old' });

    expect(await readPushToken(student)).toBe('ios:new');
  });

  it.each([null, {}, { token: null }])('refuses the input %j', async (input) => {
    expect(await unregisterPushToken(input)).toMatchObject({ ok: false, code: 'invalid_input' });
  });
});

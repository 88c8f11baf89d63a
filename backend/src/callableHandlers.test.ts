import { callableContracts } from '@cavalletto/domain/callables';
import { ROLES } from '@cavalletto/domain/people/types';
import { difference } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { callAs } from '../../tests/support/callAs';
import { createProfile } from '../../tests/support/fixtures';
import { handleCall } from './callableHandlers';

describe.each(Object.entries(callableContracts))('%s', (name, { roles }) => {
  it('refuses a signed-out caller', async () => {
    expect(await handleCall(name, undefined, {})).toMatchObject({
      ok: false,
      code: 'unauthenticated',
    });
  });

  it('refuses a deactivated profile', async () => {
    const caller = await createProfile({ role: roles[0], isActive: false });

    expect(await callAs(caller, name, {})).toMatchObject({ ok: false, code: 'not_enabled' });
  });

  it.each(difference(ROLES, roles))('refuses the role %s', async (role) => {
    expect(await callAs(await createProfile({ role }), name, {})).toMatchObject({
      ok: false,
      code: 'forbidden',
    });
  });

  it.each([null, {}])('refuses the input %j', async (input) => {
    const caller = await createProfile({ role: roles[0] });

    expect(await callAs(caller, name, input)).toMatchObject({ ok: false, code: 'invalid_input' });
  });
});

it('refuses a token that was issued before the email of its profile changed', async () => {
  const { id } = await createProfile({ email: 'new@accademia.example' });

  expect(await handleCall('bookExam', id, {}, 'old@accademia.example')).toMatchObject({
    code: 'not_enabled',
  });
});

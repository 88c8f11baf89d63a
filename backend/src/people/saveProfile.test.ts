import { randomUUID } from 'node:crypto';
import { Auth } from 'firebase-admin/auth';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { writeRecords } from '../../../dev/demo/writeRecords';
import { callAs } from '../../../tests/support/callAs';
import { createProfile, createStaff } from '../../../tests/support/fixtures';
import { requireRecord } from '../common/records';

const NEW_FIELDS = {
  fullName: 'Anna Riva',
  email: 'anna@accademia.example',
  role: 'student',
  year: 1,
  studentNumber: null,
  programmeId: null,
};
const BINDING = { authUserId: 'uid', identitySubject: 'subject', pushToken: 'token' };

let staff;

beforeEach(async () => {
  staff = await createStaff();
});

afterEach(() => vi.restoreAllMocks());

function addProfile(fields = {}) {
  return callAs(staff, 'saveProfile', {
    ...NEW_FIELDS,
    id: randomUUID(),
    expectedUpdatedAt: null,
    ...fields,
  });
}

function editProfile(profile, fields) {
  return callAs(staff, 'saveProfile', {
    ...profile,
    expectedUpdatedAt: profile.updatedAt,
    ...fields,
  });
}

it('creates an active profile and ignores fields that staff do not enter', async () => {
  await addProfile({ id: 'anna', moduleIds: ['module'], identitySubject: 'subject' });

  expect(await requireRecord('profiles', 'anna')).toMatchObject({
    ...NEW_FIELDS,
    isActive: true,
    moduleIds: [],
    identitySubject: null,
  });
});

it('accepts a repeated create', async () => {
  await addProfile({ id: 'anna' });

  expect(await addProfile({ id: 'anna' })).toMatchObject({ ok: true, profileId: 'anna' });
});

it('keeps the public profile in step, without the email', async () => {
  await editProfile(await createProfile({ id: 'anna' }), {
    fullName: 'Anna Riva',
    studentNumber: '007',
  });

  expect(await requireRecord('publicProfiles', 'anna')).toEqual({
    id: 'anna',
    fullName: 'Anna Riva',
    role: 'student',
    studentNumber: '007',
  });
});

it('makes a new name searchable', async () => {
  await editProfile(await createProfile({ id: 'student' }), { fullName: 'Anna Riva' });

  expect((await requireRecord('profiles', 'student')).searchTokens).toContain('anna riva');
});

it('refuses an edit of an older version', async () => {
  const student = await createProfile();
  await editProfile(student, { year: 3 });

  expect(await editProfile(student, { year: 1 })).toMatchObject({ code: 'edit_conflict' });
});

it('refuses an archived programme', async () => {
  await writeRecords({
    programmes: [
      {
        id: 'old',
        name: 'Mosaico',
        requiredCredits: 180,
        moduleIds: [],
        isArchived: true,
        updatedAt: 0,
      },
    ],
  });

  expect(await addProfile({ programmeId: 'old' })).toMatchObject({ code: 'programme_archived' });
});

describe.each([
  ['email', 'giulia@accademia.example', 'email_taken'],
  ['studentNumber', 'PIT/024158', 'student_number_taken'],
])('a unique %s', (field, value, code) => {
  it('is refused when a deactivated profile has it', async () => {
    await createProfile({ fullName: 'Giulia Ferri', isActive: false, [field]: value });

    expect(await addProfile({ [field]: ` ${value.toUpperCase()}` })).toMatchObject({
      code,
      field,
      message: expect.stringContaining('Giulia Ferri'),
    });
  });

  it('is refused after an edit gives it to another profile', async () => {
    await editProfile(await createProfile(), { [field]: value });

    expect(await addProfile({ [field]: value })).toMatchObject({ code });
  });

  it('is accepted after its owner changes it', async () => {
    await editProfile(await createProfile({ [field]: value }), { [field]: `1${value}` });

    expect(await addProfile({ [field]: value })).toMatchObject({ ok: true });
  });

  it('goes to one of two concurrent creates', async () => {
    const results = await Promise.all([
      addProfile({ email: 'first@accademia.example', [field]: value }),
      addProfile({ email: 'second@accademia.example', [field]: value }),
    ]);

    expect(results.filter(({ ok }) => !ok)).toMatchObject([{ code }]);
  });
});

describe('the sign-in binding', () => {
  it('is cleared with the push token by a new email', async () => {
    const student = await createProfile(BINDING);

    await editProfile(student, { email: 'new@accademia.example' });

    expect(await requireRecord('profiles', student.id)).toMatchObject({
      identitySubject: null,
      pushToken: null,
    });
  });

  it('has its refresh tokens revoked by a new email', async () => {
    const revokeRefreshTokens = vi.spyOn(Auth.prototype, 'revokeRefreshTokens');

    await editProfile(await createProfile(BINDING), { email: 'new@accademia.example' });

    expect(revokeRefreshTokens).toHaveBeenCalledExactlyOnceWith('uid');
  });

  it('is kept by a new name', async () => {
    const student = await createProfile(BINDING);

    await editProfile(student, { fullName: 'Giulia Maria Ferri' });

    expect(await requireRecord('profiles', student.id)).toMatchObject(BINDING);
  });
});

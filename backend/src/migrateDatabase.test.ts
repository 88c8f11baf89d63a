import { range } from 'es-toolkit';
import { Firestore } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { writeRecords } from '../../dev/demo/writeRecords';
import { buildTestProfile } from '../../tests/support/builders';
import { callAs } from '../../tests/support/callAs';
import { getCollection } from './common/database';
import { queryRecords, requireRecord } from './common/records';
import { migrateDatabase } from './migrateDatabase';
import { ensureStaffProfile } from './people/ensureStaffProfile';

const staff = buildTestProfile({ role: 'staff', studentNumber: null });
const student = buildTestProfile({ email: 'giulia@accademia.example', studentNumber: '024158' });

function writeVersion1Profiles(profiles) {
  return writeRecords({ profiles, profileKeys: [] });
}

function listProfileKeys() {
  return queryRecords(getCollection('profileKeys'));
}

beforeEach(() => writeVersion1Profiles([staff, student]));

afterEach(() => vi.restoreAllMocks());

it('adds a key for each email and student number, past one transaction', async () => {
  await writeVersion1Profiles(
    range(300).map((index) => buildTestProfile({ studentNumber: String(index) })),
  );

  await migrateDatabase();

  expect(await listProfileKeys()).toHaveLength(3 + 2 * 300);
});

it('leaves a profile unchanged', async () => {
  await migrateDatabase();

  expect(await requireRecord('profiles', student.id)).toEqual(student);
});

it('completes after an interruption', async () => {
  vi.spyOn(Firestore.prototype, 'runTransaction').mockRejectedValueOnce(new Error('UNAVAILABLE'));
  await expect(migrateDatabase()).rejects.toThrow('UNAVAILABLE');

  await migrateDatabase();

  expect(await listProfileKeys()).toHaveLength(3);
});

it('runs once', async () => {
  await migrateDatabase();
  const runTransaction = vi.spyOn(Firestore.prototype, 'runTransaction');

  await migrateDatabase();

  expect(runTransaction).not.toHaveBeenCalled();
});

it('runs before an edit checks that an email is unique', async () => {
  const result = await callAs(staff, 'saveProfile', {
    ...staff,
    email: student.email,
    expectedUpdatedAt: staff.updatedAt,
  });

  expect(result).toMatchObject({ code: 'email_taken' });
});

it.each(['previewImportRows', 'commitImportRows'])('runs before %s matches a row', async (name) => {
  const { results } = await callAs(staff, name, {
    kind: 'people',
    rows: [{ rowNumber: 2, cells: { email: student.email } }],
    defaults: {},
    pendingCodes: [],
  });

  expect(results).toMatchObject([{ status: 'unchanged' }]);
});

it('runs before create-staff looks for an existing profile', async () => {
  expect(await ensureStaffProfile(staff.email, staff.fullName)).toBe(false);
});

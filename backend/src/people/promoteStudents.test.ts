import { expect, it } from 'vitest';
import { callAs } from '../../../tests/support/callAs';
import { createProfile, createStaff } from '../../../tests/support/fixtures';
import { requireRecord, requireRecords } from '../common/records';

async function promoteStudents(...profiles) {
  const students = profiles.map(({ id, year }) => ({ id, expectedYear: year }));
  return callAs(await createStaff(), 'promoteStudents', { students });
}

it('moves each student up one year', async () => {
  await promoteStudents(
    await createProfile({ id: 'first', year: 1 }),
    await createProfile({ id: 'second', year: 2 }),
  );

  expect(await requireRecords('profiles', ['first', 'second'])).toMatchObject([
    { year: 2 },
    { year: 3 },
  ]);
});

it('moves nobody up twice on a retry, and reports the same count', async () => {
  const student = await createProfile({ year: 1 });
  await promoteStudents(student);

  expect(await promoteStudents(student)).toMatchObject({ promotedCount: 1 });
  expect(await requireRecord('profiles', student.id)).toMatchObject({ year: 2 });
});

it.each([
  ['in the last year', { year: 5 }, 5],
  ['who is deactivated', { year: 2, isActive: false }, 2],
  ['whose year was edited meanwhile', { year: 1 }, 3],
])('skips a student %s', async (_description, fields, expectedYear) => {
  const { id } = await createProfile(fields);

  expect(await promoteStudents({ id, year: expectedYear })).toMatchObject({ promotedCount: 0 });
  expect(await requireRecord('profiles', id)).toMatchObject(fields);
});

import { DAY_MS } from '@cavalletto/domain/common/time';
import { expect, it } from 'vitest';
import { bookExam, callAs } from '../../../tests/support/callAs';
import {
  createBookableExam,
  createBooking,
  createEnrolledStudent,
  createProfile,
  createStaff,
  listRecords,
} from '../../../tests/support/fixtures';
import { requireRecord } from '../common/records';

async function deactivateProfiles(...profiles) {
  return callAs(await createStaff(), 'deactivateProfiles', {
    profileIds: profiles.map(({ id }) => id),
  });
}

it('ends access from the next request', async () => {
  const { student, session } = await createBookableExam();

  await deactivateProfiles(student);

  expect(await bookExam(student, session)).toMatchObject({ code: 'not_enabled' });
});

it('restores access and keeps enrolments on reactivation', async () => {
  const { student, session } = await createBookableExam();
  await deactivateProfiles(student);

  await callAs(await createStaff(), 'reactivateProfile', { profileId: student.id });

  expect(await bookExam(student, session)).toMatchObject({ ok: true });
});

it('clears the push token', async () => {
  const student = await createProfile({ pushToken: 'token' });

  await deactivateProfiles(student);

  expect(await requireRecord('profiles', student.id)).toMatchObject({ pushToken: null });
});

it('audits a repeated request once', async () => {
  const student = await createProfile();
  await deactivateProfiles(student);

  await deactivateProfiles(student);

  expect(await listRecords('auditEntries')).toMatchObject([{ newValue: { isActive: false } }]);
});

it('keeps the booking of an exam that awaits its outcome', async () => {
  const { student, session } = await createBookableExam({ startsAt: Date.now() - DAY_MS });
  await createBooking(student, session);

  await deactivateProfiles(student);

  expect(await listRecords('bookings')).toMatchObject([{ status: 'booked' }]);
});

it('gives no freed seat to a waiting student of the same request', async () => {
  const { module, student, session } = await createBookableExam({ seats: 1 });
  const waitingStudent = await createEnrolledStudent(module);
  await createBooking(student, session);
  await callAs(waitingStudent, 'joinWaitlist', { sessionId: session.id });

  await deactivateProfiles(student, waitingStudent);

  expect(await listRecords('bookings')).toMatchObject([
    { studentId: student.id, status: 'cancelled' },
  ]);
});

it('refuses the last active staff profile', async () => {
  const staff = await createStaff();

  expect(await callAs(staff, 'deactivateProfiles', { profileIds: [staff.id] })).toMatchObject({
    code: 'last_staff',
  });
});

it('leaves one staff profile when a request lists them all', async () => {
  const [staff, colleague] = [await createStaff(), await createStaff()];

  await callAs(staff, 'deactivateProfiles', { profileIds: [staff.id, colleague.id] });

  expect((await listRecords('profiles')).filter(({ isActive }) => isActive)).toHaveLength(1);
});

import { expect, it } from 'vitest';
import { moveBooking } from '../../../tests/support/callAs';
import {
  createBookableExam,
  createBooking,
  createEnrolledStudent,
  createExamSession,
  listRecords,
} from '../../../tests/support/fixtures';
import { requireRecord } from '../common/records';

async function createTwoDates(oldSessionFields = {}) {
  const { module, student, session: oldSession } = await createBookableExam(oldSessionFields);
  await createBooking(student, oldSession);
  return { module, student, oldSession, newSession: await createExamSession(module, { seats: 1 }) };
}

async function listBookedSessionIds(student) {
  return (await listRecords('bookings'))
    .filter(({ studentId, status }) => studentId === student.id && status === 'booked')
    .map(({ sessionId }) => sessionId);
}

it('leaves the student with only the new booking', async () => {
  const { student, newSession } = await createTwoDates();

  await moveBooking(student, newSession);

  expect(await listBookedSessionIds(student)).toEqual([newSession.id]);
});

it('frees the old seat', async () => {
  const { student, oldSession, newSession } = await createTwoDates();

  await moveBooking(student, newSession);

  expect(await requireRecord('seatAvailability', oldSession.id)).toMatchObject({
    takenSeatNumbers: [],
  });
});

it('succeeds again when the request is replayed', async () => {
  const { student, newSession } = await createTwoDates();
  await moveBooking(student, newSession, { requestId: 'request' });

  expect(await moveBooking(student, newSession, { requestId: 'request' })).toMatchObject({
    ok: true,
    bookingId: 'request',
  });
});

it('keeps the old booking when the new seat is gone', async () => {
  const { module, student, oldSession, newSession } = await createTwoDates();
  await createBooking(await createEnrolledStudent(module), newSession);

  expect(await moveBooking(student, newSession)).toMatchObject({ code: 'no_seats' });
  expect(await listBookedSessionIds(student)).toEqual([oldSession.id]);
});

it('keeps the old booking when its deadline has passed', async () => {
  const { student, oldSession, newSession } = await createTwoDates({
    bookingClosesAt: Date.now() - 1,
  });

  expect(await moveBooking(student, newSession)).toMatchObject({ code: 'window' });
  expect(await listBookedSessionIds(student)).toEqual([oldSession.id]);
});

it('refuses a move to the exam session that is already booked', async () => {
  const { student, oldSession } = await createTwoDates();

  expect(await moveBooking(student, oldSession)).toMatchObject({ code: 'nothing_to_move' });
});

it('refuses a student without a booking', async () => {
  const { student, session } = await createBookableExam();

  expect(await moveBooking(student, session)).toMatchObject({ code: 'nothing_to_move' });
});

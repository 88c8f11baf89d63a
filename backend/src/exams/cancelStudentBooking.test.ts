import type { Booking } from '@cavalletto/domain/exams/types';
import { expect, it } from 'vitest';
import {
  callAsStaff,
  createBookedExam,
  createWaitingStudent,
  listPersonalNotices,
} from '../../../tests/support/examFixtures';
import { listRecords } from '../../../tests/support/fixtures';

function cancelAsStaff(booking: Booking, reason = 'Medical certificate') {
  return callAsStaff('cancelStudentBooking', { bookingId: booking.id, reason });
}

it('frees the seat after the deadline', async () => {
  const { booking } = await createBookedExam({ bookingClosesAt: Date.now() - 1 });

  await cancelAsStaff(booking);

  expect(await listRecords('bookings')).toMatchObject([{ status: 'cancelled' }]);
  expect(await listRecords('seatAvailability')).toMatchObject([{ takenSeatNumbers: [] }]);
});

it('tells the student the reason, once when repeated', async () => {
  const { student, booking } = await createBookedExam();

  await cancelAsStaff(booking);
  await cancelAsStaff(booking);

  expect(await listPersonalNotices(student.id)).toMatchObject([
    { body: expect.stringContaining('Medical certificate'), examEvent: { isCancelled: true } },
  ]);
});

it('records the author and the reason', async () => {
  const { booking } = await createBookedExam();

  await cancelAsStaff(booking);

  expect(await listRecords('auditEntries')).toMatchObject([
    { documentPath: `bookings/${booking.id}`, authorId: 'staff', reason: 'Medical certificate' },
  ]);
});

it('gives the seat to the waiting student', async () => {
  const { module, session, booking } = await createBookedExam({ seats: 1 });
  const { id: studentId } = await createWaitingStudent(module, session);

  await cancelAsStaff(booking);

  expect(await listRecords('bookings')).toContainEqual(expect.objectContaining({ studentId }));
});

it('refuses a booking that has an outcome', async () => {
  const { booking } = await createBookedExam();
  await callAsStaff('recordOutcome', { bookingId: booking.id, outcome: 'absent' });

  expect(await cancelAsStaff(booking)).toMatchObject({ code: 'outcome_recorded' });
});

it('refuses an empty reason', async () => {
  const { booking } = await createBookedExam();

  expect(await cancelAsStaff(booking, '')).toMatchObject({ ok: false, field: 'reason' });
});

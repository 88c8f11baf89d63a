import { expect, it } from 'vitest';
import { bookExam, cancelBooking } from '../../../tests/support/callAs';
import {
  createBookableExam,
  createBooking,
  createEnrolledStudent,
  listRecords,
  updateRecord,
} from '../../../tests/support/fixtures';

it('frees the seat for another student', async () => {
  const { module, student, session } = await createBookableExam({ seats: 1 });

  await cancelBooking(student, await createBooking(student, session));

  expect(await bookExam(await createEnrolledStudent(module), session)).toMatchObject({ ok: true });
});

it('lets the student book again', async () => {
  const { student, session } = await createBookableExam();

  await cancelBooking(student, await createBooking(student, session));

  expect(await bookExam(student, session)).toMatchObject({ ok: true });
});

it('frees no other booking when it is repeated', async () => {
  const { student, session } = await createBookableExam({ seats: 1 });
  const firstBooking = await createBooking(student, session);
  await cancelBooking(student, firstBooking);
  await bookExam(student, session, { requestId: 'second' });

  await cancelBooking(student, firstBooking);

  expect(await listRecords('seatAvailability')).toMatchObject([{ takenSeatNumbers: [1] }]);
  expect(await listRecords('enrolments')).toMatchObject([{ activeBookingId: 'second' }]);
});

it('refuses with window after bookingClosesAt', async () => {
  const { student, session } = await createBookableExam({ bookingClosesAt: Date.now() - 1 });

  expect(await cancelBooking(student, await createBooking(student, session))).toMatchObject({
    ok: false,
    code: 'window',
  });
});

it('refuses the booking of another student', async () => {
  const { module, student, session } = await createBookableExam();
  const booking = await createBooking(student, session);

  expect(await cancelBooking(await createEnrolledStudent(module), booking)).toMatchObject({
    ok: false,
    code: 'not_found',
  });
});

it('refuses a booking that has an outcome', async () => {
  const { student, session } = await createBookableExam();
  const booking = await createBooking(student, session);
  await updateRecord('bookings', booking.id, { status: 'attended', outcome: 'failed' });

  expect(await cancelBooking(student, booking)).toMatchObject({
    ok: false,
    code: 'outcome_recorded',
  });
});

it('keeps the booking when the request has expired', async () => {
  const { student, session } = await createBookableExam();

  const result = await cancelBooking(student, await createBooking(student, session), {
    expiresAt: 0,
  });

  expect(result).toMatchObject({ ok: false, code: 'timeout' });
  expect(await listRecords('bookings')).toMatchObject([{ status: 'booked' }]);
});

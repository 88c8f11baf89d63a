import type { ExamSession } from '@cavalletto/domain/exams/types';
import { expect, it } from 'vitest';
import { bookExam, cancelBooking } from '../../../tests/support/callAs';
import {
  callAsStaff,
  createBookedExam,
  createWaitingStudent,
} from '../../../tests/support/examFixtures';
import { createBookableExam, listRecords } from '../../../tests/support/fixtures';

function setStatus(session: ExamSession, status: string) {
  return callAsStaff('setExamSessionStatus', { sessionId: session.id, status });
}

it('stops new bookings when closed', async () => {
  const { student, session } = await createBookableExam();

  await setStatus(session, 'closed');

  expect(await bookExam(student, session)).toMatchObject({ code: 'window' });
});

it('accepts bookings again when reopened', async () => {
  const { student, session } = await createBookableExam({ status: 'closed' });

  await setStatus(session, 'open');

  expect(await bookExam(student, session)).toMatchObject({ ok: true });
});

it('gives a seat freed while closed to the waiting student on reopening', async () => {
  const { module, student, session, booking } = await createBookedExam({ seats: 1 });
  const { id: studentId } = await createWaitingStudent(module, session);
  await setStatus(session, 'closed');
  await cancelBooking(student, booking);

  await setStatus(session, 'open');

  expect(await listRecords('bookings')).toContainEqual(expect.objectContaining({ studentId }));
});

it('refuses to reopen after the deadline', async () => {
  const { session } = await createBookableExam({
    status: 'closed',
    bookingClosesAt: Date.now() - 1,
  });

  expect(await setStatus(session, 'open')).toMatchObject({ code: 'window' });
});

it.each([
  ['held', 'session_held'],
  ['cancelled', 'session_cancelled'],
] as const)('refuses to reopen a %s exam session', async (status, code) => {
  const { session } = await createBookableExam({ status });

  expect(await setStatus(session, 'open')).toMatchObject({ code });
});

it('refuses the status cancelled, which has its own callable', async () => {
  const { session } = await createBookableExam();

  expect(await setStatus(session, 'cancelled')).toMatchObject({ code: 'invalid_input' });
});

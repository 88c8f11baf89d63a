import type { ExamSession } from '@cavalletto/domain/exams/types';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { writeRecords } from '../../../dev/demo/writeRecords';
import { buildTestBooking, buildTestEnrolment } from '../../../tests/support/builders';
import { bookExam } from '../../../tests/support/callAs';
import {
  callAsStaff,
  createBookedExam,
  createWaitingStudent,
  listPersonalNotices,
} from '../../../tests/support/examFixtures';
import {
  createBookableExam,
  createEnrolledStudent,
  createExamSession,
  listRecords,
  updateRecord,
} from '../../../tests/support/fixtures';

function cancelSession(session: ExamSession, reason = 'The teacher is ill.') {
  return callAsStaff('cancelExamSession', { sessionId: session.id, reason });
}

async function bookEverySeat({ id: sessionId, moduleId, seats }: ExamSession) {
  const takenSeatNumbers = range(1, seats + 1);
  const bookings = takenSeatNumbers.map((seatNumber) =>
    buildTestBooking({ sessionId, moduleId, seatNumber, studentId: `student-${seatNumber}` }),
  );
  const enrolments = bookings.map(({ id, studentId }) =>
    buildTestEnrolment({ studentId, moduleId, activeBookingId: id }),
  );
  await writeRecords({ bookings, enrolments });
  await updateRecord('seatAvailability', sessionId, {
    takenSeatNumbers,
    activeBookingCount: seats,
  });
}

it('cancels the exam session and its bookings', async () => {
  const { session } = await createBookedExam();

  await cancelSession(session);

  expect(await listRecords('examSessions')).toMatchObject([{ status: 'cancelled' }]);
  expect(await listRecords('bookings')).toMatchObject([{ status: 'cancelled' }]);
});

it('lets the student book another date', async () => {
  const { module, student, session } = await createBookedExam();

  await cancelSession(session);

  expect(await bookExam(student, await createExamSession(module))).toMatchObject({ ok: true });
});

it('tells the student and the teacher the reason, once when repeated', async () => {
  const { module, student, session } = await createBookedExam({ calendarSequence: 2 });

  await cancelSession(session);
  await cancelSession(session);

  const expectedNotice = {
    body: expect.stringContaining('The teacher is ill.'),
    examEvent: { isCancelled: true, sequence: 3 },
  };
  expect(await listPersonalNotices(student.id)).toMatchObject([expectedNotice]);
  expect(await listPersonalNotices(module.teacherId)).toMatchObject([expectedNotice]);
});

it('ends the waiting list without promoting anyone', async () => {
  const { module, session } = await createBookedExam({ seats: 1 });
  await createWaitingStudent(module, session);

  await cancelSession(session);

  expect(await listRecords('waitlistEntries')).toEqual([]);
  expect(await listRecords('bookings')).toHaveLength(1);
});

it('cancels the bookings that an interrupted call left', async () => {
  const { session } = await createBookedExam({ status: 'cancelled' });

  await cancelSession(session);

  expect(await listRecords('bookings')).toMatchObject([{ status: 'cancelled' }]);
});

it('leaves no booking from the students who book at the same moment', async () => {
  const { module, session } = await createBookableExam();
  const students = await Promise.all(range(6).map(() => createEnrolledStudent(module)));

  await Promise.all([
    cancelSession(session),
    ...students.map((student) => bookExam(student, session)),
  ]);

  expect(await listRecords('seatAvailability')).toMatchObject([
    { takenSeatNumbers: [], activeBookingCount: 0 },
  ]);
});

it('refuses an exam session that has outcomes', async () => {
  const { session } = await createBookableExam({ status: 'held' });

  expect(await cancelSession(session)).toMatchObject({ code: 'session_held' });
});

it('refuses a blank reason', async () => {
  const { session } = await createBookableExam();

  expect(await cancelSession(session, ' ')).toMatchObject({ ok: false, field: 'reason' });
});

it('cancels 1,000 bookings', async () => {
  const { session } = await createBookableExam({ seats: 1000 });
  await bookEverySeat(session);

  await cancelSession(session);

  expect(await listRecords('seatAvailability')).toMatchObject([
    { takenSeatNumbers: [], activeBookingCount: 0 },
  ]);
});

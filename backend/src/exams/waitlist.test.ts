import { describe, expect, it } from 'vitest';
import {
  bookExam,
  cancelBooking,
  joinWaitlist,
  leaveWaitlist,
  moveBooking,
} from '../../../tests/support/callAs';
import {
  createAttendanceHistory,
  createBookableExam,
  createBooking,
  createEnrolledStudent,
  createExamSession,
  listRecords,
  updateRecord,
} from '../../../tests/support/fixtures';
import { settleWaitlists } from './settleWaitlists';

async function createFullExam() {
  const { module, student: seatHolder, session } = await createBookableExam({ seats: 1 });
  return { module, session, seatHolder, booking: await createBooking(seatHolder, session) };
}

async function createWaitingStudent({ module, session }) {
  const student = await createEnrolledStudent(module);
  await joinWaitlist(student, session);
  return student;
}

async function listBookedStudentIds() {
  return (await listRecords('bookings'))
    .filter(({ status }) => status === 'booked')
    .map(({ studentId }) => studentId);
}

async function listNoticeTexts(student) {
  return (await listRecords('notices'))
    .filter(({ audienceValue }) => audienceValue === student.id)
    .map(({ translations }) => translations.en);
}

describe('joinWaitlist', () => {
  it('keeps one entry when it is repeated', async () => {
    const exam = await createFullExam();
    const student = await createWaitingStudent(exam);

    expect(await joinWaitlist(student, exam.session)).toMatchObject({ ok: true });
    expect(await listRecords('waitlistEntries')).toMatchObject([{ studentId: student.id }]);
  });

  it('refuses while a seat is free', async () => {
    const { student, session } = await createBookableExam();

    expect(await joinWaitlist(student, session)).toMatchObject({ code: 'seats_available' });
  });

  it('refuses a student who also fails another check', async () => {
    const { session, seatHolder } = await createFullExam();

    expect(await joinWaitlist(seatHolder, session)).toMatchObject({ code: 'duplicate' });
  });

  it('refuses a second waiting list of the same module', async () => {
    const exam = await createFullExam();
    const otherSession = await createExamSession(exam.module, { seats: 1 });
    await createBooking(await createEnrolledStudent(exam.module), otherSession);

    expect(await joinWaitlist(await createWaitingStudent(exam), otherSession)).toMatchObject({
      code: 'already_waiting',
    });
  });
});

describe('leaving', () => {
  it('removes the entry on leaveWaitlist', async () => {
    const exam = await createFullExam();

    await leaveWaitlist(await createWaitingStudent(exam), exam.session);

    expect(await listRecords('waitlistEntries')).toEqual([]);
  });

  it('removes the entry when the student books another date', async () => {
    const exam = await createFullExam();

    await bookExam(await createWaitingStudent(exam), await createExamSession(exam.module));

    expect(await listRecords('waitlistEntries')).toEqual([]);
  });
});

describe('promotion', () => {
  it('gives a cancelled seat to the first waiting student', async () => {
    const exam = await createFullExam();
    const firstStudent = await createWaitingStudent(exam);
    await createWaitingStudent(exam);

    await cancelBooking(exam.seatHolder, exam.booking);

    expect(await listBookedStudentIds()).toEqual([firstStudent.id]);
  });

  it('gives away the seat that a date change frees', async () => {
    const exam = await createFullExam();
    const student = await createWaitingStudent(exam);

    await moveBooking(exam.seatHolder, await createExamSession(exam.module));

    expect(await listBookedStudentIds()).toContain(student.id);
  });

  it('sends the usual confirmation', async () => {
    const exam = await createFullExam();
    const student = await createWaitingStudent(exam);

    await cancelBooking(exam.seatHolder, exam.booking);

    expect(await listNoticeTexts(student)).toMatchObject([
      { title: "You're booked for Pittura 2" },
    ]);
  });

  it('skips a student who no longer passes the checks, and tells them why', async () => {
    const exam = await createFullExam();
    const firstStudent = await createWaitingStudent(exam);
    const secondStudent = await createWaitingStudent(exam);
    await createAttendanceHistory(secondStudent, exam.module, { presentCount: 1, heldCount: 1 });

    await cancelBooking(exam.seatHolder, exam.booking);

    expect(await listBookedStudentIds()).toEqual([secondStudent.id]);
    expect(await listNoticeTexts(firstStudent)).toMatchObject([
      { body: expect.stringContaining('Your attendance is 0%') },
    ]);
  });

  it('reserves a free seat for the waiting list', async () => {
    const exam = await createFullExam();
    await createWaitingStudent(exam);
    await updateRecord('examSessions', exam.session.id, { seats: 2 });

    expect(await bookExam(await createEnrolledStudent(exam.module), exam.session)).toMatchObject({
      code: 'no_seats',
    });
  });
});

describe('settleWaitlists', () => {
  it('fills a seat that a crash left free', async () => {
    const exam = await createFullExam();
    const student = await createWaitingStudent(exam);
    await updateRecord('examSessions', exam.session.id, { seats: 2 });

    await settleWaitlists();

    expect(await listBookedStudentIds()).toContain(student.id);
  });

  it('keeps the list while the office has closed booking', async () => {
    const exam = await createFullExam();
    await createWaitingStudent(exam);
    await updateRecord('examSessions', exam.session.id, { seats: 2, status: 'closed' });

    await settleWaitlists();

    expect(await listRecords('waitlistEntries')).toHaveLength(1);
  });

  it.each([
    [{ bookingClosesAt: Date.now() - 1 }, 'No seat became free'],
    [{ status: 'cancelled' }, 'was cancelled'],
  ])('ends the list of an exam session with %o, and tells its students', async (fields, text) => {
    const exam = await createFullExam();
    const student = await createWaitingStudent(exam);
    await updateRecord('examSessions', exam.session.id, fields);

    await settleWaitlists();

    expect(await listRecords('waitlistEntries')).toEqual([]);
    expect(await listNoticeTexts(student)).toMatchObject([{ body: expect.stringContaining(text) }]);
  });
});

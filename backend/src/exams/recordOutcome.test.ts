import type { Booking } from '@cavalletto/domain/exams/types';
import { sortBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { bookExam, cancelBooking, joinWaitlist } from '../../../tests/support/callAs';
import {
  buildPastSchedule,
  callAsStaff,
  createBookedExam,
  createWaitingStudent,
  listPersonalNotices,
} from '../../../tests/support/examFixtures';
import {
  createBooking,
  createEnrolledStudent,
  createExamSession,
  listRecords,
  updateRecord,
} from '../../../tests/support/fixtures';
import { getReference } from '../common/database';
import { requireRecord } from '../common/records';

function recordOutcome(booking: Booking, outcome: string, grade?: number) {
  return callAsStaff('recordOutcome', { bookingId: booking.id, outcome, grade });
}

function correctOutcome(booking: Booking, outcome: string, grade?: number) {
  return callAsStaff('recordOutcome', { bookingId: booking.id, outcome, grade, reason: 'Typo' });
}

function readEnrolment({ studentId, moduleId }: Booking) {
  return requireRecord('enrolments', `${studentId}_${moduleId}`);
}

async function createFailedAttemptAndResit() {
  const { module, student, booking } = await createBookedExam(buildPastSchedule());
  await recordOutcome(booking, 'failed');
  return { attempt: booking, resit: await createBooking(student, await createExamSession(module)) };
}

describe('a first outcome', () => {
  it.each([18, 31])('passes the enrolment with the grade %i', async (grade) => {
    const { session, booking } = await createBookedExam(buildPastSchedule());

    await recordOutcome(booking, 'passed', grade);

    expect(await readEnrolment(booking)).toMatchObject({
      state: 'passed',
      grade,
      earnedCredits: 12,
      passedAt: session.startsAt,
      passedBookingId: booking.id,
      activeBookingId: null,
    });
  });

  it('removes a passed module from Profile.moduleIds', async () => {
    const { student, booking } = await createBookedExam();

    await recordOutcome(booking, 'passed', 28);

    expect(await requireRecord('profiles', student.id)).toMatchObject({ moduleIds: [] });
  });

  it('passes a module that is not graded without a grade', async () => {
    const { module, booking } = await createBookedExam();
    await updateRecord('modules', module.id, { isGraded: false });

    await recordOutcome(booking, 'passed');

    expect(await readEnrolment(booking)).toMatchObject({ state: 'passed', grade: null });
  });

  it.each(['failed', 'absent'])('lets the student book a resit after %s', async (outcome) => {
    const { module, student, booking } = await createBookedExam();

    await recordOutcome(booking, outcome);

    expect(await bookExam(student, await createExamSession(module))).toMatchObject({ ok: true });
  });

  it('makes the exam session held, which ends its waiting list', async () => {
    const { module, session, booking } = await createBookedExam({ seats: 1 });
    await createWaitingStudent(module, session);

    await recordOutcome(booking, 'absent');

    expect(await listRecords('examSessions')).toMatchObject([{ status: 'held' }]);
    expect(await listRecords('waitlistEntries')).toEqual([]);
  });

  it('tells the student that a result is available, without the grade', async () => {
    const { student, booking } = await createBookedExam({ startsAt: Date.UTC(2038, 1, 9, 9) });

    await recordOutcome(booking, 'passed', 28);

    const title = 'Result available: Pittura 2';
    const body = 'Open your booking to see the result of the exam of Tue 9 Feb.';
    expect(await listPersonalNotices(student.id)).toMatchObject([
      { translations: { en: { title, body } }, pushCategory: 'booking', examEvent: null },
    ]);
  });

  it('counts once when the request is repeated', async () => {
    const { booking } = await createBookedExam();
    await recordOutcome(booking, 'passed', 28);

    expect(await recordOutcome(booking, 'passed', 28)).toMatchObject({ ok: true });
    expect(await listRecords('seatAvailability')).toMatchObject([{ activeBookingCount: 0 }]);
    expect(await listRecords('notices')).toHaveLength(1);
  });

  it.each([
    ['passed', 17, 'invalid_input'],
    ['passed', 32, 'invalid_input'],
    ['passed', undefined, 'grade_required'],
    ['failed', 18, 'grade_not_allowed'],
  ])('refuses %s with the grade %s', async (outcome, grade, code) => {
    const { booking } = await createBookedExam();

    expect(await recordOutcome(booking, outcome, grade)).toMatchObject({ code });
  });

  it('refuses a cancelled booking', async () => {
    const { student, booking } = await createBookedExam();
    await cancelBooking(student, booking);

    expect(await recordOutcome(booking, 'absent')).toMatchObject({ code: 'booking_cancelled' });
  });
});

describe('a correction', () => {
  it('needs a reason', async () => {
    const { booking } = await createBookedExam();
    await recordOutcome(booking, 'absent');

    expect(await recordOutcome(booking, 'failed')).toMatchObject({ code: 'reason_required' });
  });

  it('keeps the history', async () => {
    const { booking } = await createBookedExam({ status: 'held' });
    await recordOutcome(booking, 'passed', 28);

    await correctOutcome(booking, 'passed', 30);

    expect(sortBy(await listRecords('auditEntries'), ['createdAt'])).toMatchObject([
      { previousValue: null, newValue: { grade: 28 }, reason: null },
      { previousValue: { grade: 28 }, newValue: { grade: 30 }, reason: 'Typo' },
    ]);
  });

  it('changes the grade and keeps the credits earned at the time', async () => {
    const { module, booking } = await createBookedExam();
    await recordOutcome(booking, 'passed', 28);
    await updateRecord('modules', module.id, { credits: 6 });

    await correctOutcome(booking, 'passed', 30);

    expect(await readEnrolment(booking)).toMatchObject({ grade: 30, earnedCredits: 12 });
  });

  it('returns the module to in progress when the pass is withdrawn', async () => {
    const { module, student, booking } = await createBookedExam();
    await recordOutcome(booking, 'passed', 28);

    await correctOutcome(booking, 'failed');

    expect(await readEnrolment(booking)).toMatchObject({ state: 'in_progress', grade: null });
    expect(await requireRecord('profiles', student.id)).toMatchObject({ moduleIds: [module.id] });
  });

  it('refuses a pass once the enrolment is removed', async () => {
    const { booking } = await createBookedExam();
    await recordOutcome(booking, 'failed');
    await getReference('enrolments', (await readEnrolment(booking)).id).delete();

    expect(await correctOutcome(booking, 'passed', 18)).toMatchObject({ code: 'not_enrolled' });
  });
});

describe('a correction of an older attempt', () => {
  it.each([
    ['absent', undefined],
    ['passed', 18],
  ])('to %s keeps the booking for the resit', async (outcome, grade) => {
    const { attempt, resit } = await createFailedAttemptAndResit();

    await correctOutcome(attempt, outcome, grade);

    expect(await requireRecord('bookings', resit.id)).toMatchObject({ status: 'booked' });
    expect(await readEnrolment(attempt)).toMatchObject({ activeBookingId: resit.id });
  });

  it('to a pass reminds the student of that booking', async () => {
    const { attempt } = await createFailedAttemptAndResit();

    await correctOutcome(attempt, 'passed', 18);

    const notices = await listPersonalNotices(attempt.studentId);
    expect(notices.at(-1)?.translations?.en.body).toContain('still booked for another date');
  });

  it('to a pass outlasts an absence at the resit', async () => {
    const { attempt, resit } = await createFailedAttemptAndResit();
    await correctOutcome(attempt, 'passed', 18);

    await recordOutcome(resit, 'absent');

    expect(await readEnrolment(attempt)).toMatchObject({ state: 'passed', grade: 18 });
  });

  it('keeps the grade of a passed resit', async () => {
    const { attempt, resit } = await createFailedAttemptAndResit();
    await recordOutcome(resit, 'passed', 30);

    await correctOutcome(attempt, 'passed', 18);

    expect(await readEnrolment(attempt)).toMatchObject({ grade: 30, passedBookingId: resit.id });
  });

  it('supplies the pass when that of the resit is withdrawn', async () => {
    const { attempt, resit } = await createFailedAttemptAndResit();
    await recordOutcome(resit, 'passed', 30);
    await correctOutcome(attempt, 'passed', 18);

    await correctOutcome(resit, 'failed');

    expect(await readEnrolment(attempt)).toMatchObject({ grade: 18, passedBookingId: attempt.id });
  });

  it('keeps a pass that the office entered without an exam', async () => {
    const { attempt } = await createFailedAttemptAndResit();
    const { id } = await readEnrolment(attempt);
    await updateRecord('enrolments', id, { state: 'passed', grade: 27 });

    await correctOutcome(attempt, 'passed', 18);

    expect(await readEnrolment(attempt)).toMatchObject({ grade: 27, passedBookingId: null });
  });

  it('to a pass takes the student off a waiting list', async () => {
    const { module, student, booking } = await createBookedExam();
    await recordOutcome(booking, 'failed');
    const fullSession = await createExamSession(module, { seats: 1 });
    await createBooking(await createEnrolledStudent(module), fullSession);
    await joinWaitlist(student, fullSession);

    await correctOutcome(booking, 'passed', 18);

    const notices = await listPersonalNotices(student.id);
    expect(notices.at(-1)?.translations?.en.body).toContain('no longer on the waiting list');
    expect(await listRecords('waitlistEntries')).toEqual([]);
  });
});

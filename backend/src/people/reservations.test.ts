import { describe, expect, it } from 'vitest';
import { callAs } from '../../../tests/support/callAs';
import {
  createBookableExam,
  createBooking,
  createEnrolledStudent,
  createStaff,
  listRecords,
} from '../../../tests/support/fixtures';
import { requireRecord } from '../common/records';

const PASS = { grade: 28, passedAt: Date.UTC(2025, 5, 10), reason: null };

/** Creates an exam session whose only seat is booked, with one student on its waiting list. */
async function createFullExam() {
  const exam = await createBookableExam({ seats: 1 });
  const waitingStudent = await createEnrolledStudent(exam.module);
  await createBooking(exam.student, exam.session);
  const result = await callAs(waitingStudent, 'joinWaitlist', { sessionId: exam.session.id });
  expect(result).toMatchObject({ ok: true });
  return { ...exam, waitingStudent };
}

describe.each(['deactivateProfiles', 'removeEnrolment', 'recordPass'] as const)('%s', (name) => {
  async function runAction(student, module) {
    const enrolmentId = `${student.id}_${module.id}`;
    const inputs = {
      deactivateProfiles: { profileIds: [student.id] },
      removeEnrolment: { enrolmentId },
      recordPass: { enrolmentId, ...PASS },
    };
    expect(await callAs(await createStaff(), name, inputs[name])).toMatchObject({ ok: true });
  }

  it('cancels the booking and frees its seat', async () => {
    const { module, student, session } = await createBookableExam();
    await createBooking(student, session);

    await runAction(student, module);

    expect(await listRecords('bookings')).toMatchObject([{ status: 'cancelled' }]);
    expect(await requireRecord('seatAvailability', session.id)).toMatchObject({
      takenSeatNumbers: [],
    });
  });

  it('notifies the student once, also when repeated', async () => {
    const { module, student, session } = await createBookableExam();
    await createBooking(student, session);

    await runAction(student, module);
    await runAction(student, module);

    expect(await listRecords('notices')).toMatchObject([
      {
        audienceValue: student.id,
        translations: { en: { title: 'Booking cancelled: Pittura 2' } },
      },
    ]);
  });

  it('gives the seat to the waiting student', async () => {
    const { module, student, waitingStudent } = await createFullExam();

    await runAction(student, module);

    expect(await listRecords('bookings')).toContainEqual(
      expect.objectContaining({ studentId: waitingStudent.id, status: 'booked' }),
    );
  });

  it('ends the waiting list entry', async () => {
    const { module, session, waitingStudent } = await createFullExam();

    await runAction(waitingStudent, module);

    expect(await listRecords('waitlistEntries')).toEqual([]);
    expect(await requireRecord('seatAvailability', session.id)).toMatchObject({
      waitlistEntryIds: [],
    });
  });
});

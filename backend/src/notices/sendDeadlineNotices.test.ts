import { HOUR_MS, MINUTE_MS } from '@cavalletto/domain/common/time';
import { expect, it } from 'vitest';
import {
  createAttendanceHistory,
  createBookableExam,
  createBooking,
  createEnrolledStudent,
  createModule,
  listRecords,
  updateRecord,
} from '../../../tests/support/fixtures';
import { sendDeadlineNotices } from './sendDeadlineNotices';

function createClosingExam(sessionFields = {}) {
  return createBookableExam({ bookingClosesAt: Date.now() + 48 * HOUR_MS, ...sessionFields });
}

async function runAndListRecipientIds() {
  await sendDeadlineNotices();
  return (await listRecords('notices')).map(({ audienceValue }) => audienceValue);
}

it('writes a personal deadline notice that opens the exam session', async () => {
  const { student, session } = await createClosingExam();

  await sendDeadlineNotices();

  expect(await listRecords('notices')).toMatchObject([
    {
      audienceKey: `profile:${student.id}`,
      pushCategory: 'deadline',
      deepLink: `exams/${session.id}`,
      examEvent: null,
    },
  ]);
});

it('notifies once over repeated runs', async () => {
  const { student } = await createClosingExam();
  await sendDeadlineNotices();

  expect(await runAndListRecipientIds()).toEqual([student.id]);
});

it('notifies once more when the deadline moves', async () => {
  const { student, session } = await createClosingExam();
  await sendDeadlineNotices();
  await updateRecord('examSessions', session.id, { bookingClosesAt: Date.now() + 24 * HOUR_MS });

  expect(await runAndListRecipientIds()).toEqual([student.id, student.id]);
});

it('notifies when the booking window is shorter than 48 hours', async () => {
  const { student } = await createClosingExam({
    bookingOpensAt: Date.now(),
    bookingClosesAt: Date.now() + 3 * HOUR_MS,
  });

  expect(await runAndListRecipientIds()).toEqual([student.id]);
});

it.each([
  ['the deadline is 49 hours away', { bookingClosesAt: Date.now() + 49 * HOUR_MS }],
  ['the deadline has passed', { bookingClosesAt: Date.now() - MINUTE_MS }],
  ['booking has not opened', { bookingOpensAt: Date.now() + HOUR_MS }],
  ['the exam session is closed', { status: 'closed' }],
  ['the exam session is cancelled', { status: 'cancelled' }],
])('notifies nobody when %s', async (_case, sessionFields) => {
  await createClosingExam(sessionFields);

  expect(await runAndListRecipientIds()).toEqual([]);
});

it('skips a student who has booked', async () => {
  const { module, student, session } = await createClosingExam();
  await createBooking(await createEnrolledStudent(module), session);

  expect(await runAndListRecipientIds()).toEqual([student.id]);
});

it('notifies nobody when no seat is left', async () => {
  const { module, session } = await createClosingExam({ seats: 1 });
  await createBooking(await createEnrolledStudent(module), session);

  expect(await runAndListRecipientIds()).toEqual([]);
});

it('skips a student whose attendance is below minAttendancePct', async () => {
  const { module, student } = await createClosingExam({ minAttendancePct: 80 });
  await createAttendanceHistory(student, module, { presentCount: 3, heldCount: 4 });

  expect(await runAndListRecipientIds()).toEqual([]);
});

it('skips a student with a missing prerequisite', async () => {
  const { module } = await createClosingExam();
  await updateRecord('modules', module.id, { prerequisiteIds: [(await createModule()).id] });

  expect(await runAndListRecipientIds()).toEqual([]);
});

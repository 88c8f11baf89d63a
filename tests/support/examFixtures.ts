import type { CallableName } from '@cavalletto/domain/callables';
import { DAY_MS } from '@cavalletto/domain/common/time';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import type { Module } from '@cavalletto/domain/modules/types';
import type { Profile } from '@cavalletto/domain/people/types';
import { callAs, joinWaitlist } from './callAs';
import {
  createBookableExam,
  createBooking,
  createEnrolledStudent,
  createStaff,
  listRecords,
} from './fixtures';

export async function callAsStaff<Name extends CallableName>(name: Name, input: unknown) {
  return callAs(await createStaff({ id: 'staff' }), name, input);
}

/** Returns the times of an exam session that started `dayCount` days ago. */
export function buildPastSchedule(dayCount = 2) {
  const startsAt = Date.now() - dayCount * DAY_MS;
  return { startsAt, bookingOpensAt: startsAt - 30 * DAY_MS, bookingClosesAt: startsAt - DAY_MS };
}

/** Creates an exam session with `sessionFields` and one booked student. */
export async function createBookedExam(sessionFields: Partial<ExamSession> = {}) {
  const exam = await createBookableExam(sessionFields);
  return { ...exam, booking: await createBooking(exam.student, exam.session) };
}

/** Creates a student at the end of the waiting list of the full `session`. */
export async function createWaitingStudent(
  module: Module,
  session: ExamSession,
  fields: Partial<Profile> = {},
) {
  const student = await createEnrolledStudent(module, fields);
  const result = await joinWaitlist(student, session);
  if (!result.ok) throw new Error(`joinWaitlist was refused with code ${result.code}`);
  return student;
}

export async function listPersonalNotices(profileId: string) {
  const notices = await listRecords('notices');
  return notices
    .filter(({ audienceKey }) => audienceKey === `profile:${profileId}`)
    .sort((first, second) => first.createdAt - second.createdAt);
}

import {
  countSeatsLeft,
  findBookingRefusal,
  getBookingWindowState,
} from '@cavalletto/domain/exams/bookingChecks';
import {
  buildDeadlineNotice,
  DEADLINE_NOTICE_LEAD_TIME_MS,
  getDeadlineNoticeId,
} from '@cavalletto/domain/exams/deadlineNotice';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import pMap from 'p-map';
import { getCollection, getDatabase, toTimestamp } from '../common/database';
import { findRecord, queryRecords, requireRecord } from '../common/records';
import { readBookingCheckInput } from '../exams/readBookingCheckInput';
import { writeNotice } from './writeNotice';

/** One failure stops no other student or exam session; the errors are thrown together at the end. */
const MAP_OPTIONS = { concurrency: 5, stopOnError: false };

function notifyEligibleStudent(
  session: ExamSession,
  studentId: string,
  now: number,
): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    if (await findRecord('notices', getDeadlineNoticeId(session, studentId), transaction)) return;

    const input = await readBookingCheckInput(transaction, studentId, session.id, now);
    const hasDeadlineMoved = input.session.bookingClosesAt !== session.bookingClosesAt;
    if (hasDeadlineMoved || findBookingRefusal(input)) return;
    writeNotice(transaction, buildDeadlineNotice(input, studentId));
  });
}

async function notifyUnbookedStudents(session: ExamSession, now: number): Promise<void> {
  // Checks 4 and 5 are the same for every student, so they run before any student's reads.
  if (getBookingWindowState(session, now) !== 'open') return;
  if (countSeatsLeft(session, await requireRecord('seatAvailability', session.id)) === 0) return;

  const enrolments = await queryRecords(
    getCollection('enrolments')
      .where('moduleId', '==', session.moduleId)
      .where('state', '==', 'in_progress')
      .where('activeBookingId', '==', null),
  );
  await pMap(
    enrolments,
    ({ studentId }) => notifyEligibleStudent(session, studentId, now),
    MAP_OPTIONS,
  );
}

/** Scheduled: tells each student who passes the six checks that booking closes within 48 hours. */
export async function sendDeadlineNotices(): Promise<void> {
  const now = Date.now();
  const sessions = await queryRecords(
    getCollection('examSessions')
      .where('bookingClosesAt', '>=', toTimestamp(now))
      .where('bookingClosesAt', '<=', toTimestamp(now + DEADLINE_NOTICE_LEAD_TIME_MS)),
  );
  await pMap(sessions, (session) => notifyUnbookedStudents(session, now), MAP_OPTIONS);
}

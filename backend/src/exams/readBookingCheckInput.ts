import { summarizeAttendance } from '@cavalletto/domain/attendance/summary';
import type { BookingCheckInput } from '@cavalletto/domain/exams/bookingChecks';
import type { ExamSession, WaitlistEntry } from '@cavalletto/domain/exams/types';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import type { Transaction } from 'firebase-admin/firestore';
import { readAttendanceHistory } from '../attendance/readAttendanceHistory';
import { findRecords, requireRecord, requireRecords } from '../common/records';
import { findWaitlistEntry } from './waitlistEntries';

export interface LockedCheckInput extends BookingCheckInput {
  /** The entry of `enrolment.activeWaitlistEntryId`, which the enrolment's lock also protects. */
  waitlistEntry: WaitlistEntry | null;
}

async function readBookedSession(enrolment: Enrolment | null): Promise<ExamSession | null> {
  if (!enrolment?.activeBookingId) return null;
  const booking = await requireRecord('bookings', enrolment.activeBookingId);
  return requireRecord('examSessions', booking.sessionId);
}

/**
 * Reads the input of the six checks. It locks the exam session and the student's enrolments.
 * It takes no lock on `seatAvailability`: every booking writes that document, so concurrent
 * bookings that had all read it under lock would deadlock.
 */
export async function readBookingCheckInput(
  transaction: Transaction,
  studentId: string,
  sessionId: string,
  now: number,
): Promise<LockedCheckInput> {
  const session = await requireRecord('examSessions', sessionId, transaction);
  const module = await requireRecord('modules', session.moduleId);
  const enrolmentIds = [module.id, ...module.prerequisiteIds].map((moduleId) =>
    getEnrolmentId(studentId, moduleId),
  );
  const [enrolment = null, ...prerequisiteEnrolments] = await findRecords(
    'enrolments',
    enrolmentIds,
    transaction,
  );
  const [history, prerequisiteModules, bookedSession, waitlistEntry] = await Promise.all([
    enrolment ? readAttendanceHistory(enrolment, now) : { lessons: [], records: [] },
    requireRecords('modules', module.prerequisiteIds),
    readBookedSession(enrolment),
    findWaitlistEntry(enrolment),
  ]);
  // Read last: the fresher `takenSeatNumbers` is, the less often two students pick one seat.
  const availability = await requireRecord('seatAvailability', sessionId);

  return {
    now,
    session,
    module,
    enrolment,
    availability,
    bookedSession,
    waitlistEntry,
    attendance: summarizeAttendance(history, enrolment, now),
    prerequisites: prerequisiteModules.map((prerequisite, index) => ({
      module: prerequisite,
      enrolment: prerequisiteEnrolments[index] ?? null,
    })),
  };
}

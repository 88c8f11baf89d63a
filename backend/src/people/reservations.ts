import type { ExamDetails } from '@cavalletto/domain/exams/examNotices';
import type { WaitlistEntry } from '@cavalletto/domain/exams/types';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { compact, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { requireRecord } from '../common/records';
import { readExamDetails, writeCancellationNotice } from '../exams/bookingNotices';
import { lockBooking, type LockedBooking, releaseSeat } from '../exams/seats';
import { settleWaitlist } from '../exams/settleWaitlist';
import { findWaitlistEntry, removeWaitlistEntry } from '../exams/waitlistEntries';

const SETTLE_CONCURRENCY = 5;

interface ActiveBooking extends LockedBooking {
  exam: ExamDetails;
}

/** The seat and the waiting list position that one enrolment holds. */
export interface Reservations {
  enrolment: Enrolment;
  activeBooking: ActiveBooking | null;
  waitlistEntry: WaitlistEntry | null;
}

async function lockActiveBooking(
  transaction: Transaction,
  bookingId: string,
): Promise<ActiveBooking> {
  const lockedBooking = await lockBooking(transaction, bookingId);
  const session = await requireRecord('examSessions', lockedBooking.booking.sessionId);
  return { ...lockedBooking, exam: await readExamDetails(session) };
}

/** The read half of `releaseReservations`. `enrolment` was read under the lock of `transaction`. */
export async function lockReservations(
  transaction: Transaction,
  enrolment: Enrolment,
): Promise<Reservations> {
  const { activeBookingId } = enrolment;
  return {
    enrolment,
    activeBooking: activeBookingId ? await lockActiveBooking(transaction, activeBookingId) : null,
    waitlistEntry: await findWaitlistEntry(enrolment),
  };
}

/**
 * Cancels the booking with a notice and ends the wait. Returns the ids of the affected exam
 * sessions, for `settleSessions` after the commit.
 */
export function releaseReservations(
  transaction: Transaction,
  { enrolment, activeBooking, waitlistEntry }: Reservations,
  now: number,
): string[] {
  if (activeBooking) {
    releaseSeat(transaction, activeBooking);
    writeCancellationNotice(transaction, activeBooking.booking, activeBooking.exam, now);
  }
  if (waitlistEntry) removeWaitlistEntry(transaction, waitlistEntry, enrolment);
  return compact([activeBooking?.booking.sessionId, waitlistEntry?.sessionId]);
}

export async function settleSessions(sessionIds: string[]): Promise<void> {
  await pMap(uniq(sessionIds), (sessionId) => settleWaitlist(sessionId), {
    concurrency: SETTLE_CONCURRENCY,
  });
}

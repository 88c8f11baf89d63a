import type { Booking } from '@cavalletto/domain/exams/types';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { difference, range, sample, Semaphore } from 'es-toolkit';
import { FieldValue, GrpcStatus, type Transaction } from 'firebase-admin/firestore';
import { getDatabase, getReference, getSeatAssignments } from '../common/database';
import { findRecord, requireRecord } from '../common/records';
import type { LockedCheckInput } from './readBookingCheckInput';
import { removeWaitlistEntry } from './waitlistEntries';

/**
 * Further requests to this function instance wait in order of arrival. Without a limit they all
 * pick seats from the same stale list, and most transactions run twice.
 */
const MAX_CONCURRENT_TRANSACTION_COUNT = 20;
const transactionSlots = new Semaphore(MAX_CONCURRENT_TRANSACTION_COUNT);

/** A booking and its enrolment, both read under the lock of the current transaction. */
export interface LockedBooking {
  booking: Booking;
  enrolment: Enrolment | null;
}

function isAlreadyExistsError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
}

/**
 * Runs `operation` in a transaction, and again whenever a concurrent transaction created the same
 * seat assignment first. `operation` must bound the loop by calling `assertNotExpired`.
 */
export async function runSeatTransaction<Output>(
  operation: (transaction: Transaction) => Promise<Output>,
): Promise<Output> {
  while (true) {
    await transactionSlots.acquire();
    try {
      return await getDatabase().runTransaction(operation);
    } catch (error) {
      if (!isAlreadyExistsError(error)) throw error;
    } finally {
      transactionSlots.release();
    }
  }
}

/** Books a random free seat and ends any wait for the module. `input` has passed the six checks. */
export function takeSeat(
  transaction: Transaction,
  { session, availability, enrolment, waitlistEntry, now }: LockedCheckInput,
  { id, studentId }: Pick<Booking, 'id' | 'studentId'>,
): Booking {
  const seatNumber = sample(difference(range(1, session.seats + 1), availability.takenSeatNumbers));
  const booking: Booking = {
    id,
    studentId,
    sessionId: session.id,
    moduleId: session.moduleId,
    status: 'booked',
    outcome: null,
    grade: null,
    seatNumber,
    createdAt: now,
  };
  const seatReference = getSeatAssignments(session.id).doc(String(seatNumber));
  transaction.create(seatReference, { id: seatReference.id, bookingId: id });
  transaction.create(getReference('bookings', id), booking);
  transaction.update(getReference('enrolments', getEnrolmentId(studentId, session.moduleId)), {
    activeBookingId: id,
  });
  transaction.update(getReference('seatAvailability', session.id), {
    takenSeatNumbers: FieldValue.arrayUnion(seatNumber),
    activeBookingCount: FieldValue.increment(1),
  });
  if (waitlistEntry) removeWaitlistEntry(transaction, waitlistEntry, enrolment);
  return booking;
}

/** The read half of `releaseSeat`: a transaction must finish its reads before its first write. */
export async function lockBooking(
  transaction: Transaction,
  bookingId: string,
): Promise<LockedBooking> {
  const booking = await requireRecord('bookings', bookingId, transaction);
  const enrolmentId = getEnrolmentId(booking.studentId, booking.moduleId);
  return { booking, enrolment: await findRecord('enrolments', enrolmentId, transaction) };
}

/** Cancels a booking and frees its seat. It acts only on status `booked`, so a repeat is safe. */
export function releaseSeat(transaction: Transaction, { booking, enrolment }: LockedBooking): void {
  if (booking.status !== 'booked') return;
  transaction.update(getReference('bookings', booking.id), { status: 'cancelled' });
  transaction.delete(getSeatAssignments(booking.sessionId).doc(String(booking.seatNumber)));
  transaction.update(getReference('seatAvailability', booking.sessionId), {
    takenSeatNumbers: FieldValue.arrayRemove(booking.seatNumber),
    activeBookingCount: FieldValue.increment(-1),
  });
  if (enrolment?.activeBookingId === booking.id) {
    transaction.update(getReference('enrolments', enrolment.id), { activeBookingId: null });
  }
}

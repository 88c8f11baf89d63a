import type { Booking } from '@cavalletto/domain/exams/types';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../common/database';
import { findRecords, queryRecords, requireRecords } from '../common/records';
import type { LockedBooking } from './seats';

/** Reads, without locks, every booking of `sessionId`, cancelled ones included. */
export function listSessionBookings(sessionId: string): Promise<Booking[]> {
  return queryRecords(getCollection('bookings').where('sessionId', '==', sessionId));
}

/** Like `lockBooking`, with two requests for any number of `bookingIds`. */
export async function lockBookings(
  transaction: Transaction,
  bookingIds: string[],
): Promise<LockedBooking[]> {
  const bookings = await requireRecords('bookings', bookingIds, transaction);
  const enrolmentIds = bookings.map(({ studentId, moduleId }) =>
    getEnrolmentId(studentId, moduleId),
  );
  const enrolments = await findRecords('enrolments', enrolmentIds, transaction);
  return bookings.map((booking, index) => ({ booking, enrolment: enrolments[index] ?? null }));
}

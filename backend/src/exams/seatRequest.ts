import type { CallableInput } from '@cavalletto/domain/callables';
import {
  type BookingCheckInput,
  type BookingRefusalCode,
  listFailedCheckCodes,
} from '@cavalletto/domain/exams/bookingChecks';
import { bookingMessages } from '@cavalletto/domain/exams/bookingMessages';
import { describeBookingRefusal } from '@cavalletto/domain/exams/describeBookingRefusal';
import type { Transaction } from 'firebase-admin/firestore';
import { findRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';

/** Refuses with the first failed check other than `ignoredCode`. */
export function assertChecksPass(input: BookingCheckInput, ignoredCode?: BookingRefusalCode): void {
  const code = listFailedCheckCodes(input).find((failedCode) => failedCode !== ignoredCode);
  if (code) throw new RefusalError(code, (locale) => describeBookingRefusal(code, input, locale));
}

/** Returns true when `requestId` has already booked this seat. Refuses any other reuse of it. */
export async function isReplayedRequest(
  transaction: Transaction,
  studentId: string,
  { requestId, sessionId }: CallableInput<'bookExam'>,
): Promise<boolean> {
  const booking = await findRecord('bookings', requestId, transaction);
  if (!booking) return false;
  if (
    booking.studentId !== studentId ||
    booking.sessionId !== sessionId ||
    booking.status !== 'booked'
  ) {
    throw new RefusalError('request_conflict', (locale) => bookingMessages[locale].requestConflict);
  }
  return true;
}

import type { ResitEffect } from '@cavalletto/domain/exams/managementNotices';
import { findPassingAttempt, hasOtherBooking } from '@cavalletto/domain/exams/outcome';
import type { Booking } from '@cavalletto/domain/exams/types';
import type { Module } from '@cavalletto/domain/modules/types';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../common/database';
import { queryRecords, requireRecord, requireRecords } from '../common/records';
import { type Pass, revokePass, writePass } from '../study-plan/passRecords';
import { findWaitlistEntry, removeWaitlistEntry } from './waitlistEntries';

interface OutcomeChange {
  /** The booking with its new, uncommitted outcome. */
  booking: Booking;
  enrolment: Enrolment;
  module: Module;
  now: number;
}

async function lockOtherAttempts(transaction: Transaction, booking: Booking): Promise<Booking[]> {
  const attempts = await queryRecords(
    getCollection('bookings')
      .where('studentId', '==', booking.studentId)
      .where('moduleId', '==', booking.moduleId),
  );
  const otherIds = attempts.map(({ id }) => id).filter((id) => id !== booking.id);
  return requireRecords('bookings', otherIds, transaction);
}

/** Returns the pass that the student's attempts at `module` give, or null when none was passed. */
async function readExamPass(
  transaction: Transaction,
  { booking, enrolment, module, now }: OutcomeChange,
): Promise<Pass | null> {
  const attempt = findPassingAttempt([booking, ...(await lockOtherAttempts(transaction, booking))]);
  if (!attempt) return null;

  const { startsAt } = await requireRecord('examSessions', attempt.sessionId);
  const storedPassedAt = enrolment.passedBookingId === attempt.id ? enrolment.passedAt : null;
  return {
    grade: attempt.grade,
    passedAt: storedPassedAt ?? Math.min(startsAt, now),
    earnedCredits: enrolment.earnedCredits ?? module.credits,
    passedBookingId: attempt.id,
  };
}

/**
 * Makes the enrolment follow the student's attempts. A pass ends a wait for another date, but
 * keeps a booking for one: an older attempt never undoes another attempt's booking.
 * It reads and then writes, so call it after the other reads of `transaction` and before its writes.
 */
export async function reconcileEnrolment(
  transaction: Transaction,
  change: OutcomeChange,
): Promise<ResitEffect | null> {
  const { booking, enrolment } = change;
  const isPassedWithoutExam = enrolment.state === 'passed' && enrolment.passedBookingId === null;
  if (isPassedWithoutExam) return null;

  const pass = await readExamPass(transaction, change);
  if (!pass) {
    revokePass(transaction, enrolment);
    return null;
  }

  const waitlistEntry = await findWaitlistEntry(enrolment);
  writePass(transaction, enrolment, pass);
  if (waitlistEntry) {
    removeWaitlistEntry(transaction, waitlistEntry, enrolment);
    return 'waitlistLeft';
  }
  return hasOtherBooking(enrolment, booking) ? 'bookingKept' : null;
}

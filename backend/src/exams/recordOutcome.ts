import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { managementMessages } from '@cavalletto/domain/exams/managementMessages';
import { describeResult } from '@cavalletto/domain/exams/managementNotices';
import {
  type ExamResult,
  getExamResult,
  requiresGrade,
  toBookingFields,
} from '@cavalletto/domain/exams/outcome';
import type { Module } from '@cavalletto/domain/modules/types';
import { isEqual } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getDatabase, getReference } from '../common/database';
import { requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { writeAuditEntry } from '../common/writeAuditEntry';
import { readExamDetails } from './bookingNotices';
import { writeResultNotice } from './managementNotices';
import { reconcileEnrolment } from './reconcileEnrolment';
import { lockBooking, type LockedBooking } from './seats';
import { assertNotCancelled, writeSessionStatus } from './sessionStatus';
import { settleWaitlist } from './settleWaitlist';

function assertRecordable(
  { booking, enrolment }: LockedBooking,
  module: Module,
  { outcome, grade, reason }: CallableInput<'recordOutcome'>,
): void {
  const messages = managementMessages;
  if (booking.status === 'cancelled') {
    throw new RefusalError('booking_cancelled', (locale) => messages[locale].bookingCancelled);
  }
  if (requiresGrade(outcome, module) && grade === null) {
    throw new RefusalError('grade_required', (locale) => messages[locale].gradeRequired);
  }
  if (!requiresGrade(outcome, module) && grade !== null) {
    throw new RefusalError('grade_not_allowed', (locale) => messages[locale].gradeNotAllowed);
  }
  if (booking.status !== 'booked' && reason === null) {
    throw new RefusalError('reason_required', (locale) => messages[locale].reasonRequired);
  }
  if (outcome === 'passed' && !enrolment) {
    throw new RefusalError('not_enrolled', (locale) => messages[locale].notEnrolled);
  }
}

/** Lets the student book a resit. The booking keeps its seat, because it stays on the roster. */
function endBooking(transaction: Transaction, { booking, enrolment }: LockedBooking): void {
  transaction.update(getReference('seatAvailability', booking.sessionId), {
    activeBookingCount: FieldValue.increment(-1),
  });
  if (enrolment?.activeBookingId === booking.id) {
    transaction.update(getReference('enrolments', enrolment.id), { activeBookingId: null });
  }
}

export async function recordOutcome(
  context: CallContext,
  input: CallableInput<'recordOutcome'>,
): Promise<CallableOutput<'recordOutcome'>> {
  const { now } = context;
  const { bookingId, outcome, grade, reason } = input;
  const result: ExamResult = { outcome, grade };

  const sessionId = await getDatabase().runTransaction(async (transaction) => {
    const stored = await lockBooking(transaction, bookingId);
    const previousResult = getExamResult(stored.booking);
    if (isEqual(previousResult, result)) return stored.booking.sessionId;

    const session = await requireRecord('examSessions', stored.booking.sessionId, transaction);
    const exam = await readExamDetails(session);
    assertNotCancelled(session);
    assertRecordable(stored, exam.module, input);

    const { enrolment } = stored;
    const booking = { ...stored.booking, ...toBookingFields(result) };
    const isCorrection = previousResult !== null;
    const affectsPass = outcome === 'passed' || previousResult?.outcome === 'passed';
    const resitEffect =
      enrolment && affectsPass
        ? await reconcileEnrolment(transaction, { booking, enrolment, module: exam.module, now })
        : null;

    const reference = getReference('bookings', bookingId);
    transaction.set(reference, booking);
    if (!isCorrection) endBooking(transaction, stored);
    if (session.status !== 'held') writeSessionStatus(transaction, context, session, 'held');
    writeAuditEntry(transaction, context, {
      documentPath: reference.path,
      previousValue: previousResult,
      newValue: result,
      reason,
    });
    writeResultNotice(transaction, booking, {
      exam,
      now,
      createText: (locale) => describeResult(exam, { isCorrection, resitEffect }, locale),
    });
    return session.id;
  });

  await settleWaitlist(sessionId);
  return { bookingId };
}

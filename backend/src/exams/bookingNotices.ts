import { randomUUID } from 'node:crypto';
import {
  buildBookingNotice,
  describeCancellation,
  describeConfirmation,
  type ExamDetails,
} from '@cavalletto/domain/exams/examNotices';
import type { Booking, ExamSession } from '@cavalletto/domain/exams/types';
import type { Transaction } from 'firebase-admin/firestore';
import { requireRecord } from '../common/records';
import { writeNotice } from '../notices/writeNotice';

/** Reads, without locks, the module and room that a notice about `session` names. */
export async function readExamDetails(session: ExamSession): Promise<ExamDetails> {
  const [module, room] = await Promise.all([
    requireRecord('modules', session.moduleId),
    requireRecord('rooms', session.roomId),
  ]);
  return { session, module, room };
}

export function writeConfirmationNotice(
  transaction: Transaction,
  booking: Booking,
  exam: ExamDetails,
  now: number,
): void {
  const input = { id: randomUUID(), booking, exam, isCancelled: false, now };
  writeNotice(
    transaction,
    buildBookingNotice(input, (locale) => describeConfirmation(exam, locale)),
  );
}

export function writeCancellationNotice(
  transaction: Transaction,
  booking: Booking,
  exam: ExamDetails,
  now: number,
): void {
  const input = { id: randomUUID(), booking, exam, isCancelled: true, now };
  writeNotice(
    transaction,
    buildBookingNotice(input, (locale) => describeCancellation(exam, locale)),
  );
}

import { randomUUID } from 'node:crypto';
import { buildDeepLink } from '@cavalletto/domain/common/deepLinks';
import type { Locale } from '@cavalletto/domain/common/locale';
import {
  buildBookingNotice,
  buildExamEvent,
  type ExamDetails,
} from '@cavalletto/domain/exams/examNotices';
import type { Booking } from '@cavalletto/domain/exams/types';
import { buildSystemNotice } from '@cavalletto/domain/notices/systemNotice';
import type { NoticeText } from '@cavalletto/domain/notices/types';
import type { Transaction } from 'firebase-admin/firestore';
import { writeNotice } from '../notices/writeNotice';

/** A change that the office made to an exam, as its recipients are told about it. */
export interface ExamChange {
  exam: ExamDetails;
  /** True when the email has to cancel the recipient's calendar event. */
  isCancelled: boolean;
  now: number;
  createText: (locale: Locale) => NoticeText;
}

export function writeStudentNotice(
  transaction: Transaction,
  booking: Booking,
  { createText, ...change }: ExamChange,
): void {
  const input = { ...change, id: randomUUID(), booking };
  writeNotice(transaction, buildBookingNotice(input, createText));
}

export function writeTeacherNotice(
  transaction: Transaction,
  { exam, isCancelled, now, createText }: ExamChange,
): void {
  const notice = buildSystemNotice(
    {
      id: randomUUID(),
      audience: 'profile',
      audienceValue: exam.module.teacherId,
      category: 'office',
      pushCategory: 'booking',
      deepLink: buildDeepLink('Roster', exam.session.id),
      examEvent: buildExamEvent(exam.session.id, exam, isCancelled),
      createdAt: now,
    },
    createText,
  );
  writeNotice(transaction, notice);
}

/** A result changes no calendar event, so its notice has no `examEvent` and is not emailed. */
export function writeResultNotice(
  transaction: Transaction,
  booking: Booking,
  { createText, ...change }: Omit<ExamChange, 'isCancelled'>,
): void {
  const input = { ...change, id: randomUUID(), booking, isCancelled: false };
  writeNotice(transaction, { ...buildBookingNotice(input, createText), examEvent: null });
}

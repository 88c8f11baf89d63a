import { bookingMessages } from '@cavalletto/domain/exams/bookingMessages';
import { managementMessages } from '@cavalletto/domain/exams/managementMessages';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import type { Transaction } from 'firebase-admin/firestore';
import { getReference, toTimestamp } from '../common/database';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { writeAuditEntry } from '../common/writeAuditEntry';

export function assertNotCancelled(session: ExamSession): void {
  if (session.status !== 'cancelled') return;
  throw new RefusalError('session_cancelled', (locale) => bookingMessages[locale].sessionCancelled);
}

export function assertNotHeld(session: ExamSession): void {
  if (session.status !== 'held') return;
  throw new RefusalError('session_held', (locale) => managementMessages[locale].sessionHeld);
}

export function writeSessionStatus(
  transaction: Transaction,
  context: CallContext,
  session: ExamSession,
  status: ExamSession['status'],
  reason: string | null = null,
): void {
  const reference = getReference('examSessions', session.id);
  transaction.update(reference, { status, updatedAt: toTimestamp(context.now) });
  writeAuditEntry(transaction, context, {
    documentPath: reference.path,
    previousValue: { status: session.status },
    newValue: { status },
    reason,
  });
}

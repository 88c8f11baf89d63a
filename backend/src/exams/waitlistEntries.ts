import type { WaitlistEntry } from '@cavalletto/domain/exams/types';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getReference } from '../common/database';
import { findRecord } from '../common/records';

export async function findWaitlistEntry(
  enrolment: Enrolment | null,
): Promise<WaitlistEntry | null> {
  if (!enrolment?.activeWaitlistEntryId) return null;
  return findRecord('waitlistEntries', enrolment.activeWaitlistEntryId);
}

/** Appends `entry` to its waiting list. The transaction holds the lock of the student's enrolment. */
export function addWaitlistEntry(transaction: Transaction, entry: WaitlistEntry): void {
  transaction.create(getReference('waitlistEntries', entry.id), entry);
  transaction.update(getReference('seatAvailability', entry.sessionId), {
    waitlistEntryIds: FieldValue.arrayUnion(entry.id),
  });
  transaction.update(getReference('enrolments', getEnrolmentId(entry.studentId, entry.moduleId)), {
    activeWaitlistEntryId: entry.id,
  });
}

/** `enrolment` is that of `entry`, read under the lock of `transaction`. */
export function removeWaitlistEntry(
  transaction: Transaction,
  entry: WaitlistEntry,
  enrolment: Enrolment | null,
): void {
  transaction.delete(getReference('waitlistEntries', entry.id));
  transaction.update(getReference('seatAvailability', entry.sessionId), {
    waitlistEntryIds: FieldValue.arrayRemove(entry.id),
  });
  if (enrolment?.activeWaitlistEntryId === entry.id) {
    transaction.update(getReference('enrolments', enrolment.id), { activeWaitlistEntryId: null });
  }
}

import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { encodeTimes, getReference } from '../common/database';

export interface Pass extends Pick<Enrolment, 'grade' | 'passedBookingId'> {
  passedAt: number;
  earnedCredits: number;
}

/**
 * Marks `enrolment` as passed and removes its module from the student's `moduleIds`.
 * The caller ends any booking or waiting list entry that the enrolment still has.
 */
export function writePass(transaction: Transaction, enrolment: Enrolment, pass: Pass): void {
  transaction.update(getReference('enrolments', enrolment.id), {
    ...encodeTimes(pass),
    state: 'passed',
  });
  transaction.update(getReference('profiles', enrolment.studentId), {
    moduleIds: FieldValue.arrayRemove(enrolment.moduleId),
  });
}

/** Returns `enrolment` to in progress and adds its module to the student's `moduleIds`. */
export function revokePass(transaction: Transaction, enrolment: Enrolment): void {
  transaction.update(getReference('enrolments', enrolment.id), {
    state: 'in_progress',
    grade: null,
    passedAt: null,
    earnedCredits: null,
    passedBookingId: null,
  });
  transaction.update(getReference('profiles', enrolment.studentId), {
    moduleIds: FieldValue.arrayUnion(enrolment.moduleId),
  });
}

import type { Module } from '@cavalletto/domain/modules/types';
import { peopleMessages } from '@cavalletto/domain/people/messages';
import { isActiveStudent } from '@cavalletto/domain/people/profile';
import type { Profile } from '@cavalletto/domain/people/types';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { groupBy, uniq } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getDatabase, getReference } from '../common/database';
import { findRecords, requireRecords } from '../common/records';
import { RefusalError } from '../common/RefusalError';

export function assertActiveStudent(profile: Profile): void {
  if (!isActiveStudent(profile)) {
    throw new RefusalError('not_active_student', (locale) =>
      peopleMessages[locale].notActiveStudent(profile.fullName),
    );
  }
}

export function assertModuleNotArchived({ title, isArchived }: Module): void {
  if (isArchived) {
    throw new RefusalError('module_archived', (locale) =>
      peopleMessages[locale].moduleArchived(title),
    );
  }
}

/** Creates `enrolments`, and adds the modules of those in progress to their students' `moduleIds`. */
export function writeNewEnrolments(transaction: Transaction, enrolments: Enrolment[]): void {
  for (const enrolment of enrolments) {
    transaction.create(getReference('enrolments', enrolment.id), enrolment);
  }
  const enrolmentsByStudentId = groupBy(
    enrolments.filter(({ state }) => state === 'in_progress'),
    ({ studentId }) => studentId,
  );
  for (const [studentId, studentEnrolments] of Object.entries(enrolmentsByStudentId)) {
    transaction.update(getReference('profiles', studentId), {
      moduleIds: FieldValue.arrayUnion(...studentEnrolments.map(({ moduleId }) => moduleId)),
    });
  }
}

/**
 * Creates, in one transaction, those of `enrolments` that do not exist, and returns their count.
 * An existing enrolment is never changed, so enrolling again resets no pass.
 */
export function createMissingEnrolments(enrolments: Enrolment[]): Promise<number> {
  const studentIds = uniq(enrolments.map(({ studentId }) => studentId));
  const enrolmentIds = enrolments.map(({ id }) => id);
  return getDatabase().runTransaction(async (transaction) => {
    (await requireRecords('profiles', studentIds, transaction)).forEach(assertActiveStudent);
    const storedEnrolments = await findRecords('enrolments', enrolmentIds, transaction);
    const missingEnrolments = enrolments.filter((_enrolment, index) => !storedEnrolments[index]);
    writeNewEnrolments(transaction, missingEnrolments);
    return missingEnrolments.length;
  });
}

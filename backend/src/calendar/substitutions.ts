import type { Lesson } from '@cavalletto/domain/calendar/types';
import { differenceWith, isEqual, uniqWith } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getCollection, getReference } from '../common/database';
import { queryRecords, requireRecords } from '../common/records';

/** A teacher who has a lesson of a module that another teacher leads. */
export type Substitution = Pick<Lesson, 'moduleId' | 'teacherId'>;

export interface SubstitutionChanges {
  added: Substitution[];
  removed: Substitution[];
}

async function listSubstitutions(
  transaction: Transaction,
  lessons: Lesson[],
): Promise<Substitution[]> {
  const pairs = uniqWith(
    lessons.map(({ moduleId, teacherId }) => ({ moduleId, teacherId })),
    isEqual,
  );
  const modules = await requireRecords(
    'modules',
    pairs.map(({ moduleId }) => moduleId),
    transaction,
  );
  return pairs.filter(({ teacherId }, index) => teacherId !== modules[index]?.teacherId);
}

async function hasOtherLesson(
  transaction: Transaction,
  { moduleId, teacherId }: Substitution,
  excludedIds: string[],
): Promise<boolean> {
  const query = getCollection('lessons')
    .where('moduleId', '==', moduleId)
    .where('teacherId', '==', teacherId)
    .limit(excludedIds.length + 1);
  const lessons = await queryRecords(query, transaction);
  return lessons.some(({ id }) => !excludedIds.includes(id));
}

/** Returns the substitutions that begin and end when `updatedLessons` replace `storedLessons`. */
export async function readSubstitutionChanges(
  transaction: Transaction,
  storedLessons: Lesson[],
  updatedLessons: Lesson[],
): Promise<SubstitutionChanges> {
  const stored = await listSubstitutions(transaction, storedLessons);
  const updated = await listSubstitutions(transaction, updatedLessons);
  const storedIds = storedLessons.map(({ id }) => id);

  const removed: Substitution[] = [];
  for (const substitution of differenceWith(stored, updated, isEqual)) {
    if (!(await hasOtherLesson(transaction, substitution, storedIds))) removed.push(substitution);
  }
  return { added: differenceWith(updated, stored, isEqual), removed };
}

/** Leaves `updatedAt` alone: no form edits these fields, so an open form has no conflict. */
export function writeSubstitutionChanges(
  transaction: Transaction,
  { added, removed }: SubstitutionChanges,
): void {
  for (const { moduleId, teacherId } of added) {
    transaction.update(getReference('modules', moduleId), {
      substituteTeacherIds: FieldValue.arrayUnion(teacherId),
    });
    transaction.update(getReference('profiles', teacherId), {
      moduleIds: FieldValue.arrayUnion(moduleId),
    });
  }
  for (const { moduleId, teacherId } of removed) {
    transaction.update(getReference('modules', moduleId), {
      substituteTeacherIds: FieldValue.arrayRemove(teacherId),
    });
    transaction.update(getReference('profiles', teacherId), {
      moduleIds: FieldValue.arrayRemove(moduleId),
    });
  }
}

import type { Module } from '@cavalletto/domain/modules/types';
import { union, without } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getCollection, getReference } from '../common/database';
import { queryRecords } from '../common/records';

/**
 * Returns the `substituteTeacherIds` of `stored` once `teacherId` leads it. A replaced teacher who
 * has a lesson of the module becomes a substitute, and so keeps access to its attendance.
 */
export async function listSubstituteTeacherIds(
  stored: Module | null,
  teacherId: string,
): Promise<string[]> {
  if (!stored) return [];
  if (stored.teacherId === teacherId) return stored.substituteTeacherIds;
  const lessons = await queryRecords(
    getCollection('lessons')
      .where('moduleId', '==', stored.id)
      .where('teacherId', '==', stored.teacherId)
      .limit(1),
  );
  const substituteIds = without(stored.substituteTeacherIds, teacherId);
  return lessons.length > 0 ? union(substituteIds, [stored.teacherId]) : substituteIds;
}

/** Writes `module` over `stored`, and keeps its id in the `moduleIds` of exactly its teachers. */
export function writeModule(transaction: Transaction, module: Module, stored: Module | null): void {
  transaction.set(getReference('modules', module.id), module);
  if (stored?.teacherId === module.teacherId) return;
  transaction.update(getReference('profiles', module.teacherId), {
    moduleIds: FieldValue.arrayUnion(module.id),
  });
  if (stored && !module.substituteTeacherIds.includes(stored.teacherId)) {
    transaction.update(getReference('profiles', stored.teacherId), {
      moduleIds: FieldValue.arrayRemove(module.id),
    });
  }
}

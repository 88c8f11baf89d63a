import type { LessonReferences } from '@cavalletto/domain/calendar/describeLesson';
import { listFollowingLessons } from '@cavalletto/domain/calendar/lessonChanges';
import type { EditScope, Lesson, LessonFields } from '@cavalletto/domain/calendar/types';
import { indexById } from '@cavalletto/domain/common/indexById';
import { compact } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, getReference } from '../common/database';
import { findRecords, queryRecords } from '../common/records';

/** Returns the lessons after `lesson` that `scope` includes, earliest first. */
export async function readFollowingLessons(
  transaction: Transaction,
  lesson: Lesson,
  scope: EditScope,
): Promise<Lesson[]> {
  if (scope === 'single' || lesson.seriesId === null) return [];
  const series = getCollection('lessons').where('seriesId', '==', lesson.seriesId);
  return listFollowingLessons(lesson, await queryRecords(series, transaction));
}

/** Reads, without locks, the records that a notice about `lessons` names. */
export async function readLessonReferences(lessons: LessonFields[]): Promise<LessonReferences> {
  const [modules, rooms, teachers] = await Promise.all([
    findRecords(
      'modules',
      lessons.map(({ moduleId }) => moduleId),
    ),
    findRecords(
      'rooms',
      lessons.map(({ roomId }) => roomId),
    ),
    findRecords(
      'publicProfiles',
      lessons.map(({ teacherId }) => teacherId),
    ),
  ]);
  return {
    modules: indexById(compact(modules)),
    rooms: indexById(compact(rooms)),
    teachers: indexById(compact(teachers)),
  };
}

export function writeLessons(transaction: Transaction, lessons: Lesson[], now: number): void {
  for (const lesson of lessons) {
    transaction.set(getReference('lessons', lesson.id), { ...lesson, updatedAt: now });
  }
}

import type { LessonChange } from '@cavalletto/domain/calendar/lessonChanges';
import { type LessonMessageKey, lessonMessages } from '@cavalletto/domain/calendar/lessonMessages';
import type { Lesson, LessonFields } from '@cavalletto/domain/calendar/types';
import { MAX_QUERY_DISJUNCTION_COUNT } from '@cavalletto/domain/common/limits';
import { chunk } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../common/database';
import { requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';

function createRefusal(
  code: string,
  key: LessonMessageKey,
  field?: keyof LessonFields,
): RefusalError {
  return new RefusalError(code, (locale) => lessonMessages[locale][key], field);
}

export function assertNotCancelled(lesson: Lesson): void {
  if (lesson.status === 'cancelled') throw createRefusal('lesson_cancelled', 'isCancelled');
}

/** Refuses an archived module or room, or an inactive teacher, unless `stored` already has it. */
export async function assertReferencesAvailable(
  transaction: Transaction,
  fields: LessonFields,
  stored: Lesson | null,
): Promise<void> {
  const [module, room, teacher] = await Promise.all([
    requireRecord('modules', fields.moduleId, transaction),
    requireRecord('rooms', fields.roomId, transaction),
    requireRecord('profiles', fields.teacherId, transaction),
  ]);
  if (module.id !== stored?.moduleId && module.isArchived) {
    throw createRefusal('archived', 'moduleUnavailable', 'moduleId');
  }
  if (room.id !== stored?.roomId && room.isArchived) {
    throw createRefusal('archived', 'roomUnavailable', 'roomId');
  }
  if (teacher.id !== stored?.teacherId && (teacher.role !== 'teacher' || !teacher.isActive)) {
    throw createRefusal('invalid_teacher', 'teacherUnavailable', 'teacherId');
  }
}

/** An attendance record stores its module, and open attendance can add one at any moment. */
export async function assertNoAttendanceMoves(
  transaction: Transaction,
  changes: LessonChange[],
): Promise<void> {
  const refusal = createRefusal('has_attendance', 'hasAttendance', 'moduleId');
  const movedLessons = changes
    .filter(({ stored, updated }) => stored.moduleId !== updated.moduleId)
    .map(({ stored }) => stored);
  if (movedLessons.some(({ isAttendanceOpen }) => isAttendanceOpen)) throw refusal;

  const movedIds = movedLessons.map(({ id }) => id);
  for (const lessonIds of chunk(movedIds, MAX_QUERY_DISJUNCTION_COUNT)) {
    const records = getCollection('attendance').where('lessonId', 'in', lessonIds).limit(1);
    if (!(await transaction.get(records)).empty) throw refusal;
  }
}

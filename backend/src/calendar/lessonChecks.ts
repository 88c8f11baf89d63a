import type { LessonChange } from '@cavalletto/domain/calendar/lessonChanges';
import { type LessonMessageKey, lessonMessages } from '@cavalletto/domain/calendar/lessonMessages';
import type { Lesson, LessonFields } from '@cavalletto/domain/calendar/types';
import type { Transaction } from 'firebase-admin/firestore';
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

/** An attendance record stores its module. `isAttendanceRecorded` also covers an open window. */
export function assertNoAttendanceMoves(changes: LessonChange[]): void {
  const movesAttendance = changes.some(
    ({ stored, updated }) => stored.isAttendanceRecorded && stored.moduleId !== updated.moduleId,
  );
  if (movesAttendance) throw createRefusal('has_attendance', 'hasAttendance', 'moduleId');
}

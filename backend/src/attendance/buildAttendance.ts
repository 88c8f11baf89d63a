import { getAttendanceId } from '@cavalletto/domain/attendance/summary';
import type { Attendance } from '@cavalletto/domain/attendance/types';
import type { Lesson } from '@cavalletto/domain/calendar/types';

export function buildAttendance(
  lesson: Lesson,
  fields: Omit<Attendance, 'id' | 'lessonId' | 'moduleId'>,
): Attendance {
  const id = getAttendanceId(lesson.id, fields.studentId);
  return { ...fields, id, lessonId: lesson.id, moduleId: lesson.moduleId };
}

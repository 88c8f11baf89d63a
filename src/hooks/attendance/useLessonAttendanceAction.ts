import {
  type AccessInput,
  findAccessRefusal,
  isAttendancePending,
  isLessonToday,
  isRegistrationOpen,
} from '@cavalletto/domain/attendance/access';
import type { Attendance } from '@cavalletto/domain/attendance/types';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { useLessonAccess } from './useLessonAccess';
import { useOwnAttendance } from './useOwnAttendance';

export type AttendanceAction = 'register' | 'present' | 'open' | 'showCode' | 'take';

function findStudentAction(
  access: AccessInput,
  record: Attendance | null,
): AttendanceAction | null {
  if (!record) return isRegistrationOpen(access.lesson) ? 'register' : null;
  const isCounted = record.present && access.lesson.status !== 'cancelled';
  return isCounted && isLessonToday(access.lesson, access.now) ? 'present' : null;
}

function findTeacherAction(access: AccessInput): AttendanceAction | null {
  if (findAccessRefusal(access)) return null;
  if (access.lesson.isAttendanceOpen) return 'showCode';
  if (isLessonToday(access.lesson, access.now)) return 'open';
  return isAttendancePending(access.lesson, access.now) ? 'take' : null;
}

/** Returns what LessonAttendanceAction shows the signed-in user, or null when it shows nothing. */
export function useLessonAttendanceAction(lesson: Lesson): AttendanceAction | null {
  const access = useLessonAccess(lesson).data;
  const ownAttendance = useOwnAttendance(lesson).data;
  if (!access) return null;
  if (ownAttendance) return findStudentAction(access, ownAttendance.record);
  return access.profile.role === 'teacher' ? findTeacherAction(access) : null;
}

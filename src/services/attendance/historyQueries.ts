import type { Attendance } from '@cavalletto/domain/attendance/types';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { TimeRange } from '@cavalletto/domain/common/time';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { where } from 'firebase/firestore';
import {
  createListQuery,
  createStartsAtFilters,
  type LiveQuery,
  type Persistence,
} from '../firebase/liveQuery';

export function queryModuleLessons(
  moduleId: string,
  range: TimeRange,
  persistence: Persistence,
): LiveQuery<Lesson[]> {
  return createListQuery('lessons', {
    // `persistence` is in the key, so that one screen's 'never' cannot override another's.
    key: ['module', moduleId, range, persistence],
    persistence,
    constraints: [where('moduleId', '==', moduleId), ...createStartsAtFilters(range)],
  });
}

export function queryEnrolmentLessons(enrolment: Enrolment): LiveQuery<Lesson[]> {
  const range = { startsAt: enrolment.attendanceStartsAt, endsAt: enrolment.attendanceEndsAt };
  return queryModuleLessons(enrolment.moduleId, range, { ownerId: enrolment.studentId });
}

export function queryEnrolmentAttendance({
  studentId,
  moduleId,
}: Pick<Enrolment, 'studentId' | 'moduleId'>): LiveQuery<Attendance[]> {
  return createListQuery('attendance', {
    key: ['enrolment', studentId, moduleId],
    persistence: { ownerId: studentId },
    constraints: [where('studentId', '==', studentId), where('moduleId', '==', moduleId)],
  });
}

// What teachers and staff read. None of it is stored offline: it grows with the size of a class.
import type { Attendance } from '@cavalletto/domain/attendance/types';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { MAX_QUERY_DISJUNCTION_COUNT } from '@cavalletto/domain/common/limits';
import { getAcademicYearRange, type TimeRange } from '@cavalletto/domain/common/time';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { chunk } from 'es-toolkit';
import { limit, orderBy, Timestamp, where } from 'firebase/firestore';
import { createListQuery, createStartsAtFilters, type LiveQuery } from '../firebase/liveQuery';

/** A module's enrolments, without those whose attendance period ended before `academicYear`. */
export function queryEnrolmentsSince(
  moduleId: string,
  academicYear: number,
): LiveQuery<Enrolment[]> {
  const { startsAt } = getAcademicYearRange(academicYear);
  return createListQuery('enrolments', {
    key: ['since', moduleId, academicYear],
    persistence: 'never',
    constraints: [
      where('moduleId', '==', moduleId),
      where('attendanceEndsAt', '>', Timestamp.fromMillis(startsAt)),
    ],
  });
}

/** Every student's records for `lessonIds`: one query for each 30 lessons. */
export function queryLessonRecords(
  moduleId: string,
  lessonIds: string[],
): LiveQuery<Attendance[]>[] {
  return chunk(lessonIds, MAX_QUERY_DISJUNCTION_COUNT).map((idChunk) =>
    createListQuery('attendance', {
      key: ['lessons', moduleId, idChunk],
      persistence: 'never',
      constraints: [where('moduleId', '==', moduleId), where('lessonId', 'in', idChunk)],
    }),
  );
}

/** The academy's lessons in `range` that are neither cancelled nor recorded, latest first. */
export function queryUnrecordedLessons(range: TimeRange, maxCount?: number): LiveQuery<Lesson[]> {
  return createListQuery('lessons', {
    key: ['unrecorded', range, maxCount],
    persistence: 'never',
    constraints: [
      where('isAttendanceRecorded', '==', false),
      where('status', 'in', ['scheduled', 'changed']),
      ...createStartsAtFilters(range),
      orderBy('startsAt', 'desc'),
      ...(maxCount ? [limit(maxCount)] : []),
    ],
  });
}

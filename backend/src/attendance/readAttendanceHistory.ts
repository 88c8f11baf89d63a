import { type AttendanceHistory, getAttendanceId } from '@cavalletto/domain/attendance/summary';
import { getDayRange } from '@cavalletto/domain/common/time';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { compact } from 'es-toolkit';
import { getCollection, toTimestamp } from '../common/database';
import { findRecords, queryRecords } from '../common/records';

/** Reads, without locks, the lessons of the attendance period and the student's records. */
export async function readAttendanceHistory(
  enrolment: Enrolment,
  now: number,
): Promise<AttendanceHistory> {
  const lessons = await queryRecords(
    getCollection('lessons')
      .where('moduleId', '==', enrolment.moduleId)
      .where('startsAt', '>=', toTimestamp(enrolment.attendanceStartsAt))
      .where('startsAt', '<', toTimestamp(enrolment.attendanceEndsAt)),
  );
  // A lesson after today has records only if it was moved there.
  const todayEndsAt = getDayRange(now).endsAt;
  const recordIds = lessons
    .filter((lesson) => lesson.startsAt < todayEndsAt || lesson.isAttendanceRecorded)
    .map(({ id }) => getAttendanceId(id, enrolment.studentId));
  return { lessons, records: compact(await findRecords('attendance', recordIds)) };
}

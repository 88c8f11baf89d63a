import type { AttendanceHistory } from '@cavalletto/domain/attendance/summary';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { getCollection, toTimestamp } from '../common/database';
import { queryRecords } from '../common/records';

/** Reads, without locks, the lessons of the attendance period and the student's records. */
export async function readAttendanceHistory(enrolment: Enrolment): Promise<AttendanceHistory> {
  const [lessons, records] = await Promise.all([
    queryRecords(
      getCollection('lessons')
        .where('moduleId', '==', enrolment.moduleId)
        .where('startsAt', '>=', toTimestamp(enrolment.attendanceStartsAt))
        .where('startsAt', '<', toTimestamp(enrolment.attendanceEndsAt)),
    ),
    queryRecords(
      getCollection('attendance')
        .where('studentId', '==', enrolment.studentId)
        .where('moduleId', '==', enrolment.moduleId),
    ),
  ]);
  return { lessons, records };
}

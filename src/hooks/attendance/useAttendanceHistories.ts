import type { AttendanceHistory } from '@cavalletto/domain/attendance/summary';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import {
  queryEnrolmentAttendance,
  queryEnrolmentLessons,
} from '../../services/attendance/historyQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQueries } from '../common/useLiveQuery';

/** Returns the lessons and records of each of one student's `enrolments`, by module id. */
export function useAttendanceHistories(
  enrolments: Enrolment[] | undefined,
): QueryState<Map<string, AttendanceHistory>> {
  const state = combineQueries({
    lessons: useLiveQueries(enrolments?.map(queryEnrolmentLessons)),
    records: useLiveQueries(enrolments?.map(queryEnrolmentAttendance)),
  });
  return mapQuery(
    state,
    ({ lessons, records }) =>
      new Map(
        enrolments?.map(({ moduleId }, index) => [
          moduleId,
          { lessons: lessons[index] ?? [], records: records[index] ?? [] },
        ]),
      ),
  );
}

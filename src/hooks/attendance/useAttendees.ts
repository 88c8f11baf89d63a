import { type Attendee, listAttendees } from '@cavalletto/domain/attendance/attendees';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { getAcademicYear } from '@cavalletto/domain/common/time';
import { queryLessonRecords } from '../../services/attendance/registerQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQueries } from '../common/useLiveQuery';
import { useEnrolledStudents } from './useEnrolledStudents';

/** Follows the students expected at `lesson` and their records. For its teachers and staff. */
export function useAttendees(lesson: Lesson): QueryState<Attendee[]> {
  const state = combineQueries({
    students: useEnrolledStudents(lesson.moduleId, getAcademicYear(lesson.startsAt)),
    records: useLiveQueries(queryLessonRecords(lesson.moduleId, [lesson.id])),
  });
  return mapQuery(state, ({ students, records }) =>
    listAttendees(lesson, students, records.flat()),
  );
}

import { isLessonInEnrolment } from '@cavalletto/domain/attendance/summary';
import type { Attendance } from '@cavalletto/domain/attendance/types';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { useProfile } from '../../contexts/ProfileContext';
import { queryEnrolmentAttendance } from '../../services/attendance/historyQueries';
import { queryStudentEnrolments } from '../../services/study-plan/queries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQuery } from '../common/useLiveQuery';

export interface OwnAttendance {
  enrolment: Enrolment;
  record: Attendance | null;
}

/** The data is null when `lesson` does not count for the signed-in user, as for any non-student. */
export function useOwnAttendance(lesson: Lesson): QueryState<OwnAttendance | null> {
  const { id: studentId, role } = useProfile();
  const { moduleId } = lesson;
  const isStudent = role === 'student';
  const state = combineQueries({
    enrolments: useLiveQuery(isStudent ? queryStudentEnrolments(studentId) : undefined),
    records: useLiveQuery(
      isStudent ? queryEnrolmentAttendance({ studentId, moduleId }) : undefined,
    ),
  });
  if (!isStudent) return { data: null, error: null };

  return mapQuery(state, ({ enrolments, records }) => {
    const enrolment = enrolments.find((candidate) => candidate.moduleId === moduleId);
    if (!enrolment || !isLessonInEnrolment(lesson, enrolment)) return null;
    return { enrolment, record: records.find(({ lessonId }) => lessonId === lesson.id) ?? null };
  });
}

import { findNextExamSession } from '@cavalletto/domain/attendance/forecast';
import { buildStudentReports, type StudentReport } from '@cavalletto/domain/attendance/report';
import type { EnrolledStudent } from '@cavalletto/domain/attendance/attendees';
import { getAcademicYearRange, type TimeRange } from '@cavalletto/domain/common/time';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import { queryModuleLessons } from '../../services/attendance/historyQueries';
import { queryLessonRecords } from '../../services/attendance/registerQueries';
import { queryUpcomingExamSessions } from '../../services/exams/studentQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQueries, useLiveQuery } from '../common/useLiveQuery';
import { useNow } from '../common/useNow';
import { useEnrolledStudents } from './useEnrolledStudents';

/** The attendance of a module's students in one academic year. */
export interface ModuleRegister {
  nextSession: ExamSession | null;
  /** By student name. */
  reports: StudentReport[];
}

/** Extends `academicYear` to each student's whole attendance period, as the booking check does. */
function getLessonRange(students: EnrolledStudent[], academicYear: number): TimeRange {
  const { startsAt, endsAt } = getAcademicYearRange(academicYear);
  return {
    startsAt: Math.min(startsAt, ...students.map(({ enrolment }) => enrolment.attendanceStartsAt)),
    endsAt: Math.max(endsAt, ...students.map(({ enrolment }) => enrolment.attendanceEndsAt)),
  };
}

export function useModuleRegister(
  moduleId: string,
  academicYear: number,
): QueryState<ModuleRegister> {
  const now = useNow();
  const students = useEnrolledStudents(moduleId, academicYear);
  const lessonRange = students.data && getLessonRange(students.data, academicYear);
  const lessons = useLiveQuery(lessonRange && queryModuleLessons(moduleId, lessonRange, 'never'));
  const lessonIds = lessons.data?.map(({ id }) => id);
  const state = combineQueries({
    students,
    lessons,
    recordLists: useLiveQueries(lessonIds && queryLessonRecords(moduleId, lessonIds)),
    sessions: useLiveQuery(queryUpcomingExamSessions(moduleId, now)),
  });

  return mapQuery(state, (data) => {
    const nextSession = findNextExamSession(data.sessions, now);
    const history = { lessons: data.lessons, records: data.recordLists.flat() };
    const reports = buildStudentReports(data.students, history, nextSession, now);
    return { nextSession, reports };
  });
}

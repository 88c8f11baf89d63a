import { isRegistrationOpen } from '@cavalletto/domain/attendance/access';
import type { ModuleReport } from '@cavalletto/domain/attendance/report';
import { type AttendanceHistory, overlapsEnrolment } from '@cavalletto/domain/attendance/summary';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { compareText } from '@cavalletto/domain/common/search';
import { getAcademicYear, getAcademicYearRange } from '@cavalletto/domain/common/time';
import { useProfile } from '../../contexts/ProfileContext';
import { queryStudentEnrolments } from '../../services/study-plan/queries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQuery } from '../common/useLiveQuery';
import { useNow } from '../common/useNow';
import { useAttendanceHistories } from './useAttendanceHistories';
import { useModuleReports } from './useModuleReports';

export interface StudentAttendance {
  /** By module title. */
  reports: ModuleReport[];
  /** A lesson that the student can register for now. */
  openLesson: Lesson | null;
}

function listOpenLessons({ lessons, records }: AttendanceHistory): Lesson[] {
  return lessons
    .filter(isRegistrationOpen)
    .filter(({ id }) => !records.some(({ lessonId }) => lessonId === id));
}

/** Follows the signed-in student's modules: those in progress, and those attended this year. */
export function useStudentAttendance(): QueryState<StudentAttendance> {
  const yearRange = getAcademicYearRange(getAcademicYear(useNow()));
  const enrolments = mapQuery(useLiveQuery(queryStudentEnrolments(useProfile().id)), (list) =>
    list.filter((entry) => entry.state === 'in_progress' || overlapsEnrolment(yearRange, entry)),
  );
  const state = combineQueries({
    enrolments,
    reports: useModuleReports(enrolments.data),
    activeHistories: useAttendanceHistories(
      enrolments.data?.filter((enrolment) => enrolment.state === 'in_progress'),
    ),
  });

  return mapQuery(state, ({ reports, activeHistories }) => ({
    reports: reports.sort((first, second) => compareText(first.module.title, second.module.title)),
    openLesson: [...activeHistories.values()].flatMap(listOpenLessons)[0] ?? null,
  }));
}

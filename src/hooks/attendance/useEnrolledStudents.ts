import type { EnrolledStudent } from '@cavalletto/domain/attendance/attendees';
import { overlapsEnrolment } from '@cavalletto/domain/attendance/summary';
import { compareText } from '@cavalletto/domain/common/search';
import { getAcademicYearRange } from '@cavalletto/domain/common/time';
import { keyBy } from 'es-toolkit';
import { queryEnrolmentsSince } from '../../services/attendance/registerQueries';
import { createIdListQueries } from '../../services/firebase/liveQuery';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQueries, useLiveQuery } from '../common/useLiveQuery';

/** Returns, by name, the students who attend a module at some time in `academicYear`. */
export function useEnrolledStudents(
  moduleId: string,
  academicYear: number,
): QueryState<EnrolledStudent[]> {
  const yearRange = getAcademicYearRange(academicYear);
  const enrolments = mapQuery(useLiveQuery(queryEnrolmentsSince(moduleId, academicYear)), (list) =>
    list.filter((enrolment) => overlapsEnrolment(yearRange, enrolment)),
  );
  const studentIds = enrolments.data?.map(({ studentId }) => studentId);
  const profiles = useLiveQueries(
    studentIds && createIdListQueries('publicProfiles', studentIds, 'never'),
  );

  return mapQuery(combineQueries({ enrolments, profiles }), (data) => {
    const studentsById = keyBy(data.profiles.flat(), ({ id }) => id);
    return data.enrolments
      .flatMap((enrolment) => {
        const student = studentsById[enrolment.studentId];
        return student ? { student, enrolment } : [];
      })
      .sort((first, second) => compareText(first.student.fullName, second.student.fullName));
  });
}

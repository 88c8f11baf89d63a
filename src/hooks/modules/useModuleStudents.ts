import { compareText } from '@cavalletto/domain/common/search';
import type { PublicProfile } from '@cavalletto/domain/people/types';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { keyBy } from 'es-toolkit';
import { useState } from 'react';
import { createIdListQueries } from '../../services/firebase/liveQuery';
import { queryLatestPasses } from '../../services/modules/passQueries';
import { queryModuleEnrolments } from '../../services/study-plan/queries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQueries, useLiveQuery } from '../common/useLiveQuery';

const PASS_PAGE_SIZE = 25;

export interface ModuleStudent {
  student: PublicProfile;
  enrolment: Enrolment;
}

export interface ModuleStudents {
  /** In order of name. */
  inProgress: ModuleStudent[];
  /** The loaded pages, latest pass first. */
  passed: ModuleStudent[];
  /** Null when every pass is loaded. */
  loadEarlierPasses: (() => void) | null;
}

function joinStudents(enrolments: Enrolment[], students: PublicProfile[]): ModuleStudent[] {
  const studentsById = keyBy(students, ({ id }) => id);
  return enrolments.flatMap((enrolment) => {
    const student = studentsById[enrolment.studentId];
    return student ? { student, enrolment } : [];
  });
}

/** Returns a module's students. Passes accumulate year after year, so they are read by the page. */
export function useModuleStudents(moduleId: string): QueryState<ModuleStudents> {
  const [passCount, setPassCount] = useState(PASS_PAGE_SIZE);
  const inProgress = useLiveQuery(queryModuleEnrolments(moduleId, 'in_progress', 'never'));
  // The extra enrolment shows whether another page exists.
  const passed = useLiveQuery(queryLatestPasses(moduleId, passCount + 1));
  const studentIds =
    inProgress.data &&
    passed.data &&
    [...inProgress.data, ...passed.data].map(({ studentId }) => studentId);
  const studentLists = useLiveQueries(
    studentIds && createIdListQueries('publicProfiles', studentIds, 'never'),
  );

  return mapQuery(combineQueries({ inProgress, passed, studentLists }), (data) => {
    const students = data.studentLists.flat();
    return {
      inProgress: joinStudents(data.inProgress, students).sort((first, second) =>
        compareText(first.student.fullName, second.student.fullName),
      ),
      passed: joinStudents(data.passed.slice(0, passCount), students),
      loadEarlierPasses:
        data.passed.length > passCount ? () => setPassCount(passCount + PASS_PAGE_SIZE) : null,
    };
  });
}

import { findNextExamSession } from '@cavalletto/domain/attendance/forecast';
import { buildAttendanceReport, type ModuleReport } from '@cavalletto/domain/attendance/report';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { queryUpcomingExamSessions } from '../../services/exams/studentQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQueries } from '../common/useLiveQuery';
import { useNow } from '../common/useNow';
import { useRecords } from '../common/useRecords';
import { useAttendanceHistories } from './useAttendanceHistories';

/** Returns the report of each of one student's `enrolments`. */
export function useModuleReports(enrolments: Enrolment[] | undefined): QueryState<ModuleReport[]> {
  const now = useNow();
  const moduleIds = enrolments?.map(({ moduleId }) => moduleId);
  const state = combineQueries({
    modules: useRecords('modules', moduleIds),
    histories: useAttendanceHistories(enrolments),
    sessionLists: useLiveQueries(moduleIds?.map((id) => queryUpcomingExamSessions(id, now))),
  });

  return mapQuery(state, ({ modules, histories, sessionLists }) =>
    enrolments?.flatMap((enrolment, index) => {
      const module = modules.get(enrolment.moduleId);
      const history = histories.get(enrolment.moduleId);
      if (!module || !history) return [];
      const nextSession = findNextExamSession(sessionLists[index] ?? [], now);
      return { ...buildAttendanceReport(history, enrolment, nextSession, now), module };
    }),
  );
}

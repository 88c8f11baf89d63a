import { type AttendanceSummary, summarizeAttendance } from '@cavalletto/domain/attendance/summary';
import type { Module } from '@cavalletto/domain/modules/types';
import type { ModuleProgress } from '@cavalletto/domain/study-plan/enrolment';
import { compact } from 'es-toolkit';
import { useAttendanceHistories } from '../attendance/useAttendanceHistories';
import { mapQuery, type QueryState } from '../common/queryState';
import { useNow } from '../common/useNow';

/** Returns one student's attendance in the module of each of `entries`, in the same order. */
export function useAttendanceSummaries(
  entries: ModuleProgress[],
): QueryState<(AttendanceSummary & { module: Module })[]> {
  const now = useNow();
  const histories = useAttendanceHistories(compact(entries.map(({ enrolment }) => enrolment)));
  return mapQuery(histories, (historiesByModuleId) =>
    entries.map(({ module, enrolment }) => {
      const history = historiesByModuleId.get(module.id) ?? { lessons: [], records: [] };
      return { module, ...summarizeAttendance(history, enrolment, now) };
    }),
  );
}

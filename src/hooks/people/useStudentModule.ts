import type { Profile } from '@cavalletto/domain/people/types';
import type { PlanEntry } from '@cavalletto/domain/study-plan/plan';
import { buildPlanModule } from '@cavalletto/domain/study-plan/planModule';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useRecord, useRecords } from '../common/useRecords';
import { useStudyPlan } from '../study-plan/useStudyPlan';

/** The data is null when the student or the module does not exist. */
export function useStudentModule(
  studentId: string,
  moduleId: string,
): QueryState<{ student: Profile; entry: PlanEntry } | null> {
  const moduleRecord = useRecord('modules', moduleId);
  const sources = combineQueries({
    module: moduleRecord,
    student: useRecord('profiles', studentId, 'never'),
    plan: useStudyPlan({ id: studentId, programmeId: null }),
    prerequisites: useRecords('modules', moduleRecord.data?.prerequisiteIds ?? []),
  });
  return mapQuery(sources, ({ module, student, plan, prerequisites }) => {
    if (!module || !student) return null;
    return { student, entry: buildPlanModule(plan, module, [...prerequisites.values()]) };
  });
}

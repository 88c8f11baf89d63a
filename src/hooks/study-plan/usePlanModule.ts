import { buildPlanModule, type PlanModule } from '@cavalletto/domain/study-plan/planModule';
import { useProfile } from '../../contexts/ProfileContext';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useRecord, useRecords } from '../common/useRecords';
import { useStudyPlan } from './useStudyPlan';

/** Relates `moduleId` to the signed-in student's plan. The data is null when it does not exist. */
export function usePlanModule(moduleId: string): QueryState<PlanModule | null> {
  const plan = useStudyPlan(useProfile());
  const module = useRecord('modules', moduleId);
  const prerequisites = useRecords('modules', module.data?.prerequisiteIds ?? []);
  return mapQuery(
    combineQueries({ plan, module, prerequisites }),
    (data) =>
      data.module && buildPlanModule(data.plan, data.module, [...data.prerequisites.values()]),
  );
}

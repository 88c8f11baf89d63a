import type { Profile } from '@cavalletto/domain/people/types';
import {
  buildStudyPlan,
  listPlanModuleIds,
  type StudyPlan,
} from '@cavalletto/domain/study-plan/plan';
import { queryStudentEnrolments } from '../../services/study-plan/queries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQuery } from '../common/useLiveQuery';
import { useRecord, useRecords } from '../common/useRecords';

export function useStudyPlan({
  id,
  programmeId,
}: Pick<Profile, 'id' | 'programmeId'>): QueryState<StudyPlan> {
  const programmeRecord = useRecord('programmes', programmeId ?? undefined);
  const sources = combineQueries({
    programme: programmeId ? programmeRecord : { data: null, error: null },
    enrolments: useLiveQuery(queryStudentEnrolments(id)),
  });
  const modules = useRecords(
    'modules',
    sources.data && listPlanModuleIds(sources.data.programme, sources.data.enrolments),
  );
  const prerequisites = useRecords(
    'modules',
    modules.data && [...modules.data.values()].flatMap(({ prerequisiteIds }) => prerequisiteIds),
  );

  return mapQuery(combineQueries({ sources, modules, prerequisites }), (data) =>
    buildStudyPlan(
      data.sources.programme,
      data.sources.enrolments,
      new Map([...data.modules, ...data.prerequisites]),
    ),
  );
}

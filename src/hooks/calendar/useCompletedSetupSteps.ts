import {
  querySetupRecord,
  SETUP_STEPS,
  type SetupStep,
} from '../../services/calendar/setupQueries';
import { mapQuery, type QueryState } from '../common/queryState';
import { useLiveQueries, useLiveQuery } from '../common/useLiveQuery';

/** Returns true once the server has confirmed that the academy has no lesson. */
export function useNeedsSetup(): boolean {
  return useLiveQuery(querySetupRecord('lesson')).data?.length === 0;
}

export function useCompletedSetupSteps(): QueryState<SetupStep[]> {
  return mapQuery(useLiveQueries(SETUP_STEPS.map(querySetupRecord)), (recordLists) =>
    SETUP_STEPS.filter((_step, index) => recordLists[index]?.length === 1),
  );
}

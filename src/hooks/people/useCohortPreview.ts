import type { CallableOutput } from '@cavalletto/domain/callables';
import type { Module } from '@cavalletto/domain/modules/types';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import { useServices } from '../../contexts/ServicesContext';
import type { Backend } from '../../services/firebase/backend';
import { callFunction } from '../../services/firebase/callFunction';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useRecordBatches } from '../common/useRecordBatches';

export interface CohortPreview extends Omit<CallableOutput<'previewCohort'>, 'modules'> {
  modules: { module: Module; missingCount: number }[];
  missingCount: number;
}

async function fetchPreview(
  backend: Backend,
  programmeId: string,
  year: number,
): Promise<CallableOutput<'previewCohort'>> {
  const result = await callFunction(backend, 'previewCohort', { programmeId, year });
  if (result.ok) return result;
  throw new Error(`previewCohort refused programmeId ${programmeId} with code ${result.code}`);
}

/** Has no data while `programmeId` is undefined. */
export function useCohortPreview(
  programmeId: string | undefined,
  year: number,
): QueryState<CohortPreview> & { refreshPreview: () => Promise<unknown> } {
  const { backend } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['cohortPreview', programmeId, year],
    queryFn: programmeId ? () => fetchPreview(backend, programmeId, year) : skipToken,
    gcTime: 0,
    // Fetches again on return from a screen that added students or modules.
    subscribed: useIsFocused(),
  });
  const moduleIds = data?.modules.map(({ moduleId }) => moduleId);
  const sources = combineQueries({
    preview: { data, error },
    modulesById: useRecordBatches('modules', moduleIds),
  });

  const state = mapQuery(sources, ({ preview, modulesById }) => ({
    ...preview,
    missingCount: sumBy(preview.modules, ({ missingCount }) => missingCount),
    modules: preview.modules.flatMap(({ moduleId, missingCount }) => {
      const module = modulesById.get(moduleId);
      return module ? { module, missingCount } : [];
    }),
  }));
  return { ...state, refreshPreview: refetch };
}

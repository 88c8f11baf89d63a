import type { Module } from '@cavalletto/domain/modules/types';
import { keyBy } from 'es-toolkit';
import { queryCatalogue, queryTeachers } from '../../services/modules/catalogueQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQuery } from '../common/useLiveQuery';

export interface CatalogueModule extends Module {
  teacherName: string;
}

/** Returns every module, archived ones included, with the name of its teacher. */
export function useModuleCatalogue(): QueryState<CatalogueModule[]> {
  const state = combineQueries({
    modules: useLiveQuery(queryCatalogue('modules')),
    teachers: useLiveQuery(queryTeachers()),
  });
  return mapQuery(state, ({ modules, teachers }) => {
    const teachersById = keyBy(teachers, ({ id }) => id);
    return modules.map((module) => ({
      ...module,
      teacherName: teachersById[module.teacherId]?.fullName ?? '',
    }));
  });
}

import type { AgendaEntry } from '@cavalletto/domain/calendar/agenda';
import type { LessonReferences } from '@cavalletto/domain/calendar/describeLesson';
import type { Collections } from '@cavalletto/domain/collections';
import { indexById } from '@cavalletto/domain/common/indexById';
import {
  MAX_STORED_REFERENCE_COUNT,
  queryAllReferences,
  queryStoredReferences,
  type ReferenceCollection,
} from '../../services/calendar/academyQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQuery } from '../common/useLiveQuery';
import { useLoadedRecords } from '../common/useRecordBatches';
import { listReferencedIds } from './useLessonReferences';

/**
 * Returns the stored records by id. Those of `ids` that are not stored join them as they arrive, so
 * that a launch waits for no network. An error beside data means that some of those are missing.
 */
export function useReferenceRecords<Name extends ReferenceCollection>(
  name: Name,
  ids: string[],
): QueryState<Map<string, Collections[Name]>> {
  const stored = mapQuery(useLiveQuery(queryStoredReferences(name)), indexById);
  const missingIds = ids.filter((id) => stored.data?.has(id) === false);
  const { records, error } = useLoadedRecords(name, missingIds);
  return stored.data ? { data: new Map([...stored.data, ...indexById(records)]), error } : stored;
}

/** The modules, rooms and teachers that `entries` of the office's Calendar name. */
export function useAcademyReferences(entries: AgendaEntry[]): QueryState<LessonReferences> {
  return combineQueries({
    modules: useReferenceRecords('modules', listReferencedIds(entries, 'moduleId')),
    rooms: useReferenceRecords('rooms', listReferencedIds(entries, 'roomId')),
    teachers: useReferenceRecords('publicProfiles', listReferencedIds(entries, 'teacherId')),
  });
}

/** Returns the stored records. If they are only a part, it reads them all while `isRequired`. */
export function useAllReferences<Name extends ReferenceCollection>(
  name: Name,
  isRequired: boolean,
): Collections[Name][] | undefined {
  const stored = useLiveQuery(queryStoredReferences(name)).data;
  const isPartial = stored?.length === MAX_STORED_REFERENCE_COUNT;
  return (
    useLiveQuery(isPartial && isRequired ? queryAllReferences(name) : undefined).data ?? stored
  );
}

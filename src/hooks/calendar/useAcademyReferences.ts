import type { AgendaEntry } from '@cavalletto/domain/calendar/agenda';
import { indexById, type LessonReferences } from '@cavalletto/domain/calendar/describeLesson';
import type { Collections } from '@cavalletto/domain/collections';
import {
  MAX_STORED_REFERENCE_COUNT,
  queryAllReferences,
  queryStoredReferences,
  type ReferenceCollection,
} from '../../services/calendar/academyQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useIsOnline } from '../common/useIsOnline';
import { useLiveQuery } from '../common/useLiveQuery';
import { useRecordBatches } from '../common/useRecordBatches';
import { listReferencedIds } from './useLessonReferences';

/** Returns the stored records by id and, while online, those of `ids` that are not among them. */
export function useReferenceRecords<Name extends ReferenceCollection>(
  name: Name,
  ids: string[],
): QueryState<Map<string, Collections[Name]>> {
  const isOnline = useIsOnline();
  const stored = mapQuery(useLiveQuery(queryStoredReferences(name)), indexById);
  const missingIds = ids.filter((id) => isOnline && stored.data?.has(id) === false);
  return mapQuery(
    combineQueries({ stored, missing: useRecordBatches(name, missingIds) }),
    (records) => new Map([...records.stored, ...records.missing]),
  );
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

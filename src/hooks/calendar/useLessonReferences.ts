import type { AgendaEntry } from '@cavalletto/domain/calendar/agenda';
import type { LessonReferences } from '@cavalletto/domain/calendar/describeLesson';
import type { LessonFields } from '@cavalletto/domain/calendar/types';
import { compact } from 'es-toolkit';
import { combineQueries, type QueryState } from '../common/queryState';
import { useRecords } from '../common/useRecords';

function listReferringFields(entry: AgendaEntry): Partial<LessonFields>[] {
  return entry.kind === 'lesson' ? [entry.lesson, entry.lesson.previousValues] : [entry.session];
}

export function listReferencedIds(
  entries: AgendaEntry[],
  field: 'moduleId' | 'roomId' | 'teacherId',
): string[] {
  return compact(entries.flatMap(listReferringFields).map((values) => values[field]));
}

/** Follows, by id, the modules, rooms and teachers of `entries`, replaced ones included. */
export function useLessonReferences(
  entries: AgendaEntry[] | undefined,
): QueryState<LessonReferences> {
  return combineQueries({
    modules: useRecords('modules', entries && listReferencedIds(entries, 'moduleId')),
    rooms: useRecords('rooms', entries && listReferencedIds(entries, 'roomId')),
    teachers: useRecords('publicProfiles', entries && listReferencedIds(entries, 'teacherId')),
  });
}

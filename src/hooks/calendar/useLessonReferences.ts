import type { AgendaEntry } from '@cavalletto/domain/calendar/agenda';
import type { LessonReferences } from '@cavalletto/domain/calendar/describeLesson';
import type { LessonFields } from '@cavalletto/domain/calendar/types';
import { compact } from 'es-toolkit';
import { combineQueries, type QueryState } from '../common/queryState';
import { useRecords } from '../common/useRecords';

function listReferringFields(entry: AgendaEntry): Partial<LessonFields>[] {
  return entry.kind === 'lesson' ? [entry.lesson, entry.lesson.previousValues] : [entry.session];
}

/** Follows, by id, the modules, rooms and teachers of `entries`, replaced ones included. */
export function useLessonReferences(
  entries: AgendaEntry[] | undefined,
): QueryState<LessonReferences> {
  const fields = entries?.flatMap(listReferringFields);
  const listIds = (name: 'moduleId' | 'roomId' | 'teacherId'): string[] | undefined =>
    fields && compact(fields.map((values) => values[name]));

  return combineQueries({
    modules: useRecords('modules', listIds('moduleId')),
    rooms: useRecords('rooms', listIds('roomId')),
    teachers: useRecords('publicProfiles', listIds('teacherId')),
  });
}

import { MAX_LESSON_DURATION_MS } from '@cavalletto/domain/calendar/callables';
import {
  listFollowingLessons,
  pickLessonFields,
  planLessonChanges,
} from '@cavalletto/domain/calendar/lessonChanges';
import { findOverlappingLessons } from '@cavalletto/domain/calendar/overlaps';
import { listOccurrences } from '@cavalletto/domain/calendar/series';
import type { Lesson, LessonFields } from '@cavalletto/domain/calendar/types';
import { MAX_SERIES_LESSON_COUNT } from '@cavalletto/domain/common/limits';
import { queryFilteredLessons, querySeriesLessons } from '../../services/calendar/lessonQueries';
import { useLiveQuery } from '../common/useLiveQuery';
import type { LessonFormValues } from './useLessonForm';

export type OverlapField = 'roomId' | 'teacherId';

type PlannedLesson = LessonFields & Pick<Lesson, 'id'>;

/** Returns the lessons that saving `values` would write. `lesson` is null for a new lesson. */
function usePlannedLessons(values: LessonFormValues, lesson: Lesson | null): PlannedLesson[] {
  const seriesId = values.scope === 'following' ? lesson?.seriesId : null;
  const seriesLessons =
    useLiveQuery(seriesId ? querySeriesLessons(seriesId) : undefined).data ?? [];

  if (!lesson) {
    return listOccurrences(values, values.recurrence ?? null)
      .slice(0, MAX_SERIES_LESSON_COUNT)
      .map((interval) => ({ ...values, ...interval }));
  }
  const edit = { ...pickLessonFields(values), changeNote: lesson.changeNote };
  const changes = planLessonChanges(lesson, edit, listFollowingLessons(lesson, seriesLessons));
  return changes.length > 0 ? changes.map(({ updated }) => updated) : [lesson];
}

/** Returns the other lessons that need the form's room or teacher at the same time, earliest first. */
export function useOverlappingLessons(
  field: OverlapField,
  values: LessonFormValues,
  lesson: Lesson | null,
): Lesson[] {
  const id = values[field];
  const plannedLessons = usePlannedLessons(values, lesson);
  const range = {
    startsAt: values.startsAt - MAX_LESSON_DURATION_MS,
    endsAt: Math.max(...plannedLessons.map(({ endsAt }) => endsAt)),
  };
  const storedLessons = useLiveQuery(
    id ? queryFilteredLessons({ field, id }, range, 'never') : undefined,
  );

  // A new series takes `values.id` as its id, and its lessons arrive before the form closes.
  const isPlanned = (stored: Lesson): boolean =>
    plannedLessons.some((planned) => planned.id === stored.id) ||
    (!lesson && stored.seriesId === values.id);
  return findOverlappingLessons(
    plannedLessons.filter((planned) => planned[field] === id),
    (storedLessons.data ?? []).filter((stored) => !isPlanned(stored)),
  );
}

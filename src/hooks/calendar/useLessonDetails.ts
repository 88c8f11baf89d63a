import { buildLessonEntry } from '@cavalletto/domain/calendar/agenda';
import { describeLesson, type LessonFacts } from '@cavalletto/domain/calendar/describeLesson';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { Module } from '@cavalletto/domain/modules/types';
import { useLocale } from '../../contexts/LocaleContext';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useRecord } from '../common/useRecords';
import { useLessonReferences } from './useLessonReferences';

export interface LessonDetails {
  lesson: Lesson;
  facts: LessonFacts;
  module: Module | undefined;
}

/** The data is null when the lesson does not exist. */
export function useLessonDetails(lessonId: string): QueryState<LessonDetails | null> {
  const locale = useLocale();
  const record = useRecord('lessons', lessonId, 'never');
  const state = combineQueries({
    lesson: record,
    references: useLessonReferences(record.data ? [buildLessonEntry(record.data)] : []),
  });
  return mapQuery(
    state,
    ({ lesson, references }) =>
      lesson && {
        lesson,
        facts: describeLesson(lesson, lesson.previousValues, references, locale),
        module: references.modules.get(lesson.moduleId),
      },
  );
}

import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { TimeRange } from '@cavalletto/domain/common/time';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import { where } from 'firebase/firestore';
import {
  createListQuery,
  createStartsAtFilters,
  type LiveQuery,
  type Persistence,
} from '../firebase/liveQuery';

/** Selects the lessons of one room, teacher or module. */
export interface LessonFilter {
  field: 'roomId' | 'teacherId' | 'moduleId';
  id: string;
}

export function queryFilteredLessons(
  { field, id }: LessonFilter,
  range: TimeRange,
  persistence: Persistence,
): LiveQuery<Lesson[]> {
  return createListQuery('lessons', {
    key: [field, id, range],
    persistence,
    constraints: [where(field, '==', id), ...createStartsAtFilters(range)],
  });
}

export function querySeriesLessons(seriesId: string): LiveQuery<Lesson[]> {
  return createListQuery('lessons', {
    key: ['series', seriesId],
    persistence: 'never',
    constraints: [where('seriesId', '==', seriesId)],
  });
}

export function queryExamSessionsInRange(
  moduleId: string,
  range: TimeRange,
): LiveQuery<ExamSession[]> {
  return createListQuery('examSessions', {
    key: ['moduleId', moduleId, range],
    persistence: 'always',
    constraints: [where('moduleId', '==', moduleId), ...createStartsAtFilters(range)],
  });
}

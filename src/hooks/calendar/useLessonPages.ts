import { listStartingIn } from '@cavalletto/domain/calendar/agenda';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { TimeRange } from '@cavalletto/domain/common/time';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { queryAcademyLessons } from '../../services/calendar/academyQueries';
import type { LessonFilter } from '../../services/calendar/lessonQueries';
import { mapQuery, type QueryState } from '../common/queryState';
import { useLiveQuery } from '../common/useLiveQuery';

const FIRST_PAGE_SIZE = 100;

interface LessonPages {
  lessons: Lesson[];
  /** Set while the range can have more lessons. */
  loadMore?: () => void;
}

/** Follows the earliest lessons of `range`. With `copiedLessons` it pages those and reads none. */
export function useLessonPages(
  range: TimeRange,
  filter: LessonFilter | null,
  copiedLessons: Lesson[] | undefined,
): QueryState<LessonPages> {
  const listKey = hashKey([range, filter]);
  const [extension, setExtension] = useState({ listKey, maxCount: FIRST_PAGE_SIZE });
  const maxCount = extension.listKey === listKey ? extension.maxCount : FIRST_PAGE_SIZE;
  // A longer query reads the earlier lessons again; doubling keeps that below twice the total.
  const loadMore = (): void => setExtension({ listKey, maxCount: maxCount * 2 });

  const queried = useLiveQuery(
    copiedLessons ? undefined : queryAcademyLessons(range, filter, maxCount),
  );
  const page = copiedLessons
    ? { data: listStartingIn(copiedLessons, range).slice(0, maxCount), error: null }
    : queried;

  return mapQuery(page, (lessons) => ({
    lessons,
    loadMore: lessons.length === maxCount ? loadMore : undefined,
  }));
}

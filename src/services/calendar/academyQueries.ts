// Queries across the whole academy, for the office's Calendar.
import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { Collections } from '@cavalletto/domain/collections';
import type { TimeRange } from '@cavalletto/domain/common/time';
import type { ExamSession } from '@cavalletto/domain/exams/types';
import { limit, orderBy, type QueryConstraint, where } from 'firebase/firestore';
import { createListQuery, createStartsAtFilters, type LiveQuery } from '../firebase/liveQuery';
import type { LessonFilter } from './lessonQueries';

/** Android reads at most 2 MB from one AsyncStorage value, and the whole cache is one. */
export const MAX_STORED_REFERENCE_COUNT = 600;

export type ReferenceCollection = 'modules' | 'rooms' | 'publicProfiles';

/** Every record that starts in `range`. */
export interface OfflineCopy<Model> {
  range: TimeRange;
  records: Model[];
}

function createPageConstraints(
  range: TimeRange,
  filter: LessonFilter | null,
  maxCount: number,
): QueryConstraint[] {
  return [
    ...(filter ? [where(filter.field, '==', filter.id)] : []),
    ...createStartsAtFilters(range),
    orderBy('startsAt'),
    limit(maxCount),
  ];
}

/** The earliest `maxCount` lessons in `range`. */
export function queryAcademyLessons(
  range: TimeRange,
  filter: LessonFilter | null,
  maxCount: number,
): LiveQuery<Lesson[]> {
  return createListQuery('lessons', {
    key: ['academy', range, filter, maxCount],
    persistence: 'never',
    constraints: createPageConstraints(range, filter, maxCount),
  });
}

export function queryFirstChangedLesson(
  range: TimeRange,
  filter: LessonFilter | null,
): LiveQuery<Lesson[]> {
  return createListQuery('lessons', {
    key: ['firstChanged', range, filter],
    persistence: 'never',
    constraints: [
      where('status', 'in', ['changed', 'cancelled']),
      ...createPageConstraints(range, filter, 1),
    ],
  });
}

export function queryAcademyExamSessions(range: TimeRange): LiveQuery<ExamSession[]> {
  return createListQuery('examSessions', {
    key: ['academy', range],
    persistence: 'never',
    constraints: createStartsAtFilters(range),
  });
}

/**
 * Stores up to `maxCount` records under a key that does not depend on `range`, so each day's copy
 * replaces the last. The value states the part of `range` that it holds completely.
 */
export function queryOfflineCopy<Name extends 'lessons' | 'examSessions'>(
  name: Name,
  copyName: string,
  range: TimeRange,
  maxCount: number,
): LiveQuery<OfflineCopy<Collections[Name]>> {
  const { subscribe } = createListQuery(name, {
    key: [],
    persistence: 'never',
    constraints: createPageConstraints(range, null, maxCount),
  });
  const buildCopy = (records: Collections[Name][]): OfflineCopy<Collections[Name]> => ({
    range: { ...range, endsAt: records[maxCount - 1]?.startsAt ?? range.endsAt },
    records,
  });
  return {
    key: ['offlineCopy', name, copyName],
    persistence: 'always',
    subscribe: (firestore, onValue, onError) =>
      subscribe(firestore, (records) => onValue(buildCopy(records)), onError),
  };
}

function createReferenceFilters(name: ReferenceCollection): QueryConstraint[] {
  return name === 'publicProfiles' ? [where('role', 'in', ['teacher', 'staff'])] : [];
}

/** Modules, rooms or teachers, stored so that the offline copies have their names. */
export function queryStoredReferences<Name extends ReferenceCollection>(
  name: Name,
): LiveQuery<Collections[Name][]> {
  return createListQuery(name, {
    key: ['storedReferences'],
    persistence: 'always',
    constraints: [...createReferenceFilters(name), limit(MAX_STORED_REFERENCE_COUNT)],
  });
}

export function queryAllReferences<Name extends ReferenceCollection>(
  name: Name,
): LiveQuery<Collections[Name][]> {
  return createListQuery(name, {
    key: ['allReferences'],
    persistence: 'never',
    constraints: createReferenceFilters(name),
  });
}

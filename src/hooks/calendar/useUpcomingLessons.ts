import { isLessonInEnrolment } from '@cavalletto/domain/attendance/summary';
import { buildLessonEntry } from '@cavalletto/domain/calendar/agenda';
import type { LessonReferences } from '@cavalletto/domain/calendar/describeLesson';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { useProfile } from '../../contexts/ProfileContext';
import { queryEnrolmentLessons } from '../../services/attendance/historyQueries';
import { queryStudentEnrolments } from '../../services/study-plan/queries';
import { mapQuery, type QueryState } from '../common/queryState';
import { useLiveQuery } from '../common/useLiveQuery';
import { useLessonReferences } from './useLessonReferences';

const MAX_UPCOMING_LESSON_COUNT = 3;

/** The signed-in student's first lessons of `moduleId` that start at or after `fromTime`. */
export function useUpcomingLessons(
  moduleId: string,
  fromTime: number,
): QueryState<{ lessons: Lesson[]; references: LessonReferences }> {
  const enrolments = useLiveQuery(queryStudentEnrolments(useProfile().id)).data;
  const enrolment = enrolments?.find((candidate) => candidate.moduleId === moduleId);
  const lessons = (useLiveQuery(enrolment && queryEnrolmentLessons(enrolment)).data ?? [])
    .filter(
      (lesson) =>
        lesson.startsAt >= fromTime && enrolment && isLessonInEnrolment(lesson, enrolment),
    )
    .slice(0, MAX_UPCOMING_LESSON_COUNT);
  return mapQuery(useLessonReferences(lessons.map(buildLessonEntry)), (references) => ({
    lessons,
    references,
  }));
}

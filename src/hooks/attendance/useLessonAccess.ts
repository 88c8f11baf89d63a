import { type AccessInput, getTeacherDeadline } from '@cavalletto/domain/attendance/access';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { useProfile } from '../../contexts/ProfileContext';
import { mapQuery, type QueryState } from '../common/queryState';
import { useNow } from '../common/useNow';
import { useRecord } from '../common/useRecords';

/** Returns what decides the signed-in user's access to the attendance of `lesson`. */
export function useLessonAccess(lesson: Lesson | undefined): QueryState<AccessInput | null> {
  const profile = useProfile();
  const now = useNow(lesson && [lesson.endsAt, getTeacherDeadline(lesson)]);
  return mapQuery(
    useRecord('modules', lesson?.moduleId),
    (module) => lesson && module && { profile, lesson, module, now },
  );
}

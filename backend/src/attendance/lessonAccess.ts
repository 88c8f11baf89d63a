import { type AccessRefusalCode, findAccessRefusal } from '@cavalletto/domain/attendance/access';
import { describeAccessRefusal } from '@cavalletto/domain/attendance/messages';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { requireRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';

interface LessonAccess {
  lesson: Lesson;
  refusalCode: AccessRefusalCode | null;
}

/** Reads, without locks, a lesson and whether the caller can change its attendance. */
export async function readLessonAccess(
  { caller, now }: CallContext,
  lessonId: string,
): Promise<LessonAccess> {
  const lesson = await requireRecord('lessons', lessonId);
  const module = await requireRecord('modules', lesson.moduleId);
  return { lesson, refusalCode: findAccessRefusal({ profile: caller, lesson, module, now }) };
}

export function assertLessonAccess({ lesson, refusalCode }: LessonAccess): void {
  if (!refusalCode) return;
  throw new RefusalError(refusalCode, (locale) =>
    describeAccessRefusal(refusalCode, lesson, locale),
  );
}

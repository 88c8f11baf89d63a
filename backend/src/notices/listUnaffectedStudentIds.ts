import { isLessonInEnrolment } from '@cavalletto/domain/attendance/summary';
import { buildDeepLink } from '@cavalletto/domain/common/deepLinks';
import type { Notice } from '@cavalletto/domain/notices/types';
import { getCollection } from '../common/database';
import { findRecord, queryRecords } from '../common/records';

const LESSON_LINK_PREFIX = buildDeepLink('LessonDetail', '');

/**
 * For a module's notice about a lesson, returns the students whose attendance period contains
 * neither the lesson's current start nor its previous one. They get no push.
 */
export async function listUnaffectedStudentIds({ audience, deepLink }: Notice): Promise<string[]> {
  if (audience !== 'module' || !deepLink?.startsWith(LESSON_LINK_PREFIX)) return [];
  const lesson = await findRecord('lessons', deepLink.slice(LESSON_LINK_PREFIX.length));
  if (!lesson) return [];

  const startTimes = [lesson.startsAt, lesson.previousValues.startsAt ?? lesson.startsAt];
  const enrolments = await queryRecords(
    getCollection('enrolments')
      .where('moduleId', '==', lesson.moduleId)
      .where('state', '==', 'in_progress'),
  );
  return enrolments
    .filter(
      (enrolment) => !startTimes.some((startsAt) => isLessonInEnrolment({ startsAt }, enrolment)),
    )
    .map(({ studentId }) => studentId);
}

import { isLessonInEnrolment } from '@cavalletto/domain/attendance/summary';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { NoticeAudience } from '@cavalletto/domain/notices/types';
import { compact, difference, groupBy, union, uniq } from 'es-toolkit';
import { getCollection } from '../common/database';
import { findRecords, queryRecords, requireRecord } from '../common/records';
import type { Substitution, SubstitutionChanges } from './substitutions';

function listTeacherIds(substitutions: Substitution[], moduleId: string): string[] {
  return substitutions
    .filter((substitution) => substitution.moduleId === moduleId)
    .map(({ teacherId }) => teacherId);
}

/** Returns the ids of the teachers and students whom `lessons` of `moduleId` concern. */
async function readParticipantIds(moduleId: string, lessons: Lesson[]): Promise<string[]> {
  const [module, enrolments] = await Promise.all([
    requireRecord('modules', moduleId),
    queryRecords(
      getCollection('enrolments')
        .where('moduleId', '==', moduleId)
        .where('state', '==', 'in_progress'),
    ),
  ]);
  const studentIds = enrolments
    .filter((enrolment) => lessons.some((lesson) => isLessonInEnrolment(lesson, enrolment)))
    .map(({ studentId }) => studentId);
  return [module.teacherId, ...lessons.map(({ teacherId }) => teacherId), ...studentIds];
}

/**
 * Returns audiences that reach, once each, everyone whom a change of `storedLessons` concerns:
 * the module `moduleId`, and each person outside it. Those are the substitutes who leave the
 * module with this change, and the participants of lessons that belonged to another module.
 */
export async function readChangeAudiences(
  moduleId: string,
  storedLessons: Lesson[],
  { added, removed }: SubstitutionChanges = { added: [], removed: [] },
): Promise<NoticeAudience[]> {
  const lessonsByOtherModuleId = groupBy(
    storedLessons.filter((lesson) => lesson.moduleId !== moduleId),
    (lesson) => lesson.moduleId,
  );
  const participantIds = await Promise.all(
    Object.entries(lessonsByOtherModuleId).map(([id, lessons]) => readParticipantIds(id, lessons)),
  );
  const nonMemberIds = compact(await findRecords('profiles', uniq(participantIds.flat())))
    .filter(({ moduleIds }) => !moduleIds.includes(moduleId))
    .map(({ id }) => id);

  const profileIds = union(
    difference(nonMemberIds, listTeacherIds(added, moduleId)),
    listTeacherIds(removed, moduleId),
  );
  const profileAudiences = profileIds.map((id): NoticeAudience => ({
    audience: 'profile',
    audienceValue: id,
  }));
  return [{ audience: 'module', audienceValue: moduleId }, ...profileAudiences];
}

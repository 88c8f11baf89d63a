import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import type { Profile } from '@cavalletto/domain/people/types';
import { getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import { compact, uniq } from 'es-toolkit';
import pMap from 'p-map';
import { getCollection } from '../common/database';
import { findRecords, queryRecords, requireRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';

const READ_CONCURRENCY = 10;

async function listUnenrolledStudentIds(students: Profile[], moduleId: string): Promise<string[]> {
  // `moduleIds` omits passed modules, so only an enrolment that it does not list has to be read.
  const candidateIds = students
    .filter(({ moduleIds }) => !moduleIds.includes(moduleId))
    .map(({ id }) => id);
  const enrolmentIds = candidateIds.map((studentId) => getEnrolmentId(studentId, moduleId));
  const enrolments = await findRecords('enrolments', enrolmentIds);
  return candidateIds.filter((_studentId, index) => !enrolments[index]);
}

/** Writes nothing. The app passes the students and modules that it returns to `enrolStudents`. */
export async function previewCohort(
  _context: CallContext,
  { programmeId, year }: CallableInput<'previewCohort'>,
): Promise<CallableOutput<'previewCohort'>> {
  const programme = await requireRecord('programmes', programmeId);
  const modules = compact(await findRecords('modules', programme.moduleIds)).filter(
    (module) => module.year === year && !module.isArchived,
  );
  const students = await queryRecords(
    getCollection('profiles')
      .where('programmeId', '==', programmeId)
      .where('year', '==', year)
      .where('isActive', '==', true),
  );
  const unenrolledGroups = await pMap(
    modules,
    async ({ id }) => ({ moduleId: id, studentIds: await listUnenrolledStudentIds(students, id) }),
    { concurrency: READ_CONCURRENCY },
  );
  return {
    studentCount: students.length,
    pendingStudentIds: uniq(unenrolledGroups.flatMap(({ studentIds }) => studentIds)),
    modules: unenrolledGroups.map(({ moduleId, studentIds }) => ({
      moduleId,
      missingCount: studentIds.length,
    })),
  };
}

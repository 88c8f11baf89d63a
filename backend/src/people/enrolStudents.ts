import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getAcademicYearRange } from '@cavalletto/domain/common/time';
import { buildEnrolment } from '@cavalletto/domain/study-plan/enrolment';
import { requireRecords } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { assertModuleNotArchived, createMissingEnrolments } from './enrolmentRecords';

export async function enrolStudents(
  _context: CallContext,
  { studentIds, moduleIds, academicYear }: CallableInput<'enrolStudents'>,
): Promise<CallableOutput<'enrolStudents'>> {
  (await requireRecords('modules', moduleIds)).forEach(assertModuleNotArchived);
  const attendancePeriod = getAcademicYearRange(academicYear);
  const enrolments = studentIds.flatMap((studentId) =>
    moduleIds.map((moduleId) => buildEnrolment(studentId, moduleId, attendancePeriod)),
  );
  const createdCount = await createMissingEnrolments(enrolments);
  return { createdCount, existingCount: enrolments.length - createdCount };
}

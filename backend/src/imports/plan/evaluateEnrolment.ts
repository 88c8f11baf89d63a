import { formatAcademicYear, formatDate } from '@cavalletto/domain/common/formatDate';
import type { Locale } from '@cavalletto/domain/common/locale';
import { getAcademicYear, getAcademicYearRange } from '@cavalletto/domain/common/time';
import { cellSchemas } from '@cavalletto/domain/imports/cells';
import type { ImportRow, TextsByField } from '@cavalletto/domain/imports/types';
import { moduleCodeSchema } from '@cavalletto/domain/modules/schemas';
import type { Module } from '@cavalletto/domain/modules/types';
import { academicYearSchema } from '@cavalletto/domain/people/callables';
import type { Profile } from '@cavalletto/domain/people/types';
import { buildEnrolment, getEnrolmentId } from '@cavalletto/domain/study-plan/enrolment';
import { formatGrade } from '@cavalletto/domain/study-plan/grade';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import * as z from 'zod';
import { assertActiveStudent, assertModuleNotArchived } from '../../people/enrolmentRecords';
import { checkCell, createRowRefusal, parseCells } from './rowChecks';
import { applyPass, type ImportedPass, parsePass } from './importedPass';
import { matchesStudentNumber, type ProfileIndex } from './profileIndex';
import type { Chunk, RowChange } from './types';

export interface EnrolmentLookups {
  profiles: ProfileIndex;
  modulesByCode: Map<string, Module>;
  storedById: Map<string, Enrolment>;
}

const enrolmentCellsSchema = z.object({
  code: moduleCodeSchema,
  academicYear: cellSchemas.academicYear.pipe(academicYearSchema).optional(),
});

export function findStudent(
  { email, studentNumber = '' }: TextsByField,
  profiles: ProfileIndex,
): Profile | undefined {
  if (email) return profiles.findByEmail(email);
  return (
    profiles.findByStudentNumber(studentNumber) ?? profiles.findByZeroPaddedNumber(studentNumber)
  );
}

function requireStudent(cells: TextsByField, profiles: ProfileIndex): Profile {
  const student = findStudent(cells, profiles);
  if (!student) {
    if (cells.email) throw createRowRefusal('email', (messages) => messages.unknownEmail);
    const messageKey = cells.studentNumber ? 'unknownStudentNumber' : 'studentRequired';
    throw createRowRefusal('studentNumber', (messages) => messages[messageKey]);
  }
  const { fullName, studentNumber } = student;
  if (
    cells.studentNumber &&
    studentNumber &&
    !matchesStudentNumber(cells.studentNumber, studentNumber)
  ) {
    throw createRowRefusal('studentNumber', (messages) =>
      messages.studentNumberDiffers(fullName, studentNumber),
    );
  }
  return student;
}

/** A past grade belongs to the academic year of its exam, unless the row says otherwise. */
function chooseAcademicYear(pass: ImportedPass | null, { defaults }: Chunk): number {
  if (pass) return getAcademicYear(pass.passedAt);
  if (defaults.academicYear) return defaults.academicYear;
  throw createRowRefusal('academicYear', (messages) => messages.invalidCell.academicYear);
}

/** Keeps a period that starts in `academicYear`, which staff may have edited for a late enrolment. */
function applyAcademicYear(stored: Enrolment, academicYear: number | undefined): Enrolment {
  if (!academicYear || stored.state === 'passed') return stored;
  if (getAcademicYear(stored.attendanceStartsAt) === academicYear) return stored;
  const { startsAt, endsAt } = getAcademicYearRange(academicYear);
  return { ...stored, attendanceStartsAt: startsAt, attendanceEndsAt: endsAt };
}

function formatEnrolment(
  { attendanceStartsAt, grade, passedAt }: Enrolment,
  locale: Locale,
): TextsByField {
  const academicYear = formatAcademicYear(getAcademicYear(attendanceStartsAt));
  if (passedAt === null) return { academicYear };
  const examDate = formatDate(passedAt, 'dayMonthYear', locale);
  return { grade: formatGrade(grade, locale), examDate, academicYear };
}

export function evaluateEnrolment(
  chunk: Chunk,
  row: ImportRow,
  { profiles, modulesByCode, storedById }: EnrolmentLookups,
): RowChange<Enrolment> {
  const { locale } = chunk.caller;
  const student = requireStudent(row.cells, profiles);
  const { code, academicYear } = parseCells(enrolmentCellsSchema, row, locale);
  const module = modulesByCode.get(code);
  if (!module) throw createRowRefusal('code', (messages) => messages.unknownModule);
  const pass = parsePass(row, locale);
  const stored = storedById.get(getEnrolmentId(student.id, module.id)) ?? null;

  let enrolment = stored && applyAcademicYear(stored, academicYear);
  if (!enrolment) {
    checkCell(row.cells.email ? 'email' : 'studentNumber', () => assertActiveStudent(student));
    checkCell('code', () => assertModuleNotArchived(module));
    const period = getAcademicYearRange(academicYear ?? chooseAcademicYear(pass, chunk));
    enrolment = buildEnrolment(student.id, module.id, period);
  }
  return {
    stored,
    record: pass ? applyPass(enrolment, pass, module, chunk.now) : enrolment,
    title: `${student.fullName} · ${module.title}`,
    uniqueKeys: [enrolment.id],
    formatFields: (model) => formatEnrolment(model, locale),
  };
}

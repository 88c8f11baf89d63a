// Converts cell text to values. The forms' schemas check the ranges afterwards.
import * as z from 'zod';
import { mapLocales } from '../common/locale';
import { normalizeText } from '../common/search';
import type { Role } from '../people/types';
import { HONOURS_GRADE, MAX_GRADE, MIN_GRADE } from '../study-plan/grade';
import { parseDate } from './dateCell';
import { rowMessages } from './rowMessages';

/** Receives text without case and accents. Returns undefined when it cannot be read. */
type CellParser<Value> = (text: string) => Value | undefined;

type Spellings<Value> = [pattern: RegExp, value: Value][];

const ROLE_SPELLINGS: Spellings<Role> = [
  [/^(students?|student(e|essa|i)|alliev[oai])$/, 'student'],
  [/^(teachers?|docent[ei]|insegnante|prof\.?(ssa)?|professor(e|essa)?)$/, 'teacher'],
  [/^(staff|office|office staff|segreteria|amministrativ[oa])$/, 'staff'],
];

const YEAR_SPELLINGS: Spellings<number> = [
  [/^(i|primo|first|1st)$/, 1],
  [/^(ii|secondo|second|2nd)$/, 2],
  [/^(iii|terzo|third|3rd)$/, 3],
  [/^(iv|quarto|fourth|4th)$/, 4],
  [/^(v|quinto|fifth|5th)$/, 5],
];

const GRADE_SPELLINGS: Spellings<number | null> = [
  [/^30( ?\/ ?30)? ?(l|(e |con |\+ ?)?lode|cum laude)( ?\/ ?30)?$/, HONOURS_GRADE],
  [/^(idone[oa]|idoneita'?|superat[oa]|approvat[oa]|pass|passed)$/, null],
];

const IS_GRADED_SPELLINGS: Spellings<boolean> = [
  [/^(graded|grade|exam|voto|con voto|esame|trentesimi)$/, true],
  [/^(pass[ _/-]*fail|ungraded|idoneo|idoneita'?)$/, false],
];

/** What a spreadsheet makes of an identifier that it takes for a number: 24.117, 2,4E+11 or ####. */
const FORMATTED_NUMBER_PATTERN = /^#|^\d+([.,]\d+)+(e\+?\d+)?$/i;

function findSpelling<Value>(spellings: Spellings<Value>, text: string): Value | undefined {
  return spellings.find(([pattern]) => pattern.test(text))?.[1];
}

/** Reads "8", "08" and "8,00". It rejects "1.000", which is 1 or 1,000 depending on the locale. */
function parseInteger(text: string): number | undefined {
  const digits = /^(\d+)([.,]00?)?$/.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function parseYear(text: string): number | undefined {
  const ordinal = text.replace(/anno|year|[°ºª^]/g, '').trim();
  return findSpelling(YEAR_SPELLINGS, ordinal) ?? parseInteger(ordinal);
}

/** Returns null for a pass without a grade (idoneità). */
function parseGrade(text: string): number | null | undefined {
  const grade = parseInteger(text.replace(/ ?\/ ?30$/, ''));
  if (grade === undefined) return findSpelling(GRADE_SPELLINGS, text);
  return grade >= MIN_GRADE && grade <= MAX_GRADE ? grade : undefined;
}

/** Reads "2026/27" as 2026. It rejects "2026", which two academic years contain. */
function parseAcademicYear(text: string): number | undefined {
  const [, start, end] = /^(?:a\.? ?a\.? ?)?(\d{4}) ?[/–-] ?(\d\d|\d{4})$/.exec(text) ?? [];
  return end && String(Number(start) + 1).endsWith(end) ? Number(start) : undefined;
}

function createCellSchema<Value>(
  messageKey: keyof typeof rowMessages.en.invalidCell,
  parseText: CellParser<Value>,
): z.ZodType<Value, string> {
  const params = mapLocales((locale) => rowMessages[locale].invalidCell[messageKey]);
  return z.string().transform((text, context) => {
    const value = parseText(normalizeText(text));
    if (value !== undefined) return value;
    context.issues.push({ code: 'custom', input: text, params });
    return z.NEVER;
  });
}

export const cellSchemas = {
  academicYear: createCellSchema('academicYear', parseAcademicYear),
  date: createCellSchema('date', parseDate),
  grade: createCellSchema('grade', parseGrade),
  integer: createCellSchema('integer', parseInteger),
  isGraded: createCellSchema('assessment', (text) => findSpelling(IS_GRADED_SPELLINGS, text)),
  role: createCellSchema('role', (text) => findSpelling(ROLE_SPELLINGS, text)),
  studentNumber: z.string().refine((text) => !FORMATTED_NUMBER_PATTERN.test(text), {
    params: mapLocales((locale) => rowMessages[locale].invalidCell.studentNumber),
  }),
  year: createCellSchema('year', parseYear),
};

/** Returns ["PIT2", "TEC2"] for "pit2, tec2". */
export function splitModuleCodes(text: string): string[] {
  return text.toUpperCase().match(/[^\s,;|+]+/g) ?? [];
}

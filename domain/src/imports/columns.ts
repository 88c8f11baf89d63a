import { formatCsv } from '../common/exportFormat';
import type { Locale, Localized } from '../common/locale';

export const IMPORT_KINDS = ['people', 'modules', 'enrolments'] as const;

export type ImportKind = (typeof IMPORT_KINDS)[number];

/** The columns of each kind, in the order of its template. */
export const FIELDS_BY_KIND = {
  people: ['email', 'name', 'surname', 'role', 'year', 'studentNumber', 'programme'],
  modules: ['code', 'title', 'year', 'hours', 'credits', 'teacher', 'prerequisites', 'assessment'],
  enrolments: ['email', 'studentNumber', 'code', 'academicYear', 'grade', 'examDate'],
} as const satisfies Record<ImportKind, string[]>;

export const IMPORT_FIELDS = IMPORT_KINDS.flatMap((kind) => [...FIELDS_BY_KIND[kind]]);

export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The header of each column in a template. */
export const FIELD_HEADERS: Record<ImportField, Localized<string>> = {
  email: { en: 'Email', it: 'Email' },
  name: { en: 'Name', it: 'Nome' },
  surname: { en: 'Surname', it: 'Cognome' },
  role: { en: 'Role', it: 'Ruolo' },
  year: { en: 'Year', it: 'Anno' },
  studentNumber: { en: 'Student number', it: 'Matricola' },
  programme: { en: 'Programme', it: 'Corso di studi' },
  code: { en: 'Module code', it: 'Codice corso' },
  title: { en: 'Title', it: 'Titolo' },
  hours: { en: 'Hours', it: 'Ore' },
  credits: { en: 'Credits', it: 'Crediti' },
  teacher: { en: 'Teacher', it: 'Docente' },
  prerequisites: { en: 'Prerequisites', it: 'Propedeuticità' },
  assessment: { en: 'Assessment', it: 'Valutazione' },
  academicYear: { en: 'Academic year', it: 'Anno accademico' },
  grade: { en: 'Grade', it: 'Voto' },
  examDate: { en: 'Exam date', it: 'Data esame' },
};

/** Returns a CSV file with the header row only, so that no example is imported by mistake. */
export function formatTemplate(kind: ImportKind, locale: Locale): string {
  return formatCsv([FIELDS_BY_KIND[kind].map((field) => FIELD_HEADERS[field][locale])]);
}

/** Returns the file's own header of `field` or, when it has no such column, the template's. */
export function getColumnHeader(
  fileHeaders: Partial<Record<ImportField, string>>,
  field: ImportField,
  locale: Locale,
): string {
  return fileHeaders[field] ?? FIELD_HEADERS[field][locale];
}

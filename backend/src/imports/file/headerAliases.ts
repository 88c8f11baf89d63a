import type { ImportField, ImportKind } from '@cavalletto/domain/imports/columns';

type AliasesByField = Partial<Record<ImportField, string[]>>;

/** Headers that are accepted besides those of the templates. */
export const HEADER_ALIASES: AliasesByField = {
  email: [
    'email address',
    'student email',
    'mail',
    'indirizzo email',
    'email istituzionale',
    'email studente',
    'posta elettronica',
  ],
  name: ['first name', 'given name', 'student name', 'nome studente'],
  surname: ['last name', 'family name', 'cognome studente'],
  year: ['course year', 'year of study', 'anno di corso', 'anno corso'],
  studentNumber: [
    'student no',
    'student id',
    'matr',
    'n matricola',
    'numero matricola',
    'numero di matricola',
  ],
  programme: ['program', 'corso di studio', 'corso di diploma', 'piano di studi'],
  code: ['course code', 'cod corso', 'codice insegnamento', 'codice modulo', 'codice esame'],
  title: ['module title', 'module name', 'denominazione', 'nome corso', 'titolo corso'],
  hours: ['total hours', 'ore totali', 'monte ore'],
  credits: ['ects', 'cfa', 'cfu', 'crediti formativi'],
  teacher: ['teacher email', 'email docente', 'professore', 'insegnante'],
  prerequisites: ['prerequisite', 'prerequisite codes', 'prerequisiti', 'corsi propedeutici'],
  assessment: ['grading', 'tipo di valutazione', 'tipo valutazione', 'tipo esame'],
  academicYear: ['a.a.'],
  grade: ['mark', 'votazione'],
  examDate: ['passed on', 'passed at', 'pass date', 'data dell’esame', 'data superamento'],
};

/** Vaguer headers, which count only when the field has no other column. */
export const SECONDARY_HEADER_ALIASES: Record<ImportKind, AliasesByField> = {
  people: {
    name: ['full name', 'nome completo', 'nominativo', 'nome e cognome', 'cognome e nome'],
  },
  modules: {
    code: ['code', 'codice', 'cod'],
    title: ['name', 'module', 'nome', 'corso', 'insegnamento', 'materia'],
  },
  enrolments: {
    code: ['code', 'codice', 'cod', 'module', 'insegnamento', 'corso'],
    grade: ['result', 'esito', 'valutazione'],
    examDate: ['date', 'data'],
  },
};

import { peopleAccounts } from './peopleAccounts';
import { peopleEnrolments } from './peopleEnrolments';
import { peopleRecords } from './peopleRecords';

const en = {
  ...peopleAccounts.en,
  ...peopleEnrolments.en,
  ...peopleRecords.en,
  overline: 'Academy accounts',
  search: 'Name, email or number',
  sortOrder: 'A to Z',
  progress: '{{percentage}}% done',
  studentNumber: 'No. {{studentNumber}}',
  studentCount_one: '{{count}} student',
  studentCount_other: '{{count}} students',
  filters: {
    all: 'All',
    student: 'Students',
    teacher: 'Teachers',
    staff: 'Office',
    deactivated: 'Deactivated',
    allYears: 'All years',
    allProgrammes: 'All programmes',
  },
  selection: {
    start: 'Select students',
    end: 'Stop selecting',
    count_one: '{{count}} selected',
    count_other: '{{count}} selected',
    selectAll: 'Select all',
    clear: 'Clear',
    tooMany: 'Select at most {{limit}} students at once. Filter by year or programme first.',
  },
  tools: {
    title: 'Enrol and import',
    cohort: { title: 'Enrol a cohort', description: 'A whole year in all its modules' },
    enrol: { title: 'Enrol students', description: 'Choose the students and the modules' },
    importPeople: { title: 'Import people', description: 'From a CSV or Excel file' },
    importEnrolments: { title: 'Import enrolments', description: 'With past grades, from a file' },
  },
  empty: {
    academy: {
      title: 'Just you so far',
      message: 'Start with a teacher, because every module needs one. Then add your students.',
    },
    student: {
      title: 'No students yet',
      message: 'Add a student, then enrol them in their modules.',
      action: 'Add a student',
    },
    teacher: {
      title: 'No teachers yet',
      message: 'Every module and every lesson needs a teacher.',
      action: 'Add a teacher',
    },
    filtered: { title: 'Nobody here', message: 'No account matches these filters.' },
  },
};

const it: typeof en = {
  ...peopleAccounts.it,
  ...peopleEnrolments.it,
  ...peopleRecords.it,
  overline: 'Anagrafica',
  search: 'Nome, email, matricola',
  sortOrder: 'A–Z',
  progress: 'Completato al {{percentage}}%',
  studentNumber: 'Matr. {{studentNumber}}',
  studentCount_one: '{{count}} studente',
  studentCount_other: '{{count}} studenti',
  filters: {
    all: 'Tutti',
    student: 'Studenti',
    teacher: 'Docenti',
    staff: 'Segreteria',
    deactivated: 'Disattivati',
    allYears: 'Tutti gli anni',
    allProgrammes: 'Tutti i corsi di studio',
  },
  selection: {
    start: 'Seleziona studenti',
    end: 'Termina la selezione',
    count_one: '{{count}} selezionato',
    count_other: '{{count}} selezionati',
    selectAll: 'Tutti',
    clear: 'Nessuno',
    tooMany:
      'Seleziona al massimo {{limit}} studenti alla volta. Filtra per anno o corso di studio.',
  },
  tools: {
    title: 'Iscrivi e importa',
    cohort: { title: 'Iscrivi una coorte', description: 'Un intero anno a tutti i suoi corsi' },
    enrol: { title: 'Iscrivi studenti', description: 'Scegli gli studenti e i corsi' },
    importPeople: { title: 'Importa persone', description: 'Da un file CSV o Excel' },
    importEnrolments: {
      title: 'Importa iscrizioni',
      description: 'Con i voti pregressi, da un file',
    },
  },
  empty: {
    academy: {
      title: 'Per ora ci sei solo tu',
      message:
        'Comincia da un docente, perché ogni corso ne richiede uno. Poi aggiungi gli studenti.',
    },
    student: {
      title: 'Ancora nessuno studente',
      message: 'Aggiungi uno studente, poi iscrivilo ai suoi corsi.',
      action: 'Aggiungi uno studente',
    },
    teacher: {
      title: 'Ancora nessun docente',
      message: 'Ogni corso e ogni lezione richiedono un docente.',
      action: 'Aggiungi un docente',
    },
    filtered: {
      title: 'Qui non c’è nessuno',
      message: 'Nessun account corrisponde a questi filtri.',
    },
  },
};

export const people = { en, it };

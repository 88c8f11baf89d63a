const en = {
  yearRequired: 'Choose the student’s year.',
  emailTaken: (fullName: string) => `${fullName} already has this email address.`,
  studentNumberTaken: (fullName: string) => `${fullName} already has this student number.`,
  programmeArchived: (name: string) => `${name} is archived. Choose another programme.`,
  lastStaff: 'The academy needs at least one active staff account. Add another one first.',
  notActiveStudent: (fullName: string) => `${fullName} is not an active student.`,
  moduleArchived: (title: string) => `${title} is archived and takes no enrolments.`,
  tooManyEnrolments: (limit: string) => `Create at most ${limit} enrolments at a time.`,
  periodOrder: 'The last day cannot be before the first.',
  passedEnrolment: 'This module is passed. Undo the pass before removing the enrolment.',
  passedAtExam: 'This pass comes from an exam session. Correct the outcome in its roster.',
  alreadyPassed: 'This module is already passed. To correct the pass, give a reason.',
  gradeRequired: 'Choose a grade.',
  gradeNotAllowed: 'This module is pass/fail and takes no grade.',
  futurePassDate: 'The date cannot be in the future.',
};

const it: typeof en = {
  yearRequired: 'Scegli l’anno di corso.',
  emailTaken: (fullName) => `Questo indirizzo email è già di ${fullName}.`,
  studentNumberTaken: (fullName) => `Questa matricola è già di ${fullName}.`,
  programmeArchived: (name) => `${name} è in archivio. Scegli un altro corso di studio.`,
  lastStaff: 'Serve almeno un account di segreteria attivo. Aggiungine prima un altro.',
  notActiveStudent: (fullName) => `${fullName} non ha un account studente attivo.`,
  moduleArchived: (title) => `Il corso ${title} è in archivio e non accetta iscrizioni.`,
  tooManyEnrolments: (limit) => `Crea al massimo ${limit} iscrizioni alla volta.`,
  periodOrder: 'L’ultimo giorno non può precedere il primo.',
  passedEnrolment: 'Il corso è superato. Annulla il superamento prima di rimuovere l’iscrizione.',
  passedAtExam:
    'Il corso è stato superato a un appello. Correggi l’esito nell’elenco degli iscritti.',
  alreadyPassed: 'Il corso risulta già superato. Per correggerlo indica un motivo.',
  gradeRequired: 'Scegli un voto.',
  gradeNotAllowed: 'Questo corso prevede l’idoneità, senza voto.',
  futurePassDate: 'La data non può essere nel futuro.',
};

export const peopleMessages = { en, it };

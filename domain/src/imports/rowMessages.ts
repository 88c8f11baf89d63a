const en = {
  invalidCell: {
    academicYear: 'Write the academic year as 2026/27.',
    assessment: 'Write “graded” or “pass/fail”.',
    date: 'Write a real date as day/month/year, such as 25/06/2026.',
    grade: 'Write a grade from 18 to 30, 30L or idoneo. Leave it blank for a module in progress.',
    integer: 'Write a whole number, without separators.',
    role: 'Write “student”, “teacher” or “staff”.',
    studentNumber: 'The spreadsheet has reformatted this number. Format the column as text.',
    year: 'Write the year as 2, 2° or II.',
  },
  roles: { student: 'Student', teacher: 'Teacher', staff: 'Office' },
  graded: 'Graded',
  ungraded: 'Pass/fail',
  extraCells:
    'The row has more cells than the header. Put text that contains a separator in quotes.',
  repeatedRow: (rowNumber: number) => `Repeats row ${rowNumber}.`,
  conflictingRow: (rowNumber: number) =>
    `Also in row ${rowNumber}, with different details. Keep only one of the rows.`,
  nameRequired: 'A new person needs a name and a surname.',
  roleDiffers: (storedRole: string) =>
    `This person’s role is ${storedRole}. An import never changes a role: change it in People.`,
  unknownProgramme: 'No programme has this name. Add it in Modules first.',
  unknownTeacher: 'No teacher has this email or name. Import people first.',
  ambiguousTeacher: 'Several teachers have this name. Write the email instead.',
  unknownPrerequisite: (code: string) =>
    `${code} is not the code of an existing module or of an accepted row.`,
  studentRequired: 'Write the student’s email or student number.',
  unknownEmail: 'Nobody has this email. Import people first.',
  unknownStudentNumber: 'Nobody has this number. Check its leading zeros, or import people first.',
  studentNumberDiffers: (fullName: string, storedNumber: string) =>
    `The email belongs to ${fullName}, whose number is ${storedNumber}.`,
  unknownModule: 'No module has this code. Import modules first.',
  examDateRequired: 'A grade needs the date of its exam.',
  gradeRequired: 'The row has an exam date but no grade. Add the grade, or clear the date.',
  gradeDiffers: (storedGrade: string) =>
    `The recorded grade is ${storedGrade}. An import never changes a grade.`,
  examDateDiffers: (storedDate: string) =>
    `The pass is recorded on ${storedDate}. An import never changes a pass.`,
  examReserved:
    'The student is booked or waiting for this exam. Record the pass in People, which also cancels the booking.',
};

const it: typeof en = {
  invalidCell: {
    academicYear: 'Scrivi l’anno accademico come 2026/27.',
    assessment: 'Scrivi “voto” o “idoneità”.',
    date: 'Scrivi una data esistente come giorno/mese/anno, ad esempio 25/06/2026.',
    grade: 'Scrivi un voto da 18 a 30, 30L o idoneo. Lascia vuoto se l’esame è da sostenere.',
    integer: 'Scrivi un numero intero, senza separatori.',
    role: 'Scrivi “studente”, “docente” o “segreteria”.',
    studentNumber:
      'Il foglio di calcolo ha alterato questa matricola. Formatta la colonna come testo.',
    year: 'Scrivi l’anno come 2, 2° o II.',
  },
  roles: { student: 'Studente', teacher: 'Docente', staff: 'Segreteria' },
  graded: 'Voto',
  ungraded: 'Idoneità',
  extraCells:
    'La riga ha più celle dell’intestazione. Metti tra virgolette i testi che contengono un separatore.',
  repeatedRow: (rowNumber) => `Ripete la riga ${rowNumber}.`,
  conflictingRow: (rowNumber) =>
    `Compare anche alla riga ${rowNumber}, con dati diversi. Tieni una sola delle righe.`,
  nameRequired: 'Per una nuova persona servono nome e cognome.',
  roleDiffers: (storedRole) =>
    `Il ruolo di questa persona è ${storedRole}. L’importazione non cambia mai un ruolo: modificalo in Persone.`,
  unknownProgramme: 'Nessun corso di studi ha questo nome. Aggiungilo prima in Corsi.',
  unknownTeacher: 'Nessun docente ha questa email o questo nome. Importa prima le persone.',
  ambiguousTeacher: 'Più docenti hanno questo nome. Scrivi l’email.',
  unknownPrerequisite: (code) =>
    `${code} non è il codice di un corso esistente né di una riga accettata.`,
  studentRequired: 'Scrivi l’email o la matricola dello studente.',
  unknownEmail: 'Nessuno ha questa email. Importa prima le persone.',
  unknownStudentNumber:
    'Nessuno ha questa matricola. Controlla gli zeri iniziali, oppure importa prima le persone.',
  studentNumberDiffers: (fullName, storedNumber) =>
    `L’email è di ${fullName}, che ha la matricola ${storedNumber}.`,
  unknownModule: 'Nessun corso ha questo codice. Importa prima i corsi.',
  examDateRequired: 'Con il voto serve la data dell’esame.',
  gradeRequired: 'C’è la data dell’esame ma non il voto. Aggiungi il voto o cancella la data.',
  gradeDiffers: (storedGrade) =>
    `Il voto registrato è ${storedGrade}. L’importazione non cambia mai un voto.`,
  examDateDiffers: (storedDate) =>
    `L’esame risulta superato in data ${storedDate}. L’importazione non cambia mai un esito.`,
  examReserved:
    'Lo studente è prenotato o in lista d’attesa per questo esame. Registra il superamento in Persone: annulla anche la prenotazione.',
};

/** Texts of the result of one row. */
export const rowMessages = { en, it };

const en = {
  opensTooLate: 'Booking must open before it closes.',
  closesTooLate: 'Booking must close by the start of the exam.',
  seatsBelowBooked: (bookedCount: number) =>
    `${bookedCount} students are booked. Enter ${bookedCount} or more.`,
  moduleLocked: 'An exam session with bookings keeps its module.',
  archived: (name: string) => `${name} is archived.`,
  sessionHeld: 'This exam session already has outcomes.',
  deadlinePassed: (date: string) => `The deadline passed on ${date}. Move it to reopen booking.`,
  bookingCancelled: 'This booking was cancelled.',
  gradeRequired: 'Choose a grade from 18 to 30 e lode.',
  gradeNotAllowed: 'Only a pass in a graded module has a grade.',
  reasonRequired: 'An outcome is already recorded. Open it again to correct it with a reason.',
  notEnrolled: 'This student is no longer enrolled in the module. Enrol them first.',
};

const it: typeof en = {
  opensTooLate: 'L’apertura deve precedere la chiusura.',
  closesTooLate: 'Le prenotazioni devono chiudere entro l’inizio dell’esame.',
  seatsBelowBooked: (bookedCount) =>
    `Ci sono ${bookedCount} prenotati. Inserisci almeno ${bookedCount}.`,
  moduleLocked: 'Un appello con prenotazioni non può cambiare corso.',
  archived: (name) => `${name} è in archivio.`,
  sessionHeld: 'Questo appello ha già degli esiti.',
  deadlinePassed: (date) => `Il termine è scaduto ${date}. Spostalo per riaprire le prenotazioni.`,
  bookingCancelled: 'Questa prenotazione è stata annullata.',
  gradeRequired: 'Scegli un voto da 18 a 30 e lode.',
  gradeNotAllowed: 'Il voto si assegna solo a un esame superato di un corso con voto.',
  reasonRequired: 'C’è già un esito. Riaprilo per correggerlo indicando il motivo.',
  notEnrolled: 'L’iscrizione al corso non esiste più. Ripristinala prima di continuare.',
};

export const managementMessages = { en, it };

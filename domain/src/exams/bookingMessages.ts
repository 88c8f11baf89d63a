const en = {
  notEnrolled: (moduleTitle: string) =>
    `You are not enrolled in ${moduleTitle}. Ask the office to enrol you.`,
  alreadyPassed: (moduleTitle: string) => `You have already passed ${moduleTitle}.`,
  prerequisitesMissing: (moduleTitles: string) =>
    `Prerequisite missing: pass ${moduleTitles} first.`,
  attendanceTooLow: (actualPct: number, requiredPct: number) =>
    `Your attendance is ${actualPct}%, and this exam needs ${requiredPct}%.`,
  opensOn: (date: string) => `Booking opens on ${date}.`,
  closedOn: (date: string) => `Booking closed on ${date}.`,
  closedByOffice: 'The office has closed booking for this session.',
  sessionCancelled: 'This exam session was cancelled.',
  noSeats: 'No seats left',
  duplicate: (moduleTitle: string) => `You already have a booking for ${moduleTitle}.`,
  duplicateOn: (moduleTitle: string, date: string) =>
    `You already have a booking for ${moduleTitle} on ${date}.`,
  requestConflict: 'This request was already used. Start the booking again.',
  cancellationClosed: (date: string) => `Cancellations closed on ${date}. Contact the office.`,
  nothingToMove: 'You have no booking on another date to move.',
  moveClosed: (date: string) => `Your booking could be changed until ${date}. You keep it.`,
  outcomeRecorded: 'This booking already has an outcome.',
};

const it: typeof en = {
  notEnrolled: (moduleTitle) =>
    `Non risulta la tua iscrizione a ${moduleTitle}. Rivolgiti alla segreteria.`,
  alreadyPassed: (moduleTitle) => `Hai già superato ${moduleTitle}.`,
  prerequisitesMissing: (moduleTitles) => `Propedeuticità mancante: supera prima ${moduleTitles}.`,
  attendanceTooLow: (actualPct, requiredPct) =>
    `La tua frequenza è ${actualPct}%, e per questo esame serve ${requiredPct}%.`,
  opensOn: (date) => `Le prenotazioni aprono ${date}.`,
  closedOn: (date) => `Le prenotazioni si sono chiuse ${date}.`,
  closedByOffice: 'La segreteria ha chiuso le prenotazioni per questo appello.',
  sessionCancelled: 'Questo appello è stato annullato.',
  noSeats: 'Posti esauriti',
  duplicate: (moduleTitle) => `Hai già una prenotazione per ${moduleTitle}.`,
  duplicateOn: (moduleTitle, date) => `Hai già una prenotazione per ${moduleTitle}: ${date}.`,
  requestConflict: 'Questa richiesta è già stata usata. Ripeti la prenotazione.',
  cancellationClosed: (date) => `Si poteva annullare fino a ${date}. Contatta la segreteria.`,
  nothingToMove: 'Non hai una prenotazione in un’altra data da spostare.',
  moveClosed: (date) => `La tua prenotazione si poteva spostare fino a ${date}. Resta valida.`,
  outcomeRecorded: 'Questa prenotazione ha già un esito.',
};

export const bookingMessages = { en, it };

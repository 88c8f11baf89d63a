const en = {
  seatsAvailable: 'A seat has just become free. Book it now.',
  alreadyWaiting: (date: string) =>
    `You are already on the waiting list for ${date}. Leave it to join this one.`,
  endedTitle: (moduleTitle: string) => `Waiting list closed: ${moduleTitle}`,
  noSeatFreed: (date: string) => `No seat became free for ${date}. Look for another date in Exams.`,
  sessionCancelled: (date: string) => `The exam session of ${date} was cancelled.`,
  removedTitle: (moduleTitle: string) => `Removed from the waiting list: ${moduleTitle}`,
  removedBody: (reason: string) =>
    `A seat became free, but it could not be booked for you. ${reason}`,
};

const it: typeof en = {
  seatsAvailable: 'Si è appena liberato un posto. Prenotalo ora.',
  alreadyWaiting: (date) =>
    `Sei già in lista d’attesa per ${date}. Lasciala per entrare in questa.`,
  endedTitle: (moduleTitle) => `Lista d’attesa chiusa: ${moduleTitle}`,
  noSeatFreed: (date) => `Non si sono liberati posti per ${date}. Cerca un’altra data in Esami.`,
  sessionCancelled: (date) => `L’appello di ${date} è stato annullato.`,
  removedTitle: (moduleTitle) => `Non sei più in lista d’attesa: ${moduleTitle}`,
  removedBody: (reason) =>
    `Si è liberato un posto, ma non è stato possibile assegnartelo. ${reason}`,
};

export const waitlistMessages = { en, it };

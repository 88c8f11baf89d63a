const en = {
  greeting: (fullName: string) => `Dear ${fullName},`,
  when: 'When',
  where: 'Where',
  cancelUntil: 'Cancel until',
  calendarUpdate:
    'Open the attached event to put this exam in your calendar. If the exam changes, we will send an update.',
  calendarRemoval: 'Open the attached event to remove this exam from your calendar.',
  footer:
    'This is an automatic message. Replying to it, or to the calendar event, changes nothing: exams are managed in the Cavalletto app.',
  attachmentName: 'exam.ics',
};

const it: typeof en = {
  greeting: (fullName) => `Gentile ${fullName},`,
  when: 'Quando',
  where: 'Dove',
  cancelUntil: 'Annullabile fino a',
  calendarUpdate:
    'Apri l’evento allegato per avere l’esame nel tuo calendario. Se l’appello cambia, ti invieremo un aggiornamento.',
  calendarRemoval: 'Apri l’evento allegato per rimuovere l’esame dal tuo calendario.',
  footer:
    'Questo è un messaggio automatico. Rispondere al messaggio o all’evento non ha effetto: gli appelli si gestiscono nell’app Cavalletto.',
  attachmentName: 'esame.ics',
};

export const emailMessages = { en, it };

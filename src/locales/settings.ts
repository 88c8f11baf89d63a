const en = {
  title: 'Settings',
  language: 'Language',
  signOutTitle: 'Sign out?',
  signOutConfirm: 'Sign out of this phone',
  signOutMessage:
    'Your saved timetable and your exam reminders are removed from this phone. Your bookings stay.',
  signOutStaffMessage:
    'Your saved timetable and notices are removed from this phone, and it stops getting notifications.',
  channels: { notices: 'Notices and confirmations', reminders: 'Exam reminders' },
  permission: {
    undetermined: {
      title: 'Hear about changes first',
      student: 'Get a reminder before each exam, and a notification when a lesson moves.',
      staff: 'Get a notification when a lesson or an exam moves, or the office has news.',
      action: 'Turn on notifications',
    },
    denied: {
      title: 'Notifications off',
      student: 'You will not get exam reminders or room changes. Notices still lists everything.',
      staff: 'You will not be told when something changes. Notices still lists everything.',
      action: 'Open system settings',
    },
  },
  categories: {
    title: 'Notify me about',
    timetable: 'Timetable',
    office: 'Office',
    deadline: 'Deadlines',
    event: 'Events',
    course: 'Courses',
    note: 'Bookings, exam changes and results cannot be muted. Anything you mute still appears in Notices.',
  },
  reminder: {
    title: 'Exam reminder',
    sheetTitle: 'Remind me of each exam',
    hoursBefore_one: '{{count}} hour before',
    hoursBefore_other: '{{count}} hours before',
    daysBefore: '{{dayCount}} days before',
    scheduled: 'Reminder set',
    pending: 'Setting the reminder…',
    none: 'No reminder',
    tooLate: 'The exam is too close for a reminder {{timing}}.',
    failed: 'This phone could not set it. Add the exam to your calendar.',
    undetermined: 'Turn on notifications to be reminded {{timing}} and told of any change.',
    denied: 'Notifications are off for Cavalletto.',
    changeHint: 'Changes the timing of exam reminders',
  },
  confirmationSent: 'Confirmation on its way',
  calendar: {
    add: 'Add to calendar',
    saved: 'Added to your calendar',
    denied: 'Allow calendar access in the system settings, then try again.',
    failed: 'No calendar app could be opened.',
  },
};

const it: typeof en = {
  title: 'Impostazioni',
  language: 'Lingua',
  signOutTitle: 'Vuoi uscire?',
  signOutConfirm: 'Esci da questo telefono',
  signOutMessage:
    'L’orario salvato e i promemoria degli esami vengono rimossi da questo telefono. Le prenotazioni restano.',
  signOutStaffMessage:
    'L’orario e gli avvisi salvati vengono rimossi da questo telefono, che non riceverà più notifiche.',
  channels: { notices: 'Avvisi e conferme', reminders: 'Promemoria degli esami' },
  permission: {
    undetermined: {
      title: 'Non perdere le novità',
      student: 'Ricevi un promemoria prima di ogni esame e una notifica se una lezione cambia.',
      staff:
        'Ricevi una notifica se una lezione o un appello cambia, o se la segreteria ha novità.',
      action: 'Attiva le notifiche',
    },
    denied: {
      title: 'Notifiche disattivate',
      student:
        'Non riceverai promemoria degli esami né cambi d’aula. Trovi sempre tutto in Avvisi.',
      staff: 'Non ti avviseremo quando qualcosa cambia. Trovi sempre tutto in Avvisi.',
      action: 'Apri le impostazioni',
    },
  },
  categories: {
    title: 'Ricevi notifiche per',
    timetable: 'Orario',
    office: 'Segreteria',
    deadline: 'Scadenze',
    event: 'Eventi',
    course: 'Corsi',
    note: 'Prenotazioni, modifiche agli appelli ed esiti non si possono silenziare. Ciò che silenzi resta in Avvisi.',
  },
  reminder: {
    title: 'Promemoria esami',
    sheetTitle: 'Ricordami ogni esame',
    hoursBefore_one: '{{count}} ora prima',
    hoursBefore_other: '{{count}} ore prima',
    daysBefore: '{{dayCount}} giorni prima',
    scheduled: 'Promemoria attivo',
    pending: 'Imposto il promemoria…',
    none: 'Nessun promemoria',
    tooLate: 'L’esame è troppo vicino per un promemoria {{timing}}.',
    failed: 'Il telefono non è riuscito a impostarlo. Aggiungi l’esame al calendario.',
    undetermined:
      'Attiva le notifiche per avere un promemoria {{timing}} e sapere se l’appello cambia.',
    denied: 'Le notifiche di Cavalletto sono disattivate.',
    changeHint: 'Cambia l’anticipo dei promemoria degli esami',
  },
  confirmationSent: 'Conferma in arrivo',
  calendar: {
    add: 'Aggiungi al calendario',
    saved: 'Aggiunto al calendario',
    denied: 'Consenti l’accesso al calendario nelle impostazioni di sistema, poi riprova.',
    failed: 'Impossibile aprire un’app di calendario.',
  },
};

export const settings = { en, it };

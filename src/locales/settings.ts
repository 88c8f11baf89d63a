const en = {
  title: 'Settings',
  language: 'Language',
  signOutTitle: 'Sign out?',
  signOutConfirm: 'Sign out of this phone',
  signOutMessage:
    'Your saved timetable and your exam reminders are removed from this phone. Your bookings stay.',
};

const it: typeof en = {
  title: 'Impostazioni',
  language: 'Lingua',
  signOutTitle: 'Vuoi uscire?',
  signOutConfirm: 'Esci da questo telefono',
  signOutMessage:
    'L’orario salvato e i promemoria degli esami vengono rimossi da questo telefono. Le prenotazioni restano.',
};

export const settings = { en, it };

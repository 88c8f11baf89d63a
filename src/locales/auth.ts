const en = {
  tagline: 'Lessons, exams and notices.\nYour academy, in one place.',
  signIn: 'Sign in with academy account',
  offline: 'You are offline. Go online to sign in.',
  signOut: 'Sign out',
};

const it: typeof en = {
  tagline: 'Lezioni, esami e avvisi.\nLa tua accademia, in un solo posto.',
  signIn: 'Accedi con l’account d’istituto',
  offline: 'Sei offline. Torna online per accedere.',
  signOut: 'Esci',
};

export const auth = { en, it };

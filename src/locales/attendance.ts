const en = {
  present: 'Present',
  absent: 'Absent',
  yourAttendance: 'Your attendance',
  actions: {
    register: 'Register attendance',
    registerOffline: 'Go online to register',
    present: 'You are marked present',
    open: 'Open attendance',
    showCode: 'Show the code',
    take: 'Take attendance',
    openOffline: 'Go online to take attendance',
    correct: 'Correct',
    correctLabel: 'Correct attendance',
  },
  record: {
    none: 'Not registered',
    code: 'Code · {{time}}',
    markedPresent: 'Marked present',
    markedAbsent: 'Marked absent',
  },
  lesson: {
    ofTotalPresent: 'of {{total}} present',
    showAll: 'Show all {{total}} students',
    neverTaken: 'Attendance was not taken.',
    deadline: 'You can make changes until {{date}}, 7 days after the lesson.',
    emptyMessage: 'No student is enrolled for this lesson. The office enrols students from People.',
  },
  pending: {
    link_one: '{{count}} lesson without attendance',
    link_other: '{{count}} lessons without attendance',
    linkOverflow: 'Over {{count}} lessons without attendance',
    consequence: 'Until it is, every student counts as absent.',
  },
};

const it: typeof en = {
  present: 'Presente',
  absent: 'Assente',
  yourAttendance: 'La tua frequenza',
  actions: {
    register: 'Registra presenza',
    registerOffline: 'Torna online per registrarti',
    present: 'Risulti presente',
    open: 'Apri le presenze',
    showCode: 'Mostra il codice',
    take: 'Rileva le presenze',
    openOffline: 'Torna online per le presenze',
    correct: 'Correggi',
    correctLabel: 'Correggi le presenze',
  },
  record: {
    none: 'Nessuna registrazione',
    code: 'Codice · {{time}}',
    markedPresent: 'Presenza segnata',
    markedAbsent: 'Assenza segnata',
  },
  lesson: {
    ofTotalPresent: 'su {{total}} presenti',
    showAll: 'Mostra tutti gli studenti ({{total}})',
    neverTaken: 'Presenze non rilevate.',
    deadline: 'Puoi fare modifiche fino a {{date}}, 7 giorni dopo la lezione.',
    emptyMessage:
      'Nessuno studente è iscritto per questa lezione. La segreteria li iscrive da Persone.',
  },
  pending: {
    link_one: '{{count}} lezione senza presenze',
    link_other: '{{count}} lezioni senza presenze',
    linkOverflow: 'Oltre {{count}} lezioni senza presenze',
    consequence: 'Finché mancano, tutti gli studenti risultano assenti.',
  },
};

export const attendance = { en, it };

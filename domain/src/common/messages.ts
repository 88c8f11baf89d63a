const en = {
  unauthenticated: 'Your session has ended. Sign in again.',
  accountNotEnabled: 'Account not enabled, contact the office.',
  forbidden: 'Your account is not allowed to do this.',
  notFound: 'This item no longer exists.',
  editConflict: 'Someone else changed this while you were editing. Reopen it to see their version.',
  timeout: 'The request took too long and nothing was changed.',
};

const it: typeof en = {
  unauthenticated: 'La sessione è terminata. Accedi di nuovo.',
  accountNotEnabled: 'Account non abilitato, contatta la segreteria.',
  forbidden: 'Il tuo account non può eseguire questa operazione.',
  notFound: 'Questo elemento non esiste più.',
  editConflict:
    'Qualcun altro lo ha modificato nel frattempo. Riaprilo per vedere la sua versione.',
  timeout: 'La richiesta ha impiegato troppo tempo e non è stato modificato nulla.',
};

export const commonMessages = { en, it };

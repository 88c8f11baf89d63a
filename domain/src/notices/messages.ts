const en = {
  audienceRequired: 'Choose who receives this notice.',
  ownModulesOnly: 'You can write only to the modules that you teach.',
  courseCategoryOnly: 'Teachers can send course notices only.',
  authorOnly: 'Only the person who sent a notice can withdraw it.',
  alreadySent:
    'Your earlier attempt was sent, without these changes. Send again to post this version as a second notice.',
};

const it: typeof en = {
  audienceRequired: 'Scegli chi riceve questo avviso.',
  ownModulesOnly: 'Puoi scrivere solo ai corsi in cui insegni.',
  courseCategoryOnly: 'I docenti possono inviare solo avvisi di corso.',
  authorOnly: 'Solo chi ha inviato un avviso può ritirarlo.',
  alreadySent:
    'Il tentativo precedente è stato inviato, senza queste modifiche. Invia di nuovo per pubblicare questa versione come secondo avviso.',
};

export const noticeMessages = { en, it };

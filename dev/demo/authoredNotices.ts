import { formatDate } from '@cavalletto/domain/common/formatDate';
import { buildAuthoredNotice } from '@cavalletto/domain/notices/authoredNotice';
import type { NoticeDraft } from '@cavalletto/domain/notices/callables';
import type { Notice } from '@cavalletto/domain/notices/types';
import { getRelativeTime, getRelativeWorkingTime } from './getRelativeTime';
import { STAFF_ID } from './people';

/** By default the office writes to everyone. */
type DemoDraft = Pick<Notice, 'id' | 'category' | 'title' | 'body' | 'createdAt'> &
  Partial<NoticeDraft> & { authorId?: string };

function createDrafts(now: number): DemoDraft[] {
  const showDate = formatDate(getRelativeWorkingTime(now, 21, '18:00'), 'longDate', 'it');
  return [
    {
      id: 'canvas',
      authorId: 'elena-conti',
      audience: 'module',
      audienceValue: 'PIT2',
      category: 'course',
      title: 'Portate una tela 50 × 70 preparata',
      body: 'Iniziamo lo studio dal vero a olio. I cavalletti si assegnano all’ingresso.\n\nServono anche:\n– terra d’ombra, ocra gialla e bianco di titanio\n– tre pennelli piatti di setola\n– stracci e un barattolo con coperchio',
      createdAt: getRelativeTime(now, -1, '17:20'),
    },
    {
      id: 'student-show',
      category: 'event',
      title: 'Mostra degli studenti: inaugurazione',
      body: `Vi aspettiamo ${showDate} alle 18:00 nel chiostro. Gli ospiti sono benvenuti.`,
      createdAt: getRelativeTime(now, -1, '11:05'),
    },
    {
      id: 'office-hours',
      category: 'office',
      title: 'Nuovi orari della segreteria',
      body: 'Lo sportello è aperto dal lunedì al giovedì, dalle 9:30 alle 12:30. Il venerdì si riceve su appuntamento.',
      createdAt: getRelativeWorkingTime(now, -3, '09:30'),
    },
    {
      id: 'erasmus',
      audience: 'year',
      audienceValue: '2',
      category: 'deadline',
      title: 'Bando Erasmus+: ultime due settimane',
      body: 'Consegnate domanda e portfolio in segreteria. Sono disponibili dodici borse per il prossimo anno.\n\nIl bando e l’elenco delle sedi sono su https://accademia.example/erasmus.',
      createdAt: getRelativeWorkingTime(now, -5, '10:15'),
    },
    {
      id: 'zinc-plates',
      authorId: 'irene-fabbri',
      audience: 'module',
      audienceValue: 'INC',
      category: 'course',
      title: 'Le lastre di zinco sono arrivate',
      body: 'Ritiratele in Stamperia prima della lezione. Servono guanti e grembiule.',
      createdAt: getRelativeWorkingTime(now, -8, '15:40'),
    },
    {
      id: 'thesis-reviews',
      authorId: 'elena-conti',
      audience: 'module',
      audienceValue: 'PIT3',
      category: 'course',
      title: 'Revisioni individuali dei progetti',
      body: 'Il foglio per prenotare il proprio turno è sulla porta del laboratorio. Portate bozzetti e diario di lavoro.',
      createdAt: getRelativeWorkingTime(now, -9, '12:10'),
    },
    {
      id: 'restoration-talk',
      category: 'event',
      title: 'Incontro: restaurare un affresco',
      body: 'Due restauratrici raccontano un anno di cantiere, dai ponteggi al ritocco. Aula Magna, ingresso libero.',
      createdAt: getRelativeWorkingTime(now, -12, '14:45'),
    },
    {
      id: 'thesis-request',
      audience: 'year',
      audienceValue: '3',
      category: 'deadline',
      title: 'Domanda di tesi per la sessione estiva',
      body: 'Il modulo, firmato dal relatore, va consegnato in segreteria entro la fine del mese.',
      createdAt: getRelativeWorkingTime(now, -15, '09:05'),
    },
    {
      id: 'anatomy-plates',
      authorId: 'davide-marino',
      audience: 'module',
      audienceValue: 'ANA2',
      category: 'course',
      title: 'Tavole di miologia da consegnare',
      body: 'Sei tavole 35 × 50 sull’arto superiore, a matita o sanguigna. Le correggiamo insieme in aula.',
      createdAt: getRelativeWorkingTime(now, -19, '18:30'),
    },
    {
      id: 'tuition',
      category: 'deadline',
      title: 'Seconda rata dei contributi',
      body: 'L’avviso di pagamento è pronto. Chi ha aggiornato l’ISEE trova l’importo già ricalcolato.',
      createdAt: getRelativeWorkingTime(now, -23, '08:50'),
    },
    {
      id: 'drying-racks',
      authorId: 'elena-conti',
      audience: 'module',
      audienceValue: 'PIT2',
      category: 'course',
      title: 'Liberate le rastrelliere',
      body: 'Ritirate le tele asciutte e scrivete nome e anno sul telaio di quelle che restano.',
      createdAt: getRelativeWorkingTime(now, -33, '13:15'),
    },
  ];
}

export function createAuthoredNotices(now: number): Notice[] {
  return createDrafts(now).map(({ authorId = STAFF_ID, createdAt, ...draft }) =>
    buildAuthoredNotice({ audience: 'all', audienceValue: null, ...draft }, authorId, createdAt),
  );
}

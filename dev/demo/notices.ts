import { buildDeepLink } from '@cavalletto/domain/common/deepLinks';
import { formatDate } from '@cavalletto/domain/common/formatDate';
import { HOUR_MS, MINUTE_MS } from '@cavalletto/domain/common/time';
import { buildSystemNotice, getAudienceKey } from '@cavalletto/domain/notices/systemNotice';
import type { Notice, NoticeAudience } from '@cavalletto/domain/notices/types';
import { getRelativeTime, getRelativeWorkingTime } from './getRelativeTime';
import { getLessonId } from './lessons';
import { STAFF_ID } from './people';

type AuthoredFields = Pick<Notice, 'id' | 'category' | 'title' | 'body' | 'createdAt'> &
  Partial<NoticeAudience & Pick<Notice, 'authorId'>>;

function createAuthoredNotice(fields: AuthoredFields): Notice {
  const notice = { authorId: STAFF_ID, audience: 'all' as const, audienceValue: null, ...fields };
  return {
    ...notice,
    audienceKey: getAudienceKey(notice),
    pushCategory: notice.category,
    translations: null,
    deepLink: null,
    examEvent: null,
  };
}

function createTimetableNotices(now: number): Notice[] {
  const textsByModuleId = {
    ANA2: {
      en: {
        title: 'Anatomia artistica 2 has moved',
        body: 'At 14:00: Gipsoteca instead of Aula 4.',
      },
      it: {
        title: 'Anatomia artistica 2 cambia aula',
        body: 'Alle 14:00: Gipsoteca invece di Aula 4.',
      },
    },
    EST: {
      en: { title: 'Estetica is cancelled', body: 'The lesson at 16:30 will not take place.' },
      it: { title: 'Lezione annullata: Estetica', body: 'La lezione delle 16:30 non si terrà.' },
    },
  };
  return Object.entries(textsByModuleId).map(([moduleId, texts], index) =>
    buildSystemNotice(
      {
        id: `timetable-${moduleId}`,
        audience: 'module',
        audienceValue: moduleId,
        category: 'timetable',
        deepLink: buildDeepLink('LessonDetail', getLessonId(moduleId, now)),
        createdAt: now - 25 * MINUTE_MS - index * HOUR_MS,
      },
      (locale) => texts[locale],
    ),
  );
}

export function createNotices(now: number): Notice[] {
  const showDate = formatDate(getRelativeWorkingTime(now, 21, '18:00'), 'longDate', 'it');
  const authoredNotices: AuthoredFields[] = [
    {
      id: 'canvas',
      authorId: 'elena-conti',
      audience: 'module',
      audienceValue: 'PIT2',
      category: 'course',
      title: 'Portate una tela preparata 50 × 70',
      body: 'Iniziamo lo studio dal vero a olio. I cavalletti si assegnano all’ingresso.',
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
      createdAt: getRelativeTime(now, -3, '09:30'),
    },
    {
      id: 'erasmus',
      audience: 'year',
      audienceValue: '2',
      category: 'deadline',
      title: 'Bando Erasmus+: ultime due settimane',
      body: 'Consegnate domanda e portfolio in segreteria. Sono disponibili dodici borse per il prossimo anno.',
      createdAt: getRelativeTime(now, -5, '10:15'),
    },
    {
      id: 'zinc-plates',
      authorId: 'irene-fabbri',
      audience: 'module',
      audienceValue: 'INC',
      category: 'course',
      title: 'Le lastre di zinco sono arrivate',
      body: 'Ritiratele in Stamperia prima della lezione. Servono guanti e grembiule.',
      createdAt: getRelativeTime(now, -8, '15:40'),
    },
  ];
  return [...createTimetableNotices(now), ...authoredNotices.map(createAuthoredNotice)];
}

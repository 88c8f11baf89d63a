import { buildDeepLink } from '../common/deepLinks';
import { formatDate } from '../common/formatDate';
import { HOUR_MS } from '../common/time';
import { buildSystemNotice } from '../notices/systemNotice';
import type { Notice } from '../notices/types';
import type { BookingCheckInput } from './bookingChecks';
import type { ExamSession } from './types';

export const DEADLINE_NOTICE_LEAD_TIME_MS = 48 * HOUR_MS;

const en = {
  title: (moduleTitle: string) => `Booking closes soon: ${moduleTitle}`,
  body: (deadline: string, examDate: string) =>
    `Book by ${deadline} to sit the exam on ${examDate}. You meet every requirement.`,
};

const it: typeof en = {
  title: (moduleTitle) => `Prenotazioni in chiusura: ${moduleTitle}`,
  body: (deadline, examDate) =>
    `Prenota entro ${deadline} per l’appello di ${examDate}. Hai tutti i requisiti.`,
};

const messages = { en, it };

/** The id includes `bookingClosesAt`, so a student gets one notice for each value of the deadline. */
export function getDeadlineNoticeId(session: ExamSession, studentId: string): string {
  return `deadline_${session.id}_${session.bookingClosesAt}_${studentId}`;
}

export function buildDeadlineNotice(
  { session, module, now }: BookingCheckInput,
  studentId: string,
): Notice {
  return buildSystemNotice(
    {
      id: getDeadlineNoticeId(session, studentId),
      audience: 'profile',
      audienceValue: studentId,
      category: 'deadline',
      deepLink: buildDeepLink('ExamSession', session.id),
      createdAt: now,
    },
    (locale) => ({
      title: messages[locale].title(module.title),
      body: messages[locale].body(
        formatDate(session.bookingClosesAt, 'shortDateTime', locale),
        formatDate(session.startsAt, 'shortDate', locale),
      ),
    }),
  );
}

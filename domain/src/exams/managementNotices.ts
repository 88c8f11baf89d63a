import { formatDate } from '../common/formatDate';
import type { Locale } from '../common/locale';
import type { NoticeText } from '../notices/types';
import { describeCancellation, describeExamSchedule, type ExamDetails } from './examNotices';

/** What a new result means for a resit that the student had arranged. */
export type ResitEffect = 'bookingKept' | 'waitlistLeft';

const en = {
  movedTitle: (moduleTitle: string) => `Exam moved: ${moduleTitle}`,
  movedBody: (schedule: string, previousSchedule: string) =>
    `Now ${schedule}. It was ${previousSchedule}.`,
  cancelledTitle: (moduleTitle: string) => `Exam cancelled: ${moduleTitle}`,
  cancelledBody: (schedule: string) => `The exam session of ${schedule} will not take place.`,
  reason: (reason: string) => `From the office: ${reason}`,
  resultTitle: (moduleTitle: string) => `Result available: ${moduleTitle}`,
  correctionTitle: (moduleTitle: string) => `Result corrected: ${moduleTitle}`,
  resultBody: (date: string) => `Open your booking to see the result of the exam of ${date}.`,
  bookingKept: 'You are still booked for another date: check whether you need it.',
  waitlistLeft: 'You are no longer on the waiting list for another date.',
};

const it: typeof en = {
  movedTitle: (moduleTitle) => `Appello spostato: ${moduleTitle}`,
  movedBody: (schedule, previousSchedule) => `Si terrà ${schedule}, anziché ${previousSchedule}.`,
  cancelledTitle: (moduleTitle) => `Appello annullato: ${moduleTitle}`,
  cancelledBody: (schedule) => `L’appello di ${schedule} non si terrà.`,
  reason: (reason) => `Dalla segreteria: ${reason}`,
  resultTitle: (moduleTitle) => `Esito disponibile: ${moduleTitle}`,
  correctionTitle: (moduleTitle) => `Esito rettificato: ${moduleTitle}`,
  resultBody: (date) => `Apri la prenotazione per vedere l’esito dell’esame di ${date}.`,
  bookingKept: 'Hai ancora una prenotazione per un’altra data: controlla se ti serve.',
  waitlistLeft: 'Non sei più in lista d’attesa per un’altra data.',
};

const messages = { en, it };

export function describeMove(
  exam: ExamDetails,
  previousExam: ExamDetails,
  locale: Locale,
): NoticeText {
  return {
    title: messages[locale].movedTitle(exam.module.title),
    body: messages[locale].movedBody(
      describeExamSchedule(exam, locale),
      describeExamSchedule(previousExam, locale),
    ),
  };
}

export function describeSessionCancellation(
  exam: ExamDetails,
  reason: string,
  locale: Locale,
): NoticeText {
  const body = messages[locale].cancelledBody(describeExamSchedule(exam, locale));
  return {
    title: messages[locale].cancelledTitle(exam.module.title),
    body: `${body} ${messages[locale].reason(reason)}`,
  };
}

export function describeStaffCancellation(
  exam: ExamDetails,
  reason: string,
  locale: Locale,
): NoticeText {
  const { title, body } = describeCancellation(exam, locale);
  return { title, body: `${body} ${messages[locale].reason(reason)}` };
}

/** The text is pushed to a lock screen, so it names neither the outcome nor the grade. */
export function describeResult(
  { session, module }: ExamDetails,
  { isCorrection, resitEffect }: { isCorrection: boolean; resitEffect: ResitEffect | null },
  locale: Locale,
): NoticeText {
  const { correctionTitle, resultTitle, resultBody } = messages[locale];
  const body = resultBody(formatDate(session.startsAt, 'shortDate', locale));
  return {
    title: isCorrection ? correctionTitle(module.title) : resultTitle(module.title),
    body: resitEffect ? `${body} ${messages[locale][resitEffect]}` : body,
  };
}

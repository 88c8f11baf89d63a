import type { Lesson } from '../calendar/types';
import { formatDate } from '../common/formatDate';
import type { Locale } from '../common/locale';
import { type AccessRefusalCode, getTeacherDeadline } from './access';

const en = {
  forbidden: 'Only the teacher of this lesson or of its module can take attendance.',
  lessonCancelled: 'This lesson was cancelled, so it does not count towards attendance.',
  tooEarly: (date: string) => `Attendance can be taken from ${date}.`,
  tooLate: (date: string) =>
    `The 7 days for changing attendance ended on ${date}. Ask the office for a correction.`,
  reasonRequired: 'Give the reason for the correction.',
  studentNotEnrolled: 'A student is no longer enrolled for this lesson. Nothing was changed.',
  notEnrolled: 'You are not enrolled for this lesson. Contact the office.',
  closed:
    'This lesson is not accepting codes. If you were there, ask your teacher to mark you present.',
  invalidCode: 'Invalid code',
  blocked: 'Too many wrong codes. Ask your teacher to mark you present.',
  markedAbsent: 'You were marked absent. Ask your teacher to correct it.',
};

const it: typeof en = {
  forbidden: 'Solo il docente della lezione o del corso può rilevare le presenze.',
  lessonCancelled: 'La lezione è stata annullata e non conta per la frequenza.',
  tooEarly: (date) => `Le presenze si possono rilevare da ${date}.`,
  tooLate: (date) =>
    `I 7 giorni per modificare le presenze sono scaduti ${date}. Chiedi la correzione alla segreteria.`,
  reasonRequired: 'Indica il motivo della correzione.',
  studentNotEnrolled:
    'Uno studente non è più iscritto per questa lezione. Non è stato modificato nulla.',
  notEnrolled: 'Non risulta la tua iscrizione per questa lezione. Contatta la segreteria.',
  closed:
    'Questa lezione non accetta codici. Se c’eri, chiedi al docente di segnare la tua presenza.',
  invalidCode: 'Codice non valido',
  blocked: 'Troppi codici errati. Chiedi al docente di segnare la tua presenza.',
  markedAbsent: 'Sul registro risulti assente. Chiedi al docente di correggerlo.',
};

export const attendanceMessages = { en, it };

export function describeAccessRefusal(
  code: AccessRefusalCode,
  lesson: Lesson,
  locale: Locale,
): string {
  const messages = attendanceMessages[locale];
  switch (code) {
    case 'forbidden':
      return messages.forbidden;
    case 'lesson_cancelled':
      return messages.lessonCancelled;
    case 'too_early':
      return messages.tooEarly(formatDate(lesson.startsAt, 'longDate', locale));
    case 'too_late':
      return messages.tooLate(formatDate(getTeacherDeadline(lesson), 'shortDateTime', locale));
  }
}

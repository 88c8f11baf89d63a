import { sortBy } from 'es-toolkit';
import { buildDeepLink } from '../common/deepLinks';
import { formatDate } from '../common/formatDate';
import type { Locale } from '../common/locale';
import { addDays, HOUR_MS, isSameDay } from '../common/time';
import type { ExamEvent, NoticeText } from '../notices/types';

export const DEFAULT_REMINDER_HOURS_BEFORE = 24;
export const REMINDER_HOURS_OPTIONS = [1, 3, 12, 24, 48, 72];

/** iOS keeps 64 pending local notifications and discards the others. */
const MAX_REMINDER_COUNT = 64;

export interface Reminder extends NoticeText {
  bookingId: string;
  firesAt: number;
  deepLink: string;
}

export interface ReminderOptions {
  reminderHoursBefore: number;
  locale: Locale;
}

const en = { today: 'Exam today', tomorrow: 'Exam tomorrow', later: 'Exam coming up' };
const it: typeof en = { today: 'Esame oggi', tomorrow: 'Esame domani', later: 'Esame in arrivo' };
const titlePrefixes = { en, it };

/** Subtracts elapsed hours, so across a daylight saving change the clock time differs by 1 h. */
export function getReminderTime(startsAt: number, reminderHoursBefore: number): number {
  return startsAt - reminderHoursBefore * HOUR_MS;
}

function getRelativeDay(startsAt: number, firesAt: number): keyof typeof en {
  if (isSameDay(startsAt, firesAt)) return 'today';
  return isSameDay(startsAt, addDays(firesAt, 1)) ? 'tomorrow' : 'later';
}

function buildReminder(
  exam: ExamEvent,
  { reminderHoursBefore, locale }: ReminderOptions,
): Reminder {
  const firesAt = getReminderTime(exam.startsAt, reminderHoursBefore);
  const titlePrefix = titlePrefixes[locale][getRelativeDay(exam.startsAt, firesAt)];
  return {
    bookingId: exam.uid,
    firesAt,
    title: `${titlePrefix}: ${exam.moduleTitle}`,
    body: `${formatDate(exam.startsAt, 'shortDateTime', locale)} · ${exam.roomName}`,
    deepLink: buildDeepLink('Booking', exam.uid),
  };
}

/** Returns one reminder for each active booking, earliest first, and none in the past. */
export function listExpectedReminders(
  exams: ExamEvent[],
  options: ReminderOptions,
  now: number,
): Reminder[] {
  return sortBy(exams, ['startsAt'])
    .filter((exam) => !exam.isCancelled)
    .map((exam) => buildReminder(exam, options))
    .filter((reminder) => reminder.firesAt > now)
    .slice(0, MAX_REMINDER_COUNT);
}

/**
 * Returns the newest version of each booking's exam. Pushes arrive out of order, and the offline
 * cache can be older than a push, so a lower `sequence` is ignored and a cancellation is final.
 */
export function mergeExamEvents(knownExams: ExamEvent[], incomingExams: ExamEvent[]): ExamEvent[] {
  const examsByUid = new Map(knownExams.map((exam) => [exam.uid, exam]));
  for (const exam of incomingExams) {
    const knownExam = examsByUid.get(exam.uid);
    const isStale = knownExam && (knownExam.isCancelled || knownExam.sequence > exam.sequence);
    if (exam.isCancelled || !isStale) examsByUid.set(exam.uid, exam);
  }
  return [...examsByUid.values()];
}

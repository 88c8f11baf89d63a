import type { Locale } from '../common/locale';
import { HOUR_MS, type TimeRange } from '../common/time';
import type { ExamEvent } from '../notices/types';

/** An exam session has no end time, and a calendar event needs one. */
const EXAM_DURATION_MS = 2 * HOUR_MS;

const TITLE_PREFIXES = { en: 'Exam', it: 'Esame' };

export interface CalendarEntry extends TimeRange {
  title: string;
  location: string;
}

/** Returns the event that both the email and "Add to calendar" put in a calendar. */
export function buildCalendarEntry(exam: ExamEvent, locale: Locale): CalendarEntry {
  return {
    title: `${TITLE_PREFIXES[locale]}: ${exam.moduleTitle}`,
    location: exam.roomName,
    startsAt: exam.startsAt,
    endsAt: exam.startsAt + EXAM_DURATION_MS,
  };
}

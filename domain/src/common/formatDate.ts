import type { Locale } from './locale';
import { toAcademyMoment } from './time';

const DATE_PATTERNS = {
  time: 'HH:mm',
  dayOfMonth: 'D',
  shortMonth: 'MMM',
  monthYear: 'MMMM YYYY',
  shortWeekday: 'ddd',
  weekday: 'dddd',
  weekdayTime: 'ddd HH:mm',
  weekdayDay: 'dddd D',
  dayMonth: 'D MMM',
  dayMonthTime: 'D MMM, HH:mm',
  dayMonthYear: 'D MMM YYYY',
  shortDate: 'ddd D MMM',
  shortDateTime: 'ddd D MMM, HH:mm',
  longDate: 'dddd D MMMM',
  fullDate: 'dddd D MMMM YYYY',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats `time` in the academy's time zone, whatever the time zone of the process is. */
export function formatDate(time: number, style: DateStyle, locale: Locale): string {
  return toAcademyMoment(time).locale(locale).format(DATE_PATTERNS[style]);
}

/** Formats `academicYear` 2026 as "2026/27". */
export function formatAcademicYear(academicYear: number): string {
  return `${academicYear}/${String(academicYear + 1).slice(-2)}`;
}

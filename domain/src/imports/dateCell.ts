import moment from 'moment-timezone/moment-timezone.js';
import { LOCALES } from '../common/locale';
import { parseAcademyTime, toDateKey } from '../common/time';

const DATE_FORMATS = [
  'YYYY M D',
  'YYYY M DD',
  'YYYYMMDD',
  'D M YYYY',
  'D M YY',
  'D MMM YYYY',
  'D MMM YY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];

/** An earlier year is a typing error. */
const MIN_YEAR = 1971;

const ZONED_TIME_PATTERN = /^\d{4}-\d\d-\d\d[t ][\d:.]+(z|[+-]\d\d:?\d\d)$/i;
const CLOCK_TIME_PATTERN = /[t ]\d{1,2}[:.]\d\d([:.]\d\d(\.\d+)?)?( ?[ap]m)?$/i;

/** Reduces "05/06/2025 09:30" to "5 6 2025", the form that DATE_FORMATS describe. */
function normalizeDate(text: string): string {
  return text
    .replace(CLOCK_TIME_PATTERN, '')
    .replace(/[\s/.,-]+/g, ' ')
    .trim()
    .replace(/\b0(?=\d )/g, '');
}

/** Returns the start of the day that `text` names, day first or year first; otherwise undefined. */
export function parseDate(text: string): number | undefined {
  if (ZONED_TIME_PATTERN.test(text)) {
    const time = moment(text.toUpperCase(), moment.ISO_8601, true);
    return time.isValid() ? parseAcademyTime(toDateKey(time.valueOf())) : undefined;
  }
  for (const locale of LOCALES) {
    const date = moment.utc(normalizeDate(text), DATE_FORMATS, locale, true);
    if (date.isValid() && date.year() >= MIN_YEAR)
      return parseAcademyTime(date.format('YYYY-MM-DD'));
  }
  return undefined;
}

/** Returns true for a date such as "06/25/2025", which is valid only with the month first. */
export function isMonthFirstDate(text: string): boolean {
  const [, first, second] = /^(\d\d?) (\d\d) \d+$/.exec(normalizeDate(text)) ?? [];
  return Number(first) <= 12 && Number(second) > 12 && Number(second) <= 31;
}

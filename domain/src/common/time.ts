import moment from 'moment-timezone/moment-timezone.js';
import 'moment/locale/it.js';
import europeRome from './europeRome.json';

export const ACADEMY_TIME_ZONE = 'Europe/Rome';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const SEPTEMBER_MONTH_INDEX = 8;

// The complete zone database adds 748 KB; this file holds Europe/Rome from 1970 to 2099.
moment.tz.add(europeRome.packedZone);
// Importing a locale makes it the global default.
moment.locale('en');

/** An interval in epoch milliseconds. `startsAt` is inclusive and `endsAt` is exclusive. */
export interface TimeRange {
  startsAt: number;
  endsAt: number;
}

export function toAcademyMoment(time: number): moment.Moment {
  return moment.tz(time, ACADEMY_TIME_ZONE);
}

/** Returns the academy's calendar date of `time` as YYYY-MM-DD. */
export function toDateKey(time: number): string {
  return toAcademyMoment(time).format('YYYY-MM-DD');
}

/** Returns the academy's clock time of `time` as HH:mm. */
export function toClockTime(time: number): string {
  return toAcademyMoment(time).format('HH:mm');
}

/** Returns the instant of `dateKey` (YYYY-MM-DD) and `clockTime` (HH:mm), or NaN if malformed. */
export function parseAcademyTime(dateKey: string, clockTime = '00:00'): number {
  return moment
    .tz(`${dateKey} ${clockTime}`, 'YYYY-MM-DD HH:mm', true, ACADEMY_TIME_ZONE)
    .valueOf();
}

/** Adds calendar days, which keeps the clock time across a daylight saving change. */
export function addDays(time: number, dayCount: number): number {
  return toAcademyMoment(time).add(dayCount, 'days').valueOf();
}

export function isSameDay(firstTime: number, secondTime: number): boolean {
  return toDateKey(firstTime) === toDateKey(secondTime);
}

export function getDayRange(time: number): TimeRange {
  const startsAt = toAcademyMoment(time).startOf('day').valueOf();
  return { startsAt, endsAt: addDays(startsAt, 1) };
}

/** Returns the Monday-to-Sunday week that contains `time`. */
export function getWeekRange(time: number): TimeRange {
  const startsAt = toAcademyMoment(time).startOf('isoWeek').valueOf();
  return { startsAt, endsAt: addDays(startsAt, 7) };
}

/** Returns the calendar year in which the academic year of `time` starts: 2026 for 2026/27. */
export function getAcademicYear(time: number): number {
  const date = toAcademyMoment(time);
  return date.month() >= SEPTEMBER_MONTH_INDEX ? date.year() : date.year() - 1;
}

function getAcademicYearStart(academicYear: number): number {
  return moment.tz([academicYear, SEPTEMBER_MONTH_INDEX, 1], ACADEMY_TIME_ZONE).valueOf();
}

export function getAcademicYearRange(academicYear: number): TimeRange {
  return {
    startsAt: getAcademicYearStart(academicYear),
    endsAt: getAcademicYearStart(academicYear + 1),
  };
}

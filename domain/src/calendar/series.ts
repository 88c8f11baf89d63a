import { range } from 'es-toolkit';
import { addDays, DAY_MS, getDayRange, type TimeRange, toDateKey } from '../common/time';
import type { WeeklyRecurrence } from './types';

export const DAYS_PER_WEEK = 7;

/** Returns the number of calendar days from the day of `fromTime` to the day of `toTime`. */
export function countDaysBetween(fromTime: number, toTime: number): number {
  // Rounding absorbs the 23-hour and 25-hour days of a daylight saving change.
  return Math.round((getDayRange(toTime).startsAt - getDayRange(fromTime).startsAt) / DAY_MS);
}

/** Moves a lesson's interval by `dayCount` days, keeping its local start time and its duration. */
export function shiftByDays({ startsAt, endsAt }: TimeRange, dayCount: number): TimeRange {
  const shiftedStartsAt = addDays(startsAt, dayCount);
  return { startsAt: shiftedStartsAt, endsAt: shiftedStartsAt + (endsAt - startsAt) };
}

/** Returns the weekly repeats of `first`, without `first` itself, up to the day of `untilAt`. */
export function listWeeklyRepeats(first: TimeRange, untilAt: number): TimeRange[] {
  const repeatCount = Math.floor(countDaysBetween(first.startsAt, untilAt) / DAYS_PER_WEEK);
  return range(Math.max(repeatCount, 0)).map((index) =>
    shiftByDays(first, (index + 1) * DAYS_PER_WEEK),
  );
}

/** Returns the interval of each lesson to create: `first`, then its repeats that are not skipped. */
export function listOccurrences(
  { startsAt, endsAt }: TimeRange,
  recurrence: WeeklyRecurrence | null,
): TimeRange[] {
  const first = { startsAt, endsAt };
  if (!recurrence) return [first];
  const repeats = listWeeklyRepeats(first, recurrence.untilAt).filter(
    (repeat) => !recurrence.skippedDateKeys.includes(toDateKey(repeat.startsAt)),
  );
  return [first, ...repeats];
}

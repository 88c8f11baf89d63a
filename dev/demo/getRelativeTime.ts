import {
  addDays,
  parseAcademyTime,
  toAcademyMoment,
  toDateKey,
} from '@cavalletto/domain/common/time';

const FRIDAY = 5;

/** Returns `clockTime` on the day that is `dayOffset` days from `now`. */
export function getRelativeTime(now: number, dayOffset: number, clockTime: string): number {
  return parseAcademyTime(toDateKey(addDays(now, dayOffset)), clockTime);
}

/** Like `getRelativeTime`, but moves a weekend day two days further from `now`. */
export function getRelativeWorkingTime(now: number, dayOffset: number, clockTime: string): number {
  const isWeekend = toAcademyMoment(addDays(now, dayOffset)).isoWeekday() > FRIDAY;
  return getRelativeTime(now, dayOffset + (isWeekend ? 2 * Math.sign(dayOffset) : 0), clockTime);
}

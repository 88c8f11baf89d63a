import { addDays, parseAcademyTime, toAcademyMoment, toDateKey } from '../common/time';
import type { ExamSession } from './types';

const DEFAULT_LEAD_DAY_COUNT = 28;
const DEFAULT_START_TIME = '09:00';
const FRIDAY_ISO_WEEKDAY = 5;

/** Days between the deadline and the exam, in order of preference. */
const DEADLINE_DAY_OFFSETS = [-7, -1];

type TimeAndRoom = Pick<ExamSession, 'startsAt' | 'roomId'>;

/** A move is announced to the booked students and the teacher. */
export function isExamMoved(stored: TimeAndRoom, edited: TimeAndRoom): boolean {
  return stored.startsAt !== edited.startsAt || stored.roomId !== edited.roomId;
}

/** Returns the first that is after `now` of: a week before the exam, the day before, its start. */
export function suggestDeadline(startsAt: number, now: number): number {
  const deadlines = DEADLINE_DAY_OFFSETS.map((dayOffset) =>
    parseAcademyTime(toDateKey(addDays(startsAt, dayOffset)), '23:59'),
  );
  return deadlines.find((deadline) => deadline > now) ?? startsAt;
}

/** Returns the times of a new exam session: a working day in four weeks, bookable at once. */
export function suggestSchedule(
  now: number,
): Pick<ExamSession, 'startsAt' | 'bookingOpensAt' | 'bookingClosesAt'> {
  const date = toAcademyMoment(addDays(now, DEFAULT_LEAD_DAY_COUNT));
  if (date.isoWeekday() > FRIDAY_ISO_WEEKDAY) date.add(1, 'week').startOf('isoWeek');
  const startsAt = parseAcademyTime(toDateKey(date.valueOf()), DEFAULT_START_TIME);
  return {
    startsAt,
    bookingOpensAt: toAcademyMoment(now).startOf('hour').valueOf(),
    bookingClosesAt: suggestDeadline(startsAt, now),
  };
}

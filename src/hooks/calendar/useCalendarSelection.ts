import { countDaysBetween, DAYS_PER_WEEK } from '@cavalletto/domain/calendar/series';
import {
  addDays,
  getDayRange,
  getWeekRange,
  parseAcademyTime,
  type TimeRange,
  toDateKey,
} from '@cavalletto/domain/common/time';
import { useState } from 'react';
import { useNow } from '../common/useNow';

export type CalendarMode = 'day' | 'week';

export interface CalendarSelection {
  now: number;
  mode: CalendarMode;
  /** The selected day, as YYYY-MM-DD. */
  dateKey: string;
  /** The selected day or week, according to `mode`. */
  range: TimeRange;
  /** The week of the selected day. */
  week: TimeRange;
  setMode: (mode: CalendarMode) => void;
  selectDate: (dateKey: string) => void;
  /** Selects the week of `dateKey`, and keeps the selected weekday. */
  selectWeek: (dateKey: string) => void;
  /** Selects the previous (-1) or next (1) day or week. */
  moveSelection: (direction: -1 | 1) => void;
}

/** Returns the current and the next week, which stay readable offline. */
export function getOfflineRange(now: number): TimeRange {
  const { startsAt, endsAt } = getWeekRange(now);
  return { startsAt, endsAt: addDays(endsAt, DAYS_PER_WEEK) };
}

function moveToWeek(dateKey: string, weekDateKey: string): string {
  const time = parseAcademyTime(dateKey);
  const weekdayIndex = countDaysBetween(getWeekRange(time).startsAt, time);
  return toDateKey(addDays(getWeekRange(parseAcademyTime(weekDateKey)).startsAt, weekdayIndex));
}

export function useCalendarSelection(): CalendarSelection {
  const now = useNow();
  const todayKey = toDateKey(now);
  const [mode, setMode] = useState<CalendarMode>('day');
  const [dateKey, selectDate] = useState(todayKey);

  // An app that was left open overnight returns to today.
  const [previousTodayKey, setPreviousTodayKey] = useState(todayKey);
  if (todayKey !== previousTodayKey) {
    setPreviousTodayKey(todayKey);
    selectDate(todayKey);
  }

  const dayStartsAt = parseAcademyTime(dateKey);
  const week = getWeekRange(dayStartsAt);
  const stepDayCount = mode === 'day' ? 1 : DAYS_PER_WEEK;
  return {
    now,
    mode,
    dateKey,
    range: mode === 'day' ? getDayRange(dayStartsAt) : week,
    week,
    setMode,
    selectDate,
    selectWeek: (weekDateKey) => selectDate((current) => moveToWeek(current, weekDateKey)),
    moveSelection: (direction) =>
      selectDate(toDateKey(addDays(dayStartsAt, direction * stepDayCount))),
  };
}

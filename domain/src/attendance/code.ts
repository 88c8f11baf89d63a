import { MINUTE_MS } from '../common/time';
import type { AttendanceAttempts, AttendanceWindow } from './types';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = MINUTE_MS;
/** An open window whose code is this old has no teacher's screen rotating it. */
export const WINDOW_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

const MAX_FAILURE_COUNT = 5;
const FAILURE_PERIOD_MS = 10 * MINUTE_MS;

export function getCodeExpiry({ codeIssuedAt }: AttendanceWindow): number {
  return codeIssuedAt + CODE_LIFETIME_MS;
}

export function hasValidCode(attendanceWindow: AttendanceWindow, now: number): boolean {
  return attendanceWindow.open && now < getCodeExpiry(attendanceWindow);
}

/** Adds a wrong code at `now`. The fifth in 10 minutes blocks the student for the lesson. */
export function addFailure(attempts: AttendanceAttempts, now: number): AttendanceAttempts {
  const recentTimes = attempts.failureTimes.filter((time) => now - time < FAILURE_PERIOD_MS);
  const failureTimes = [...recentTimes, now];
  return { ...attempts, failureTimes, isBlocked: failureTimes.length >= MAX_FAILURE_COUNT };
}

/** Returns the first six digits of typed or pasted `text`: "482917" for "482 917". */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

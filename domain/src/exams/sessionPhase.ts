import { type BookingWindowState, getBookingWindowState } from './bookingChecks';
import type { ExamSession, SeatAvailability } from './types';

/** The booking window's state until the exam, and the state of its outcomes from then on. */
export type SessionPhase = BookingWindowState | 'awaiting_outcomes' | 'complete' | 'no_bookings';

export interface SessionOccupancy {
  session: ExamSession;
  availability: SeatAvailability;
}

/** An outcome recorded before `startsAt` also starts the exam. */
export function hasExamStarted(session: ExamSession, now: number): boolean {
  return session.status === 'held' || now >= session.startsAt;
}

export function getSessionPhase(
  { session, availability }: SessionOccupancy,
  now: number,
): SessionPhase {
  if (session.status === 'cancelled') return 'cancelled';
  if (!hasExamStarted(session, now)) return getBookingWindowState(session, now);
  if (availability.activeBookingCount > 0) return 'awaiting_outcomes';
  return availability.takenSeatNumbers.length > 0 ? 'complete' : 'no_bookings';
}

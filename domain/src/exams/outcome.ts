import { maxBy } from 'es-toolkit';
import type { Module } from '../modules/types';
import type { Enrolment } from '../study-plan/types';
import type { Booking } from './types';

export const OUTCOMES = ['passed', 'failed', 'absent'] as const;

export type Outcome = (typeof OUTCOMES)[number];

/** What staff record for a booking. It is also the value of the booking's audit entries. */
export type ExamResult = { outcome: Outcome; grade: number | null };

/** Returns null for a booking that is still active or was cancelled. */
export function getExamResult({ status, outcome, grade }: Booking): ExamResult | null {
  if (status === 'absent') return { outcome: 'absent', grade: null };
  return outcome ? { outcome, grade } : null;
}

export function toBookingFields({
  outcome,
  grade,
}: ExamResult): Pick<Booking, 'status' | 'outcome' | 'grade'> {
  return outcome === 'absent'
    ? { status: 'absent', outcome: null, grade: null }
    : { status: 'attended', outcome, grade };
}

export function requiresGrade(outcome: Outcome, module: Module): boolean {
  return outcome === 'passed' && module.isGraded;
}

/** Returns the booking that an enrolment takes its grade from: the latest one that was passed. */
export function findPassingAttempt(attempts: Booking[]): Booking | null {
  const passedAttempts = attempts.filter(({ outcome }) => outcome === 'passed');
  return maxBy(passedAttempts, ({ createdAt }) => createdAt) ?? null;
}

export function hasOtherBooking({ activeBookingId }: Enrolment, booking: Booking): boolean {
  return activeBookingId !== null && activeBookingId !== booking.id;
}

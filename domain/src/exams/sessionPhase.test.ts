import { expect, it } from 'vitest';
import { buildTestExamSession } from '../../../tests/support/builders';
import { getSessionPhase } from './sessionPhase';

const SCHEDULE = { bookingOpensAt: 10, bookingClosesAt: 20, startsAt: 30 };

it.each([
  { phase: 'open', status: 'open', now: 20, seats: [1], activeBookingCount: 1 },
  { phase: 'expired', status: 'open', now: 29, seats: [1], activeBookingCount: 1 },
  { phase: 'awaiting_outcomes', status: 'open', now: 30, seats: [1], activeBookingCount: 1 },
  { phase: 'awaiting_outcomes', status: 'held', now: 15, seats: [1, 2], activeBookingCount: 1 },
  { phase: 'complete', status: 'held', now: 30, seats: [1], activeBookingCount: 0 },
  { phase: 'no_bookings', status: 'open', now: 30, seats: [], activeBookingCount: 0 },
  { phase: 'cancelled', status: 'cancelled', now: 30, seats: [], activeBookingCount: 0 },
] as const)(
  'is $phase with status $status at $now and $activeBookingCount active bookings',
  ({ phase, status, now, seats, activeBookingCount }) => {
    const session = buildTestExamSession({ ...SCHEDULE, status });
    const availability = {
      id: session.id,
      startsAt: session.startsAt,
      takenSeatNumbers: [...seats],
      activeBookingCount,
      waitlistEntryIds: [],
    };

    expect(getSessionPhase({ session, availability }, now)).toBe(phase);
  },
);

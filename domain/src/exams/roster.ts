import type { PublicProfile } from '../people/types';
import type { ExamDetails } from './examNotices';
import type { SessionOccupancy } from './sessionPhase';
import type { Booking } from './types';

export interface RosterEntry {
  student: PublicProfile;
  booking: Booking;
}

export interface WaitingStudent {
  student: PublicProfile;
  /** 1 for the first in line. */
  position: number;
  joinedAt: number;
}

export interface Roster extends ExamDetails, SessionOccupancy {
  teacherName: string;
  /** The bookings that are not cancelled, ordered by name. */
  entries: RosterEntry[];
  waitingStudents: WaitingStudent[];
}

/** Returns the next entry without an outcome after `bookingId`, continuing from the top. */
export function findNextPendingEntry(
  entries: RosterEntry[],
  bookingId: string | null,
): RosterEntry | undefined {
  const nextIndex = entries.findIndex(({ booking }) => booking.id === bookingId) + 1;
  return [...entries.slice(nextIndex), ...entries.slice(0, nextIndex)].find(
    ({ booking }) => booking.status === 'booked' && booking.id !== bookingId,
  );
}

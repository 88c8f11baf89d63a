import type { Booking, ExamSession } from '@cavalletto/domain/exams/types';
import { difference, partition, range, zip } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { getReference, getSeatAssignments } from '../common/database';

/**
 * Moves each of `seatedBookings` whose seat number exceeds `session.seats` to a free lower seat.
 * Otherwise the free numbers in `1..seats` would outnumber the free seats.
 */
export function renumberSeats(
  transaction: Transaction,
  session: ExamSession,
  seatedBookings: Booking[],
): void {
  const [movedBookings, keptBookings] = partition(
    seatedBookings,
    ({ seatNumber }) => seatNumber > session.seats,
  );
  if (movedBookings.length === 0) return;

  const keptSeatNumbers = keptBookings.map(({ seatNumber }) => seatNumber);
  const freeSeatNumbers = difference(range(1, session.seats + 1), keptSeatNumbers);
  const newSeatNumbers = freeSeatNumbers.slice(0, movedBookings.length);
  const assignments = getSeatAssignments(session.id);
  for (const [booking, seatNumber] of zip(movedBookings, newSeatNumbers)) {
    const id = String(seatNumber);
    transaction.delete(assignments.doc(String(booking.seatNumber)));
    transaction.create(assignments.doc(id), { id, bookingId: booking.id });
    transaction.update(getReference('bookings', booking.id), { seatNumber });
  }
  transaction.update(getReference('seatAvailability', session.id), {
    takenSeatNumbers: [...keptSeatNumbers, ...newSeatNumbers],
  });
}

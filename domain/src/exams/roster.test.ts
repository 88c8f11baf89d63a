import { expect, it } from 'vitest';
import { buildTestBooking, buildTestProfile } from '../../../tests/support/builders';
import { findNextPendingEntry } from './roster';

it.each([
  { statuses: ['absent', 'booked', 'booked'], bookingId: null, expectedId: '1' },
  { statuses: ['booked', 'absent', 'booked'], bookingId: '0', expectedId: '2' },
  { statuses: ['booked', 'booked', 'absent'], bookingId: '1', expectedId: '0' },
  { statuses: ['absent', 'booked', 'absent'], bookingId: '1', expectedId: undefined },
] as const)(
  'finds the entry $expectedId after $bookingId in $statuses',
  ({ statuses, bookingId, expectedId }) => {
    const entries = statuses.map((status, index) => ({
      student: buildTestProfile(),
      booking: buildTestBooking({ id: String(index), status }),
    }));

    expect(findNextPendingEntry(entries, bookingId)?.booking.id).toBe(expectedId);
  },
);

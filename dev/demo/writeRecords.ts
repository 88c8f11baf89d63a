import type { CollectionName, Collections } from '@cavalletto/domain/collections';
import type { Booking } from '@cavalletto/domain/exams/types';
import { toPublicProfile } from '@cavalletto/domain/people/profile';
import { chunk } from 'es-toolkit';
import { encodeTimes, getDatabase } from '../../backend/src/common/database';
import { listProfileKeys } from '../../backend/src/people/profileKeys';

const BATCH_SIZE = 500;

export type RecordSet = { [Name in CollectionName]?: Collections[Name][] };

interface Write {
  path: string;
  fields: object;
}

function toSeatAssignmentWrite({ id, sessionId, seatNumber }: Booking): Write {
  return {
    path: `examSessions/${sessionId}/seatAssignments/${seatNumber}`,
    fields: { id: String(seatNumber), bookingId: id },
  };
}

/** Writes `records`, with each profile's public entry and keys, and the seat of each booking. */
export async function writeRecords(records: RecordSet): Promise<void> {
  const recordsByCollection = {
    publicProfiles: records.profiles?.map(toPublicProfile) ?? [],
    profileKeys: records.profiles?.flatMap(listProfileKeys) ?? [],
    ...records,
  };
  const seatedBookings = records.bookings?.filter(({ status }) => status !== 'cancelled') ?? [];
  const writes = [
    ...Object.entries(recordsByCollection).flatMap(([name, list]) =>
      list.map((fields) => ({ path: `${name}/${fields.id}`, fields })),
    ),
    ...seatedBookings.map(toSeatAssignmentWrite),
  ];

  for (const batchWrites of chunk(writes, BATCH_SIZE)) {
    const batch = getDatabase().batch();
    for (const { path, fields } of batchWrites)
      batch.set(getDatabase().doc(path), encodeTimes(fields));
    await batch.commit();
  }
}

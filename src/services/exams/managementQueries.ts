import type { Collections } from '@cavalletto/domain/collections';
import type { AuditEntry } from '@cavalletto/domain/common/auditEntry';
import { getDayRange } from '@cavalletto/domain/common/time';
import type { ExamSession, SeatAvailability } from '@cavalletto/domain/exams/types';
import { limit, orderBy, Timestamp, where } from 'firebase/firestore';
import { createListQuery, type LiveQuery, type Persistence } from '../firebase/liveQuery';

export interface SessionListOptions {
  /** `upcoming` starts with the day of `now`, earliest first. `past` ends before it, latest first. */
  period: 'upcoming' | 'past';
  /** Up to 30 modules, or null for the whole academy. */
  moduleIds: string[] | null;
  sessionLimit: number;
  now: number;
  persistence: Persistence;
}

export function queryExamSessions({
  period,
  moduleIds,
  sessionLimit,
  now,
  persistence,
}: SessionListOptions): LiveQuery<ExamSession[]> {
  const today = Timestamp.fromMillis(getDayRange(now).startsAt);
  return createListQuery('examSessions', {
    // A stored result has to be found on a later day. Any other is read again after midnight.
    key: ['managed', period, moduleIds, sessionLimit, persistence === 'never' && today.seconds],
    persistence,
    constraints: [
      ...(moduleIds ? [where('moduleId', 'in', moduleIds)] : []),
      where('startsAt', period === 'upcoming' ? '>=' : '<', today),
      orderBy('startsAt', period === 'upcoming' ? 'asc' : 'desc'),
      limit(sessionLimit),
    ],
  });
}

/** Exams up to the end of the day of `now` that have a booking without an outcome, oldest first. */
export function queryAwaitingOutcomes(
  now: number,
  sessionLimit: number,
): LiveQuery<SeatAvailability[]> {
  const { endsAt } = getDayRange(now);
  return createListQuery('seatAvailability', {
    key: ['awaitingOutcomes', endsAt, sessionLimit],
    persistence: 'never',
    constraints: [
      where('startsAt', '<', Timestamp.fromMillis(endsAt)),
      where('activeBookingCount', '>', 0),
      orderBy('startsAt'),
      orderBy('activeBookingCount'),
      limit(sessionLimit),
    ],
  });
}

/** Never stored: other people's names and grades do not stay on a phone. */
export function querySessionRecords<Name extends 'bookings' | 'waitlistEntries'>(
  name: Name,
  { id, moduleId }: ExamSession,
): LiveQuery<Collections[Name][]> {
  return createListQuery(name, {
    key: ['session', id, moduleId],
    persistence: 'never',
    // The rules admit a teacher by `moduleId`, so the query has to name it.
    constraints: [where('moduleId', '==', moduleId), where('sessionId', '==', id)],
  });
}

export function queryBookingHistory(bookingId: string): LiveQuery<AuditEntry[]> {
  return createListQuery('auditEntries', {
    key: ['booking', bookingId],
    persistence: 'never',
    constraints: [where('documentPath', '==', `bookings/${bookingId}`)],
  });
}

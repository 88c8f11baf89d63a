import { compareText } from '@cavalletto/domain/common/search';
import type { Roster, RosterEntry, WaitingStudent } from '@cavalletto/domain/exams/roster';
import type { Booking, WaitlistEntry } from '@cavalletto/domain/exams/types';
import type { PublicProfile } from '@cavalletto/domain/people/types';
import { compact, keyBy, sortBy } from 'es-toolkit';
import { querySessionRecords } from '../../services/exams/managementQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQueries } from '../common/useLiveQuery';
import { useRecord } from '../common/useRecords';
import { type Exam, useExamDetails } from './useExamDetails';
import { useRecordBatches } from '../common/useRecordBatches';

type Students = Map<string, PublicProfile>;

function listEntries(bookings: Booking[], students: Students): RosterEntry[] {
  return bookings
    .flatMap((booking) => {
      const student = students.get(booking.studentId);
      return student && booking.status !== 'cancelled' ? { student, booking } : [];
    })
    .sort((first, second) => compareText(first.student.fullName, second.student.fullName));
}

function listWaitingStudents(
  orderedEntryIds: string[],
  entries: WaitlistEntry[],
  students: Students,
): WaitingStudent[] {
  const entriesById = keyBy(entries, ({ id }) => id);
  return orderedEntryIds.flatMap((entryId, index) => {
    const entry = entriesById[entryId];
    const student = entry && students.get(entry.studentId);
    return student ? { student, position: index + 1, joinedAt: entry.createdAt } : [];
  });
}

/** `exam` and `bookedCount` serve the header: they stay set while a new name is loading. */
interface RosterState extends QueryState<Roster | null> {
  exam: Exam | undefined;
  bookedCount: number;
}

export function useRoster(sessionId: string): RosterState {
  const sessions = mapQuery(useRecord('examSessions', sessionId, 'never'), (session) =>
    compact([session]),
  );
  const availability = useRecord('seatAvailability', sessionId, 'never');
  const exams = useExamDetails(sessions.data);
  const bookings = useLiveQueries(
    sessions.data?.map((session) => querySessionRecords('bookings', session)),
  );
  const waitlist = useLiveQueries(
    sessions.data?.map((session) => querySessionRecords('waitlistEntries', session)),
  );
  const studentIds = mapQuery(combineQueries({ bookings, waitlist }), (data) =>
    sortBy([...data.bookings, ...data.waitlist].flat(), ['createdAt']).map(
      ({ studentId }) => studentId,
    ),
  );
  const students = useRecordBatches('publicProfiles', studentIds.data);

  const queries = combineQueries({ sessions, availability, exams, bookings, waitlist, students });
  const roster = mapQuery(queries, (data) => {
    const [exam] = data.exams;
    if (!exam || !data.availability) return null;
    const { waitlistEntryIds } = data.availability;
    return {
      ...exam,
      availability: data.availability,
      entries: listEntries(data.bookings.flat(), data.students),
      waitingStudents: listWaitingStudents(waitlistEntryIds, data.waitlist.flat(), data.students),
    };
  });
  return {
    ...roster,
    exam: exams.data?.[0],
    bookedCount: availability.data?.takenSeatNumbers.length ?? 0,
  };
}

import { getDayRange } from '@cavalletto/domain/common/time';
import type { Booking } from '@cavalletto/domain/exams/types';
import { useProfile } from '../../contexts/ProfileContext';
import { queryStudentBookings } from '../../services/exams/studentQueries';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQuery } from '../common/useLiveQuery';
import { useRecords } from '../common/useRecords';
import { type Exam, useExamDetails } from './useExamDetails';

export interface BookedExam extends Exam {
  booking: Booking;
}

/** Returns every booking of `studentId`, whatever its status, earliest exam first. */
export function useBookedExams(studentId: string): QueryState<BookedExam[]> {
  const bookings = useLiveQuery(queryStudentBookings(studentId));
  const sessions = useRecords(
    'examSessions',
    bookings.data?.map(({ sessionId }) => sessionId),
  );
  const exams = useExamDetails(sessions.data && [...sessions.data.values()]);

  return mapQuery(combineQueries({ bookings, sessions, exams }), (data) =>
    data.bookings
      .flatMap((booking) => {
        const exam = data.exams.find(({ session }) => session.id === booking.sessionId);
        return exam ? { ...exam, booking } : [];
      })
      .sort((first, second) => first.session.startsAt - second.session.startsAt),
  );
}

/** Returns the signed-in student's booking `bookingId`, or null when they have no such booking. */
export function useBookedExam(bookingId: string): QueryState<BookedExam | null> {
  const bookedExams = useBookedExams(useProfile().id);
  return mapQuery(
    bookedExams,
    (exams) => exams.find(({ booking }) => booking.id === bookingId) ?? null,
  );
}

/** A booking stays upcoming until the end of the exam's day. */
export function isUpcoming({ booking, session }: BookedExam, now: number): boolean {
  return booking.status === 'booked' && now < getDayRange(session.startsAt).endsAt;
}

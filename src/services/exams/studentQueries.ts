import { getDayRange } from '@cavalletto/domain/common/time';
import type { Booking, ExamSession } from '@cavalletto/domain/exams/types';
import { Timestamp, where } from 'firebase/firestore';
import { createListQuery, type LiveQuery } from '../firebase/liveQuery';

/** Exam sessions from the day of `now` onwards. A cached result can also hold earlier ones. */
export function queryUpcomingExamSessions(moduleId: string, now: number): LiveQuery<ExamSession[]> {
  return createListQuery('examSessions', {
    key: ['upcoming', moduleId],
    persistence: 'always',
    constraints: [
      where('moduleId', '==', moduleId),
      where('startsAt', '>=', Timestamp.fromMillis(getDayRange(now).startsAt)),
    ],
  });
}

export function queryStudentBookings(studentId: string): LiveQuery<Booking[]> {
  return createListQuery('bookings', {
    key: ['student', studentId],
    persistence: { ownerId: studentId },
    constraints: [where('studentId', '==', studentId)],
  });
}

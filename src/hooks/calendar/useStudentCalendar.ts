import { isLessonInEnrolment } from '@cavalletto/domain/attendance/summary';
import { buildExamEntry } from '@cavalletto/domain/calendar/agenda';
import { useProfile } from '../../contexts/ProfileContext';
import { queryEnrolmentLessons } from '../../services/attendance/historyQueries';
import { queryStudentEnrolments } from '../../services/study-plan/queries';
import { combineQueries, mapQuery } from '../common/queryState';
import { useLiveQueries, useLiveQuery } from '../common/useLiveQuery';
import { useBookedExams } from '../exams/useBookedExams';
import type { CalendarData } from './calendarData';
import { type CalendarSelection, getOfflineRange } from './useCalendarSelection';
import { usePersonalCalendar } from './usePersonalCalendar';

/** The lessons of the signed-in student's enrolments, and their booked exams. */
export function useStudentCalendar(selection: CalendarSelection): CalendarData {
  const studentId = useProfile().id;

  // The enrolments of earlier years are read only when the student goes back to them.
  const earliestTime = Math.min(selection.week.startsAt, getOfflineRange(selection.now).startsAt);
  const enrolments = mapQuery(useLiveQuery(queryStudentEnrolments(studentId)), (all) =>
    all.filter(({ attendanceEndsAt }) => attendanceEndsAt > earliestTime),
  );
  const lessonLists = useLiveQueries(enrolments.data?.map(queryEnrolmentLessons));
  const lessons = mapQuery(combineQueries({ enrolments, lessonLists }), (data) =>
    data.enrolments.flatMap((enrolment, index) =>
      (data.lessonLists[index] ?? []).filter((lesson) => isLessonInEnrolment(lesson, enrolment)),
    ),
  );

  const exams = (useBookedExams(studentId).data ?? [])
    .filter(({ booking }) => booking.status !== 'cancelled')
    .map(({ session, booking }) => buildExamEntry(session, booking.id));

  return usePersonalCalendar(selection, lessons, exams);
}

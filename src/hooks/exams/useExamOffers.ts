import { type AttendanceHistory, summarizeAttendance } from '@cavalletto/domain/attendance/summary';
import {
  type BookingCheckInput,
  getBookingWindowState,
} from '@cavalletto/domain/exams/bookingChecks';
import type { ExamSession, SeatAvailability } from '@cavalletto/domain/exams/types';
import { listEntriesAwaitingExam } from '@cavalletto/domain/study-plan/plan';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { sortBy } from 'es-toolkit';
import { useProfile } from '../../contexts/ProfileContext';
import { queryUpcomingExamSessions } from '../../services/exams/studentQueries';
import { useAttendanceHistories } from '../attendance/useAttendanceHistories';
import { combineQueries, mapQuery, type QueryState } from '../common/queryState';
import { useLiveQueries } from '../common/useLiveQuery';
import { useNow } from '../common/useNow';
import { useRecords } from '../common/useRecords';
import { useStudyPlan } from '../study-plan/useStudyPlan';
import { useBookedExams } from './useBookedExams';
import { type Exam, useExamDetails } from './useExamDetails';

/** An exam session with the signed-in student's input to the six checks. */
export interface ExamOffer extends Exam, BookingCheckInput {
  history: AttendanceHistory;
  /** The student's active booking in this exam session. */
  bookingId: string | null;
  /** The student's position in this exam session's waiting list, from 1. */
  waitlistPosition: number | null;
}

function findWaitlistPosition(
  { waitlistEntryIds }: SeatAvailability,
  enrolment: Enrolment | null,
): number | null {
  const index = waitlistEntryIds.findIndex((id) => id === enrolment?.activeWaitlistEntryId);
  return index === -1 ? null : index + 1;
}

function useExamOffers(sessions: QueryState<ExamSession[]>): QueryState<ExamOffer[]> {
  const student = useProfile();
  const now = useNow(
    sessions.data?.flatMap((session) => [session.bookingOpensAt, session.bookingClosesAt]),
  );
  const plan = useStudyPlan(student);
  const examinedEnrolments = plan.data?.entries
    .filter(({ module }) => sessions.data?.some(({ moduleId }) => moduleId === module.id))
    .flatMap(({ enrolment }) => enrolment ?? []);
  const state = combineQueries({
    sessions,
    plan,
    exams: useExamDetails(sessions.data),
    availabilities: useRecords(
      'seatAvailability',
      sessions.data?.map(({ id }) => id),
    ),
    histories: useAttendanceHistories(examinedEnrolments),
    bookedExams: useBookedExams(student.id),
  });

  return mapQuery(state, (data) =>
    data.exams.flatMap((exam) => {
      const availability = data.availabilities.get(exam.session.id);
      if (!availability) return [];
      const entry = data.plan.entries.find(({ module }) => module.id === exam.module.id);
      const enrolment = entry?.enrolment ?? null;
      const history = data.histories.get(exam.module.id) ?? { lessons: [], records: [] };
      const bookedExam = data.bookedExams.find(
        ({ booking }) => booking.id === enrolment?.activeBookingId,
      );
      return {
        ...exam,
        now,
        availability,
        enrolment,
        history,
        prerequisites: entry?.prerequisites ?? [],
        attendance: summarizeAttendance(history, enrolment, now),
        waitlistPosition: findWaitlistPosition(availability, enrolment),
        bookedSession: bookedExam?.session ?? null,
        bookingId: bookedExam?.session.id === exam.session.id ? bookedExam.booking.id : null,
      };
    }),
  );
}

/** Returns the exam sessions of `moduleIds` whose booking is open or is still to open. */
export function useModuleExamOffers(moduleIds: string[] | undefined): QueryState<ExamOffer[]> {
  const now = useNow();
  const sessionLists = useLiveQueries(
    moduleIds?.map((moduleId) => queryUpcomingExamSessions(moduleId, now)),
  );
  const offers = useExamOffers(
    mapQuery(sessionLists, (lists) => sortBy(lists.flat(), ['startsAt'])),
  );
  return mapQuery(offers, (allOffers) =>
    allOffers.filter((offer) =>
      ['open', 'not_yet_open'].includes(getBookingWindowState(offer.session, offer.now)),
    ),
  );
}

/** Returns the offers of every module whose exam the signed-in student is due to take. */
export function useOpenExamOffers(): QueryState<ExamOffer[]> {
  const student = useProfile();
  const plan = useStudyPlan(student);
  const entries = plan.data && listEntriesAwaitingExam(plan.data, student.year);
  const offers = useModuleExamOffers(entries?.map(({ module }) => module.id));
  return mapQuery(combineQueries({ plan, offers }), (data) => data.offers);
}

/** The data is null when the exam session does not exist. */
export function useExamOffer(sessionId: string): QueryState<ExamOffer | null> {
  const sessions = mapQuery(useRecords('examSessions', [sessionId]), (records) => [
    ...records.values(),
  ]);
  return mapQuery(useExamOffers(sessions), ([offer]) => offer ?? null);
}

export function isOpenNow({ session, now }: ExamOffer): boolean {
  return getBookingWindowState(session, now) === 'open';
}

import type { Booking, ExamSession, SeatAvailability } from '@cavalletto/domain/exams/types';
import type { Module } from '@cavalletto/domain/modules/types';
import { HONOURS_GRADE } from '@cavalletto/domain/study-plan/grade';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { partition } from 'es-toolkit';
import { isAtRisk } from './attendance';
import { sampleGrade } from './enrolments';
import { getRelativeTime, getRelativeWorkingTime } from './getRelativeTime';
import { FEATURED_STUDENT_ID } from './people';

type SessionPlan = [
  id: string,
  dayOffset: number,
  time: string,
  roomId: string,
  seats: number,
  bookedCount: number,
];

/** Each id starts with its module id. The comment is what the featured student meets. */
const SESSION_PLANS: SessionPlan[] = [
  ['TEC2-held', -18, '09:30', 'pittura', 12, 9], // passed with honours
  ['STA1-awaiting', -2, '10:00', 'aula-magna', 20, 12],
  ['DIS-closed', 4, '09:00', 'gipsoteca', 20, 11], // booked, past the deadline
  ['PIT2-first', 28, '09:30', 'aula-magna', 24, 20], // bookable
  ['ANA2-first', 33, '14:00', 'gipsoteca', 30, 12], // attendance
  ['EST-first', 36, '10:00', 'aula-12', 12, 12], // no_seats
  ['STA2-first', 39, '09:00', 'aula-magna', 40, 14], // booked
  ['INC-first', 42, '09:30', 'incisione', 16, 7], // prereq
  ['MET-first', 45, '14:30', 'aula-12', 25, 5], // not_enrolled
  ['STA2-second', 53, '09:00', 'aula-magna', 40, 0], // duplicate
  ['TEC2-second', 56, '09:30', 'pittura', 18, 0], // already_passed
  ['ING-first', 75, '11:00', 'aula-7', 30, 0], // window
  ['PIT1-first', 30, '14:00', 'pittura', 24, 13],
  ['FEN-first', 34, '10:00', 'aula-7', 20, 8],
];

const FEATURED_STUDENT_SESSION_IDS = ['TEC2-held', 'DIS-closed', 'STA2-first'];

export interface DemoExam {
  session: ExamSession;
  availability: SeatAvailability;
  bookings: Booking[];
}

function createBooking(
  session: ExamSession,
  studentId: string,
  seatNumber: number,
  now: number,
): Booking {
  const id = `${session.id}-${studentId}`;
  const booking: Booking = {
    id,
    sessionId: session.id,
    moduleId: session.moduleId,
    studentId,
    status: 'booked',
    outcome: null,
    grade: null,
    seatNumber,
    createdAt: getRelativeTime(Math.min(now, session.bookingClosesAt), -3, '18:12'),
  };
  if (session.status !== 'held') return booking;
  if (seatNumber === 8) return { ...booking, status: 'attended', outcome: 'failed' };
  if (seatNumber === 9) return { ...booking, status: 'absent' };
  const grade = studentId === FEATURED_STUDENT_ID ? HONOURS_GRADE : sampleGrade(id);
  return { ...booking, status: 'attended', outcome: 'passed', grade };
}

export function createExams(enrolments: Enrolment[], now: number): DemoExam[] {
  return SESSION_PLANS.map(([id, dayOffset, time, roomId, seats, bookedCount]) => {
    const startsAt = getRelativeWorkingTime(now, dayOffset, time);
    const session: ExamSession = {
      id,
      moduleId: id.replace(/-.*/, ''),
      startsAt,
      roomId,
      seats,
      bookingOpensAt: getRelativeTime(startsAt, -63, '09:00'),
      bookingClosesAt: getRelativeTime(startsAt, -7, '23:59'),
      minAttendancePct: 80,
      status: id.endsWith('held') ? 'held' : 'open',
      calendarSequence: 0,
      updatedAt: now,
    };
    const [featured, others] = partition(
      enrolments.filter(
        (enrolment) =>
          enrolment.moduleId === session.moduleId &&
          enrolment.state === 'in_progress' &&
          !isAtRisk(enrolment),
      ),
      ({ studentId }) => studentId === FEATURED_STUDENT_ID,
    );
    const bookings = [
      ...(FEATURED_STUDENT_SESSION_IDS.includes(id) ? featured : []),
      ...others.reverse(),
    ]
      .slice(0, bookedCount)
      .map(({ studentId }, index) => createBooking(session, studentId, index + 1, now));
    const takenSeatNumbers = bookings.map(({ seatNumber }) => seatNumber);
    const activeBookingCount = bookings.filter(({ status }) => status === 'booked').length;
    return {
      session,
      bookings,
      availability: { id, startsAt, takenSeatNumbers, activeBookingCount, waitlistEntryIds: [] },
    };
  });
}

/** Returns `enrolment` with the active booking or the pass that `exams` give it. */
export function applyBookings(
  enrolment: Enrolment,
  exams: DemoExam[],
  modules: Module[],
): Enrolment {
  for (const { session, bookings } of exams.filter(
    (exam) => exam.session.moduleId === enrolment.moduleId,
  )) {
    const booking = bookings.find(({ studentId }) => studentId === enrolment.studentId);
    if (booking?.status === 'booked') return { ...enrolment, activeBookingId: booking.id };
    if (booking?.outcome === 'passed') {
      const earnedCredits = modules.find(({ id }) => id === enrolment.moduleId)?.credits ?? null;
      return {
        ...enrolment,
        state: 'passed',
        grade: booking.grade,
        passedAt: session.startsAt,
        passedBookingId: booking.id,
        earnedCredits,
      };
    }
  }
  return enrolment;
}

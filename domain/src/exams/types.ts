export interface ExamSession {
  id: string;
  moduleId: string;
  startsAt: number;
  roomId: string;
  seats: number;
  bookingOpensAt: number;
  bookingClosesAt: number;
  minAttendancePct: number;
  status: 'open' | 'closed' | 'held' | 'cancelled';
  /** iCalendar SEQUENCE of the emailed event; incremented when the time or room changes. */
  calendarSequence: number;
  updatedAt: number;
}

export interface Booking {
  /** The `requestId` of the call that created the booking. */
  id: string;
  sessionId: string;
  moduleId: string;
  studentId: string;
  status: 'booked' | 'cancelled' | 'attended' | 'absent';
  outcome: 'passed' | 'failed' | null;
  grade: number | null;
  /** Internal: 1 to `ExamSession.seats`. Users never see it. */
  seatNumber: number;
  createdAt: number;
}

/** One taken seat. The id is the seat number, so two bookings cannot both create it. */
export interface SeatAssignment {
  id: string;
  bookingId: string;
}

/** Live occupancy of an exam session. It is created with the exam session and shares its id. */
export interface SeatAvailability {
  id: string;
  /** Copy of `ExamSession.startsAt`, so that one query finds the exams that await outcomes. */
  startsAt: number;
  takenSeatNumbers: number[];
  /** Bookings with status `booked`. A booking with an outcome keeps its seat but is not counted. */
  activeBookingCount: number;
  /** Waiting students' entries, first in line first. */
  waitlistEntryIds: string[];
}

export interface WaitlistEntry {
  id: string;
  sessionId: string;
  moduleId: string;
  studentId: string;
  createdAt: number;
}

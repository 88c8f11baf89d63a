export interface Enrolment {
  id: string;
  studentId: string;
  moduleId: string;
  state: 'in_progress' | 'passed';
  /** 18 to 31, where 31 is "30 e lode". Null until passed, and for a pass/fail module. */
  grade: number | null;
  passedAt: number | null;
  /** The module's credits at the time of the pass. */
  earnedCredits: number | null;
  /** Booking whose outcome passed the module. Null for a pass recorded without an exam session. */
  passedBookingId: string | null;
  /** Inclusive start of the period whose lessons count. */
  attendanceStartsAt: number;
  /** Exclusive end of the period whose lessons count. */
  attendanceEndsAt: number;
  activeBookingId: string | null;
  activeWaitlistEntryId: string | null;
}

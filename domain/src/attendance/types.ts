export interface AttendanceWindow {
  /** Equal to `lessonId`. */
  id: string;
  lessonId: string;
  code: string;
  codeIssuedAt: number;
  open: boolean;
}

export interface Attendance {
  id: string;
  lessonId: string;
  moduleId: string;
  studentId: string;
  present: boolean;
  source: 'code' | 'teacher';
  recordedAt: number;
}

/** Wrong codes of one student for one lesson. The id is that of the Attendance record. */
export interface AttendanceAttempts {
  id: string;
  /** Epoch milliseconds of each recent wrong code. */
  failureTimes: number[];
  isBlocked: boolean;
}

export const LESSON_TYPES = ['lesson', 'workshop'] as const;

export type LessonType = (typeof LESSON_TYPES)[number];

/** The fields of a lesson that staff edit and whose replaced values are shown struck through. */
export interface LessonFields {
  moduleId: string;
  teacherId: string;
  roomId: string;
  type: LessonType;
  startsAt: number;
  endsAt: number;
}

export interface Lesson extends LessonFields {
  id: string;
  status: 'scheduled' | 'changed' | 'cancelled';
  changeNote: string | null;
  /** Last replaced value of each changed field. */
  previousValues: Partial<LessonFields>;
  seriesId: string | null;
  isAttendanceOpen: boolean;
  isAttendanceRecorded: boolean;
  updatedAt: number;
}

/** `following` is a lesson and every later lesson of its series. */
export const EDIT_SCOPES = ['single', 'following'] as const;

export type EditScope = (typeof EDIT_SCOPES)[number];

export interface WeeklyRecurrence {
  /** Any time on the last day that can have a lesson. */
  untilAt: number;
  /** Dates (YYYY-MM-DD) without a lesson. The first lesson is never skipped. */
  skippedDateKeys: string[];
}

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

import type { Lesson } from '../calendar/types';
import type { PublicProfile } from '../people/types';
import type { Enrolment } from '../study-plan/types';
import { isLessonInEnrolment } from './summary';
import type { Attendance } from './types';

export interface EnrolledStudent {
  student: PublicProfile;
  enrolment: Enrolment;
}

/** A student who is expected at a lesson. */
export interface Attendee {
  student: PublicProfile;
  record: Attendance | null;
}

/** Returns the `students` for whom `lesson` counts, each with their entry of `records`. */
export function listAttendees(
  lesson: Lesson,
  students: EnrolledStudent[],
  records: Attendance[],
): Attendee[] {
  const recordsByStudentId = new Map(records.map((record) => [record.studentId, record]));
  return students
    .filter(({ enrolment }) => isLessonInEnrolment(lesson, enrolment))
    .map(({ student }) => ({ student, record: recordsByStudentId.get(student.id) ?? null }));
}

export function isPresent({ record }: { record: Attendance | null }): boolean {
  return record?.present ?? false;
}

import { getAttendanceId, isLessonInEnrolment } from '@cavalletto/domain/attendance/summary';
import type { Attendance } from '@cavalletto/domain/attendance/types';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { MINUTE_MS } from '@cavalletto/domain/common/time';
import type { Enrolment } from '@cavalletto/domain/study-plan/types';
import { FEATURED_STUDENT_ID } from './people';
import { sampleFraction } from './sampleFraction';

const AT_RISK_ABSENCE_INTERVAL = 4;

export function isAtRisk({ id, studentId, moduleId }: Enrolment): boolean {
  if (studentId === FEATURED_STUDENT_ID) return moduleId === 'ANA2';
  return sampleFraction(`risk/${id}`) < 0.1;
}

/** A student at risk misses every fourth lesson, which is 75%; the others miss one in 8 to 19. */
export function createAttendance(enrolment: Enrolment, lessons: Lesson[]): Attendance[] {
  const { id, studentId, moduleId } = enrolment;
  const absenceInterval = isAtRisk(enrolment)
    ? AT_RISK_ABSENCE_INTERVAL
    : 8 + Math.floor(sampleFraction(`absence/${id}`) * 12);
  return lessons
    .filter((lesson) => lesson.moduleId === moduleId && lesson.isAttendanceRecorded)
    .filter((lesson) => isLessonInEnrolment(lesson, enrolment))
    .map((lesson, index) => {
      const present = (index + 1) % absenceInterval !== 0;
      const fraction = sampleFraction(`${lesson.id}/${studentId}`);
      return {
        id: getAttendanceId(lesson.id, studentId),
        lessonId: lesson.id,
        moduleId,
        studentId,
        present,
        source: present && fraction < 0.85 ? 'code' : 'teacher',
        recordedAt: lesson.startsAt + Math.ceil(fraction * 12) * MINUTE_MS,
      };
    });
}

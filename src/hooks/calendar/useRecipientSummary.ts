import { isLessonInEnrolment } from '@cavalletto/domain/attendance/summary';
import type { LessonFields } from '@cavalletto/domain/calendar/types';
import { uniq } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { queryModuleEnrolments } from '../../services/study-plan/queries';
import { useLiveQueries } from '../common/useLiveQuery';

/** Counts the students who have any of `lessons` in their calendar. Undefined while loading. */
function useStudentCount(lessons: LessonFields[]): number | undefined {
  const moduleIds = uniq(lessons.map(({ moduleId }) => moduleId));
  const enrolmentLists = useLiveQueries(
    moduleIds.map((moduleId) => queryModuleEnrolments(moduleId, 'in_progress', 'never')),
  );
  const studentIds = enrolmentLists.data
    ?.flat()
    .filter((enrolment) =>
      lessons.some(
        (lesson) =>
          lesson.moduleId === enrolment.moduleId && isLessonInEnrolment(lesson, enrolment),
      ),
    )
    .map(({ studentId }) => studentId);
  return studentIds && uniq(studentIds).length;
}

/** Returns the sentence that says who is notified about `lessons`: the versions of one lesson. */
export function useRecipientSummary(lessons: LessonFields[]): string {
  const { t } = useTranslation();
  const count = useStudentCount(lessons);
  const teacherCount = uniq(lessons.map(({ teacherId }) => teacherId)).length;
  const teachers = t('calendar.recipients.teachers', { count: teacherCount });
  if (count === undefined) return t('calendar.recipients.uncounted', { teachers });
  return count === 0
    ? t('calendar.recipients.noStudents', { teachers })
    : t('calendar.recipients.students', { count, teachers });
}

import { sortBy, uniqBy } from 'es-toolkit';
import { formatCsv } from '../common/exportFormat';
import type { Locale, Localized } from '../common/locale';
import { toAcademyMoment } from '../common/time';
import { isPresent } from './attendees';
import type { StudentReport } from './report';

const SUMMARY_HEADERS: Localized<string[]> = {
  en: ['Student number', 'Student', 'Present', 'Lessons held', 'Attendance %'],
  it: ['Matricola', 'Studente', 'Presenze', 'Lezioni svolte', 'Frequenza %'],
};

/**
 * Returns one row for each student and one column for each held lesson. A cell is P for present,
 * A for absent, and empty when the lesson does not count for that student.
 */
export function formatAttendanceCsv(reports: StudentReport[], locale: Locale): string {
  const heldLessons = reports.flatMap((report) => report.heldLessons.map(({ lesson }) => lesson));
  const lessons = sortBy(
    uniqBy(heldLessons, ({ id }) => id),
    ['startsAt'],
  );
  const lessonHeaders = lessons.map(({ startsAt }) =>
    toAcademyMoment(startsAt).format('DD/MM/YYYY HH:mm'),
  );

  const rows = reports.map((report) => {
    const marksByLessonId = new Map(
      report.heldLessons.map((held) => [held.lesson.id, isPresent(held) ? 'P' : 'A']),
    );
    return [
      report.student.studentNumber,
      report.student.fullName,
      report.presentCount,
      report.heldCount,
      report.percentage,
      ...lessons.map(({ id }) => marksByLessonId.get(id) ?? null),
    ];
  });
  return formatCsv([[...SUMMARY_HEADERS[locale], ...lessonHeaders], ...rows]);
}

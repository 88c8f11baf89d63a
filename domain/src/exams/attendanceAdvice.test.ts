import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import {
  buildTestAttendance,
  buildTestEnrolment,
  buildTestExamSession,
  buildTestLesson,
} from '../../../tests/support/builders';
import { addDays, parseAcademyTime } from '../common/time';
import { findAttendanceRecovery } from './attendanceAdvice';

const NOW = parseAcademyTime('2027-01-12', '09:00');
const heldLessons = range(1, 17).map((dayCount) =>
  buildTestLesson({ startsAt: addDays(NOW, -dayCount) }),
);
const session = buildTestExamSession({
  minAttendancePct: 80,
  bookingClosesAt: parseAcademyTime('2027-02-05', '23:59'),
});

/** The student has attended 12 of 16 lessons. */
function findRecoveryWith(futureLessons) {
  const history = {
    lessons: [...heldLessons, ...futureLessons],
    records: heldLessons.slice(0, 12).map((lesson) => buildTestAttendance(lesson)),
  };
  return findAttendanceRecovery(history, buildTestEnrolment(), session, NOW);
}

function buildLessons(dateKeys, fields = {}) {
  return dateKeys.map((dateKey) =>
    buildTestLesson({ startsAt: parseAcademyTime(dateKey, '14:00'), ...fields }),
  );
}

const threeLessons = buildLessons(['2027-01-14', '2027-01-19', '2027-01-21']);

it('returns the lesson count and the date on which the student qualifies', () => {
  expect(
    findRecoveryWith([...buildLessons(['2027-02-02', '2027-01-28']), ...threeLessons]),
  ).toEqual({ lessonCount: 4, qualifiesAt: Date.parse('2027-01-28T13:00:00Z') });
});

it('returns null when the qualifying lesson is after the booking deadline', () => {
  expect(findRecoveryWith([...threeLessons, ...buildLessons(['2027-02-06'])])).toBeNull();
});

it('does not count a cancelled lesson', () => {
  expect(
    findRecoveryWith([...threeLessons, ...buildLessons(['2027-01-28'], { status: 'cancelled' })]),
  ).toBeNull();
});

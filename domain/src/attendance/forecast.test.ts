import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  buildTestAttendance,
  buildTestEnrolment,
  buildTestExamSession,
  buildTestLesson,
} from '../../../tests/support/builders';
import { DAY_MS, HOUR_MS } from '../common/time';
import { findNextExamSession, forecastAttendance, listRemainingLessons } from './forecast';

const NOW = Date.parse('2027-01-12T10:00:00Z');
const enrolment = buildTestEnrolment();

/** One lesson on each of `heldCount` past days and `remainingCount` coming days. */
function buildHistory(presentCount, heldCount, remainingCount) {
  const dayOffsets = [...range(-heldCount, 0), ...range(1, remainingCount + 1)];
  const lessons = dayOffsets.map((offset) => buildTestLesson({ startsAt: NOW + offset * DAY_MS }));
  return {
    lessons,
    records: lessons.slice(0, presentCount).map((lesson) => buildTestAttendance(lesson)),
  };
}

describe('forecastAttendance at a threshold of 80%', () => {
  const session = buildTestExamSession({
    minAttendancePct: 80,
    bookingClosesAt: NOW + 90 * DAY_MS,
  });

  it.each([
    [23, 25, 10, 'canMiss', 5],
    [4, 5, 3, 'canMiss', 0],
    [0, 0, 10, 'canMiss', 2],
    [4, 5, 0, 'final', 0],
    [12, 16, 4, 'mustAttend', 4],
    [12, 16, 3, 'unreachable', 0],
  ])(
    'turns %i of %i with %i remaining into %s %i',
    (presentCount, heldCount, remainingCount, kind, lessonCount) => {
      const history = buildHistory(presentCount, heldCount, remainingCount);

      expect(forecastAttendance(history, enrolment, session, NOW)).toMatchObject({
        kind,
        lessonCount,
      });
    },
  );

  it('compares the rounded percentage, so 35 of 44 is enough', () => {
    expect(forecastAttendance(buildHistory(34, 43, 5), enrolment, session, NOW).lessonCount).toBe(
      1,
    );
  });

  it('ignores lessons that start after booking closes', () => {
    const closingSession = { ...session, bookingClosesAt: NOW + 4 * DAY_MS };

    expect(forecastAttendance(buildHistory(12, 16, 10), enrolment, closingSession, NOW).kind).toBe(
      'unreachable',
    );
  });
});

describe('listRemainingLessons', () => {
  const runningLesson = buildTestLesson({ startsAt: NOW - HOUR_MS });
  const laterLesson = buildTestLesson({ startsAt: NOW + DAY_MS });

  it('lists running and later lessons, earliest first', () => {
    const history = { lessons: [laterLesson, runningLesson], records: [] };

    expect(listRemainingLessons(history, enrolment, NOW)).toEqual([runningLesson, laterLesson]);
  });

  it('omits a running lesson that has a record', () => {
    const history = { lessons: [runningLesson], records: [buildTestAttendance(runningLesson)] };

    expect(listRemainingLessons(history, enrolment, NOW)).toEqual([]);
  });

  it('omits a cancelled lesson', () => {
    const history = { lessons: [{ ...laterLesson, status: 'cancelled' }], records: [] };

    expect(listRemainingLessons(history, enrolment, NOW)).toEqual([]);
  });

  it('omits a lesson after the attendance period', () => {
    const history = { lessons: [laterLesson], records: [] };

    expect(listRemainingLessons(history, { ...enrolment, attendanceEndsAt: NOW }, NOW)).toEqual([]);
  });
});

describe('findNextExamSession', () => {
  it('returns the earliest upcoming exam session', () => {
    const sessions = [
      buildTestExamSession({ id: 'later', startsAt: NOW + 9 * DAY_MS }),
      buildTestExamSession({ id: 'earlier', startsAt: NOW + 2 * DAY_MS }),
    ];

    expect(findNextExamSession(sessions, NOW).id).toBe('earlier');
  });

  it.each([{ status: 'cancelled' }, { status: 'held' }, { startsAt: NOW }])(
    'ignores an exam session with %j',
    (fields) => {
      const session = buildTestExamSession({ startsAt: NOW + DAY_MS, ...fields });

      expect(findNextExamSession([session], NOW)).toBeNull();
    },
  );
});

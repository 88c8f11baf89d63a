import { describe, expect, it } from 'vitest';
import {
  buildTestAttendance,
  buildTestEnrolment,
  buildTestLesson,
} from '../../../tests/support/builders';
import { DAY_MS, HOUR_MS } from '../common/time';
import { calculatePercentage, summarizeAttendance } from './summary';

const NOW = Date.parse('2027-01-12T10:00:00Z');
const endedLesson = buildTestLesson({ startsAt: NOW - DAY_MS });
const runningLesson = buildTestLesson({ startsAt: NOW - HOUR_MS });

it.each([
  [0, 0, null],
  [0, 4, 0],
  [2, 3, 67],
  [23, 40, 58],
])('calculates %i of %i lessons as %s percent', (presentCount, heldCount, expected) => {
  expect(calculatePercentage(presentCount, heldCount)).toBe(expected);
});

describe('summarizeAttendance', () => {
  it('counts an ended lesson without a record as an absence', () => {
    const summary = summarizeAttendance(
      { lessons: [endedLesson], records: [] },
      buildTestEnrolment(),
      NOW,
    );

    expect(summary).toEqual({ presentCount: 0, heldCount: 1, percentage: 0 });
  });

  it('counts a running lesson once the student has a record', () => {
    const history = { lessons: [runningLesson], records: [buildTestAttendance(runningLesson)] };

    expect(summarizeAttendance(history, buildTestEnrolment(), NOW).percentage).toBe(100);
  });

  it('ignores a running lesson without a record', () => {
    expect(
      summarizeAttendance({ lessons: [runningLesson], records: [] }, buildTestEnrolment(), NOW)
        .heldCount,
    ).toBe(0);
  });

  it('ignores a cancelled lesson, even with a record', () => {
    const lesson = { ...endedLesson, status: 'cancelled' as const };
    const history = { lessons: [lesson], records: [buildTestAttendance(lesson)] };

    expect(summarizeAttendance(history, buildTestEnrolment(), NOW).heldCount).toBe(0);
  });

  it.each([
    ['before the attendance period', { attendanceStartsAt: NOW }],
    ['after the attendance period', { attendanceEndsAt: NOW - DAY_MS }],
    ['after the pass', { passedAt: NOW - 2 * DAY_MS }],
  ])('ignores a lesson %s', (_description, enrolmentFields) => {
    const enrolment = buildTestEnrolment(enrolmentFields);

    expect(
      summarizeAttendance({ lessons: [endedLesson], records: [] }, enrolment, NOW).heldCount,
    ).toBe(0);
  });
});

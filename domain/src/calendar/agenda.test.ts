import { expect, it } from 'vitest';
import { buildTestExamSession, buildTestLesson } from '../../../tests/support/builders';
import { getWeekRange, HOUR_MS, parseAcademyTime } from '../common/time';
import {
  buildExamEntry,
  buildLessonEntry,
  findNextLesson,
  getDayMarkers,
  isLessonInProgress,
  listDays,
  summarizeEntries,
} from './agenda';

function buildEntry(dateKey: string, clockTime: string, fields = {}) {
  const startsAt = parseAcademyTime(dateKey, clockTime);
  return buildLessonEntry(buildTestLesson({ startsAt, ...fields }));
}

it.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('ends the week of %s with a Sunday of %i hours', (dateKey, hourCount) => {
  const days = listDays(getWeekRange(parseAcademyTime(dateKey)));

  const hourCounts = days.map(({ startsAt, endsAt }) => (endsAt - startsAt) / HOUR_MS);
  expect(hourCounts).toEqual([24, 24, 24, 24, 24, 24, hourCount]);
});

it('marks the day in Rome of a lesson just after midnight', () => {
  expect(getDayMarkers([buildEntry('2027-01-11', '00:30')])).toEqual({ '2027-01-11': 'scheduled' });
});

it.each(['changed', 'cancelled'])('marks a day with a %s lesson as changed', (status) => {
  const entries = [
    buildEntry('2027-01-12', '09:00', { status }),
    buildEntry('2027-01-12', '14:00'),
  ];

  expect(getDayMarkers(entries)).toEqual({ '2027-01-12': 'changed' });
});

it('skips earlier and cancelled lessons when it finds the next one', () => {
  const lessons = [
    buildTestLesson({ startsAt: 40 }),
    buildTestLesson({ startsAt: 5 }),
    buildTestLesson({ startsAt: 20, status: 'cancelled' }),
    buildTestLesson({ startsAt: 30 }),
  ];

  expect(findNextLesson(lessons, 10)).toMatchObject({ startsAt: 30 });
});

it.each([
  [9, 'scheduled', false],
  [10, 'scheduled', true],
  [20, 'scheduled', false],
  [15, 'cancelled', false],
])('at time %i a %s lesson from 10 to 20 is in progress: %s', (now, status, expected) => {
  const lesson = buildTestLesson({ startsAt: 10, endsAt: 20, status });

  expect(isLessonInProgress(lesson, now)).toBe(expected);
});

it('leaves cancelled lessons out of a summary', () => {
  const entries = [
    buildEntry('2027-01-12', '09:00'),
    buildEntry('2027-01-12', '14:00', { status: 'cancelled' }),
    buildExamEntry(buildTestExamSession(), null),
  ];

  expect(summarizeEntries(entries)).toEqual({ lessonCount: 1, hourCount: 2, examCount: 1 });
});

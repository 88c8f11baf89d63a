import { expect, it } from 'vitest';
import { HOUR_MS, parseAcademyTime } from '../common/time';
import { countDaysBetween, listOccurrences } from './series';

function listStartTimes(firstDateKey: string, untilDateKey: string, skippedDateKeys = []) {
  const startsAt = parseAcademyTime(firstDateKey, '09:00');
  return listOccurrences(
    { startsAt, endsAt: startsAt + HOUR_MS },
    { untilAt: parseAcademyTime(untilDateKey), skippedDateKeys },
  ).map((interval) => new Date(interval.startsAt).toISOString());
}

it.each([
  ['2027-03-21', '2027-03-28', ['2027-03-21T08:00:00.000Z', '2027-03-28T07:00:00.000Z']],
  ['2027-10-25', '2027-11-01', ['2027-10-25T07:00:00.000Z', '2027-11-01T08:00:00.000Z']],
])('keeps 09:00 in Rome across the clock change after %s', (first, until, expectedTimes) => {
  expect(listStartTimes(first, until)).toEqual(expectedTimes);
});

it('stops before a week that is past untilAt', () => {
  expect(listStartTimes('2027-01-12', '2027-01-25')).toHaveLength(2);
});

it('never skips the first lesson', () => {
  expect(listStartTimes('2027-01-12', '2027-01-12', ['2027-01-12'])).toHaveLength(1);
});

it('counts the 23-hour day as one day', () => {
  expect(countDaysBetween(parseAcademyTime('2027-03-28'), parseAcademyTime('2027-03-29'))).toBe(1);
});

import { describe, expect, it } from 'vitest';
import { formatDate } from './formatDate';
import { addDays, getAcademicYear, getWeekRange, parseAcademyTime, toDateKey } from './time';

describe('parseAcademyTime', () => {
  it.each([
    ['2027-01-12', '2027-01-12T08:30:00Z'],
    ['2027-07-12', '2027-07-12T07:30:00Z'],
    ['2060-07-12', '2060-07-12T07:30:00Z'],
  ])('reads 09:30 on %s as %s', (dateKey, expected) => {
    expect(parseAcademyTime(dateKey, '09:30')).toBe(Date.parse(expected));
  });

  it('returns NaN for a date that does not exist', () => {
    expect(parseAcademyTime('2027-02-30')).toBeNaN();
  });
});

it('keeps the clock time when addDays crosses the March clock change', () => {
  expect(addDays(Date.parse('2027-03-23T08:00:00Z'), 7)).toBe(Date.parse('2027-03-30T07:00:00Z'));
});

it('assigns a Sunday to the week that started on the previous Monday', () => {
  expect(toDateKey(getWeekRange(parseAcademyTime('2027-01-17', '23:30')).startsAt)).toBe(
    '2027-01-11',
  );
});

it.each([
  ['2027-08-31', '23:59', 2026],
  ['2027-09-01', '00:00', 2027],
])('assigns %s %s to academic year %i', (dateKey, clockTime, expected) => {
  expect(getAcademicYear(parseAcademyTime(dateKey, clockTime))).toBe(expected);
});

it.each([
  ['en', 'Tue 9 Feb, 09:30'],
  ['it', 'mar 9 feb, 09:30'],
] as const)('formats a date in Europe/Rome for locale %s', (locale, expected) => {
  expect(formatDate(Date.parse('2027-02-09T08:30:00Z'), 'shortDateTime', locale)).toBe(expected);
});

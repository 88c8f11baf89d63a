import { expect, it } from 'vitest';
import { suggestDeadline, suggestSchedule } from './sessionSchedule';

it('suggests 09:00 in four weeks, bookable from the current hour, across a clock change', () => {
  expect(suggestSchedule(Date.parse('2027-03-02T15:42+01:00'))).toEqual({
    startsAt: Date.parse('2027-03-30T09:00+02:00'),
    bookingOpensAt: Date.parse('2027-03-02T15:00+01:00'),
    bookingClosesAt: Date.parse('2027-03-23T23:59+01:00'),
  });
});

it.each(['2027-01-09', '2027-01-10'])('suggests a Monday on the weekend day %s', (date) => {
  const { startsAt } = suggestSchedule(Date.parse(`${date}T12:00+01:00`));

  expect(startsAt).toBe(Date.parse('2027-02-08T09:00+01:00'));
});

it.each([
  ['2027-02-01T12:00+01:00', '2027-02-02T23:59+01:00'],
  ['2027-02-05T12:00+01:00', '2027-02-08T23:59+01:00'],
  ['2027-02-09T08:00+01:00', '2027-02-09T09:30+01:00'],
])('at %s suggests the deadline %s for an exam on 9 February', (now, expectedDeadline) => {
  const startsAt = Date.parse('2027-02-09T09:30+01:00');

  expect(suggestDeadline(startsAt, Date.parse(now))).toBe(Date.parse(expectedDeadline));
});

import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildTestExamEvent } from '../../../tests/support/deliveryBuilders';
import { DAY_MS } from '../common/time';
import { listExpectedReminders, mergeExamEvents } from './reminders';

const NOW = Date.parse('2027-01-12T09:00Z');
const OPTIONS = { reminderHoursBefore: 24, locale: 'en' } as const;

describe('listExpectedReminders', () => {
  it('describes the exam and links to its booking', () => {
    expect(listExpectedReminders([buildTestExamEvent()], OPTIONS, NOW)).toEqual([
      {
        bookingId: 'booking',
        firesAt: Date.parse('2027-02-08T08:30Z'),
        title: 'Exam tomorrow: Pittura 2',
        body: 'Tue 9 Feb, 09:30 · Aula Magna',
        deepLink: 'bookings/booking',
      },
    ]);
  });

  it.each([
    ['March', '2027-03-28T09:30+02:00', '2027-03-27T08:30+01:00', 'Sun 28 Mar, 09:30 · Aula Magna'],
    [
      'October',
      '2027-10-31T09:30+01:00',
      '2027-10-30T10:30+02:00',
      'Sun 31 Oct, 09:30 · Aula Magna',
    ],
  ])(
    'fires 24 elapsed hours before an exam across the %s clock change',
    (_month, startsAt, firesAt, body) => {
      const exam = buildTestExamEvent({ startsAt: Date.parse(startsAt) });

      expect(listExpectedReminders([exam], OPTIONS, NOW)).toMatchObject([
        { firesAt: Date.parse(firesAt), title: 'Exam tomorrow: Pittura 2', body },
      ]);
    },
  );

  it.each([
    [3, 'Exam today: Pittura 2'],
    [12, 'Exam tomorrow: Pittura 2'],
    [48, 'Exam coming up: Pittura 2'],
  ])('titles a reminder %i hours before 09:30 "%s"', (reminderHoursBefore, title) => {
    const options = { ...OPTIONS, reminderHoursBefore };

    expect(listExpectedReminders([buildTestExamEvent()], options, NOW)).toMatchObject([{ title }]);
  });

  it('omits a reminder whose time has come', () => {
    const exam = buildTestExamEvent({ startsAt: NOW + DAY_MS });

    expect(listExpectedReminders([exam], OPTIONS, NOW)).toEqual([]);
  });

  it('omits a cancelled booking', () => {
    const exam = buildTestExamEvent({ isCancelled: true });

    expect(listExpectedReminders([exam], OPTIONS, NOW)).toEqual([]);
  });

  it('keeps the earliest 64 reminders', () => {
    const exams = range(70, 1, -1).map((dayCount) =>
      buildTestExamEvent({ uid: `day-${dayCount}`, startsAt: NOW + dayCount * DAY_MS }),
    );

    const reminders = listExpectedReminders(exams, OPTIONS, NOW);

    expect([reminders.length, reminders.at(-1).bookingId]).toEqual([64, 'day-65']);
  });
});

describe('mergeExamEvents', () => {
  const booked = buildTestExamEvent({ sequence: 0 });
  const moved = buildTestExamEvent({ sequence: 1, startsAt: NOW + 40 * DAY_MS });
  const cancelled = buildTestExamEvent({ sequence: 1, isCancelled: true });

  it('applies a higher sequence', () => {
    expect(mergeExamEvents([booked], [moved])).toEqual([moved]);
  });

  it('ignores a lower sequence', () => {
    expect(mergeExamEvents([moved], [booked])).toEqual([moved]);
  });

  it('never restores a cancelled booking', () => {
    expect(mergeExamEvents([cancelled], [moved])).toEqual([cancelled]);
  });

  it('keeps the other bookings', () => {
    const otherExam = buildTestExamEvent({ uid: 'other' });

    expect(mergeExamEvents([booked], [otherExam])).toEqual([booked, otherExam]);
  });
});

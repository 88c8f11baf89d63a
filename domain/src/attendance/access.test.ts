import { describe, expect, it } from 'vitest';
import { buildTestLesson, buildTestModule } from '../../../tests/support/builders';
import { findAccessRefusal, isAttendancePending } from './access';
import { describeAccessRefusal } from './messages';

// 09:00 to 11:00 in Rome. Daylight saving starts on 28 March, inside the teacher's 7 days.
const lesson = buildTestLesson({
  teacherId: 'substitute',
  startsAt: Date.parse('2027-03-25T09:00+01:00'),
});
const module = buildTestModule({
  teacherId: 'teacher',
  substituteTeacherIds: ['substitute', 'other-substitute'],
});
const input = { profile: { id: 'teacher', role: 'teacher' }, lesson, module, now: lesson.startsAt };

describe('findAccessRefusal', () => {
  it.each([
    ['teacher', null],
    ['substitute', null],
    ['other-substitute', 'forbidden'],
  ])('gives %s the result %s', (id, expected) => {
    expect(findAccessRefusal({ ...input, profile: { id, role: 'teacher' } })).toBe(expected);
  });

  it.each([
    ['2027-03-24T23:59:59.999+01:00', 'too_early'],
    ['2027-03-25T00:00:00.000+01:00', null],
    ['2027-04-01T11:00:00.000+02:00', null],
    ['2027-04-01T11:00:00.001+02:00', 'too_late'],
  ])('gives a teacher at %s the result %s', (time, expected) => {
    expect(findAccessRefusal({ ...input, now: Date.parse(time) })).toBe(expected);
  });

  it('sets staff no deadline', () => {
    const profile = { id: 'staff', role: 'staff' };

    expect(findAccessRefusal({ ...input, profile, now: Date.parse('2030-01-01') })).toBeNull();
  });

  it('refuses a cancelled lesson', () => {
    expect(findAccessRefusal({ ...input, lesson: { ...lesson, status: 'cancelled' } })).toBe(
      'lesson_cancelled',
    );
  });
});

it('names the deadline in the refusal after 7 days', () => {
  expect(describeAccessRefusal('too_late', lesson, 'en')).toBe(
    'The 7 days for changing attendance ended on Thu 1 Apr, 11:00. Ask the office for a correction.',
  );
});

it.each([
  ['an ended lesson', {}, true],
  ['a running lesson', { endsAt: lesson.endsAt + 1 }, false],
  ['a recorded lesson', { isAttendanceRecorded: true }, false],
  ['a cancelled lesson', { status: 'cancelled' }, false],
])('decides whether %s is pending', (_description, fields, expected) => {
  expect(isAttendancePending({ ...lesson, ...fields }, lesson.endsAt)).toBe(expected);
});

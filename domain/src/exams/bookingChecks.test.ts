import { describe, expect, it } from 'vitest';
import {
  buildTestEnrolment,
  buildTestExamSession,
  buildTestModule,
} from '../../../tests/support/builders';
import { parseAcademyTime } from '../common/time';
import { findBookingRefusal } from './bookingChecks';
import { describeBookingRefusal } from './describeBookingRefusal';

const OPENS_AT = parseAcademyTime('2027-01-04', '09:00');
const CLOSES_AT = parseAcademyTime('2027-02-02', '23:59');

function buildInput({
  enrolmentState = 'in_progress',
  prerequisiteState = 'passed',
  percentage = 100,
  now = OPENS_AT + 1,
  status = 'open',
  takenSeatNumbers = [],
  waitlistEntryIds = [],
  activeBookingId = null,
} = {}) {
  return {
    now,
    module: buildTestModule({ title: 'Pittura 2' }),
    session: buildTestExamSession({
      status,
      seats: 2,
      minAttendancePct: 80,
      bookingOpensAt: OPENS_AT,
      bookingClosesAt: CLOSES_AT,
    }),
    enrolment: enrolmentState && buildTestEnrolment({ state: enrolmentState, activeBookingId }),
    prerequisites: [
      {
        module: buildTestModule({ title: 'Pittura 1' }),
        enrolment: prerequisiteState && buildTestEnrolment({ state: prerequisiteState }),
      },
    ],
    attendance: { percentage },
    availability: { takenSeatNumbers, waitlistEntryIds },
    bookedSession:
      activeBookingId &&
      buildTestExamSession({ startsAt: parseAcademyTime('2027-02-23', '09:30') }),
  };
}

describe('findBookingRefusal', () => {
  it.each([
    ['every check passes', {}, null],
    ['there is no enrolment', { enrolmentState: null }, 'not_enrolled'],
    ['the module is passed', { enrolmentState: 'passed' }, 'already_passed'],
    ['a prerequisite is in progress', { prerequisiteState: 'in_progress' }, 'prereq'],
    ['a prerequisite has no enrolment', { prerequisiteState: null }, 'prereq'],
    ['attendance equals minAttendancePct', { percentage: 80 }, null],
    ['attendance is 1 below minAttendancePct', { percentage: 79 }, 'attendance'],
    ['no lesson is held', { percentage: null }, null],
    ['now is 1 ms before bookingOpensAt', { now: OPENS_AT - 1 }, 'window'],
    ['now equals bookingOpensAt', { now: OPENS_AT }, null],
    ['now equals bookingClosesAt', { now: CLOSES_AT }, null],
    ['now is 1 ms after bookingClosesAt', { now: CLOSES_AT + 1 }, 'window'],
    ['the status is closed', { status: 'closed' }, 'window'],
    ['the status is held', { status: 'held' }, 'window'],
    ['the status is cancelled', { status: 'cancelled' }, 'window'],
    ['one seat is left', { takenSeatNumbers: [1] }, null],
    ['every seat is taken', { takenSeatNumbers: [1, 2] }, 'no_seats'],
    ['a student is waiting for a free seat', { waitlistEntryIds: ['entry'] }, 'no_seats'],
    ['the student has another booking', { activeBookingId: 'other' }, 'duplicate'],
  ])('decides when %s', (_description, overrides, expected) => {
    expect(findBookingRefusal(buildInput(overrides))).toBe(expected);
  });

  const FAILURES = [
    { enrolmentState: null },
    { prerequisiteState: 'in_progress' },
    { percentage: 10 },
    { status: 'closed' },
    { takenSeatNumbers: [1, 2] },
    { activeBookingId: 'other' },
  ];

  it.each([
    ['not_enrolled', 1],
    ['prereq', 2],
    ['attendance', 3],
    ['window', 4],
    ['no_seats', 5],
  ])('returns %s when checks %i to 6 all fail', (expected, firstCheckNumber) => {
    const overrides = Object.assign({}, ...FAILURES.slice(firstCheckNumber - 1));

    expect(findBookingRefusal(buildInput(overrides))).toBe(expected);
  });
});

describe('describeBookingRefusal', () => {
  it.each([
    ['prereq', { prerequisiteState: null }, 'Prerequisite missing: pass Pittura 1 first.'],
    ['attendance', { percentage: 75 }, 'Your attendance is 75%, and this exam needs 80%.'],
    ['window', { now: OPENS_AT - 1 }, 'Booking opens on Mon 4 Jan, 09:00.'],
    ['window', { now: CLOSES_AT + 1 }, 'Booking closed on Tue 2 Feb, 23:59.'],
    [
      'duplicate',
      { activeBookingId: 'other' },
      'You already have a booking for Pittura 2 on Tue 23 Feb, 09:30.',
    ],
  ])('names the facts of %s for %o', (code, overrides, expected) => {
    expect(describeBookingRefusal(code, buildInput(overrides), 'en')).toBe(expected);
  });
});

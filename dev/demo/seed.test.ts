import { afterEach, expect, it, vi } from 'vitest';
import { bookExam } from '../../tests/support/callAs';
import { FEATURED_STUDENT_ID } from './people';
import { seedDemoAcademy } from './seed';

const EXPECTED_OUTCOMES = {
  'PIT2-first': 'booked',
  'MET-first': 'not_enrolled',
  'TEC2-second': 'already_passed',
  'INC-first': 'prereq',
  'ANA2-first': 'attendance',
  'ING-first': 'window',
  'EST-first': 'no_seats',
  'STA2-second': 'duplicate',
};

afterEach(() => vi.useRealTimers());

it.each(['2027-01-12T09:00:00Z', '2027-08-15T21:59:00Z', '2027-09-02T04:00:00Z'])(
  'gives the featured student a bookable exam and each refusal when seeded at %s',
  async (time) => {
    vi.setSystemTime(time);
    await seedDemoAcademy(Date.now());

    const outcomes = {};
    for (const id of Object.keys(EXPECTED_OUTCOMES)) {
      const result = await bookExam({ id: FEATURED_STUDENT_ID }, { id });
      outcomes[id] = result.ok ? 'booked' : result.code;
    }

    expect(outcomes).toEqual(EXPECTED_OUTCOMES);
  },
);

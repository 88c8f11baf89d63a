import { DAY_MS } from '@cavalletto/domain/common/time';
import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { bookExam, cancelBooking } from '../../../tests/support/callAs';
import {
  createAttendanceHistory,
  createBookableExam,
  createBooking,
  createEnrolledStudent,
  createEnrolment,
  createExamSession,
  createModule,
  createProfile,
  listRecords,
} from '../../../tests/support/fixtures';

function countOutcomes(results) {
  return countBy(results, (result) => (result.ok ? 'booked' : result.code));
}

describe('a successful booking', () => {
  it('stores the booking under its requestId', async () => {
    const { student, session } = await createBookableExam();

    const result = await bookExam(student, session, { requestId: 'request' });

    expect(result).toMatchObject({ ok: true, bookingId: 'request' });
    expect(await listRecords('bookings')).toMatchObject([
      { id: 'request', status: 'booked', studentId: student.id },
    ]);
  });

  it('takes a seat', async () => {
    const { student, session } = await createBookableExam({ seats: 1 });

    await bookExam(student, session);

    expect(await listRecords('seatAvailability')).toMatchObject([{ takenSeatNumbers: [1] }]);
  });

  it('writes a personal notice', async () => {
    const { student, session } = await createBookableExam();

    await bookExam(student, session);

    expect(await listRecords('notices')).toMatchObject([
      { audienceKey: `profile:${student.id}`, category: 'office', pushCategory: 'booking' },
    ]);
  });
});

describe('the six checks', () => {
  it('refuses with not_enrolled without an enrolment', async () => {
    const { session } = await createBookableExam();

    expect(await bookExam(await createProfile(), session)).toMatchObject({
      ok: false,
      code: 'not_enrolled',
    });
  });

  it('refuses with prereq and names only the missing prerequisite', async () => {
    const passedModule = await createModule({ title: 'Pittura 1' });
    const missingModule = await createModule({ title: 'Disegno' });
    const module = await createModule({ prerequisiteIds: [passedModule.id, missingModule.id] });
    const student = await createEnrolledStudent(module);
    await createEnrolment(student, passedModule, { state: 'passed' });

    const result = await bookExam(student, await createExamSession(module));

    expect(result).toMatchObject({
      code: 'prereq',
      message: 'Prerequisite missing: pass Disegno first.',
    });
  });

  it.each([
    [3, 4, { ok: false, code: 'attendance' }],
    [4, 5, { ok: true }],
    [35, 44, { ok: true }],
  ])(
    'compares the rounded percentage of %i of %i lessons with 80',
    async (presentCount, heldCount, expected) => {
      const { module, student, session } = await createBookableExam({ minAttendancePct: 80 });
      await createAttendanceHistory(student, module, { presentCount, heldCount });

      expect(await bookExam(student, session)).toMatchObject(expected);
    },
  );

  it('refuses with window after bookingClosesAt', async () => {
    const { student, session } = await createBookableExam({ bookingClosesAt: Date.now() - 1 });

    expect(await bookExam(student, session)).toMatchObject({ ok: false, code: 'window' });
  });

  it.each([
    ['en', 'No seats left'],
    ['it', 'Posti esauriti'],
  ])('refuses with no_seats in the locale %s of the caller', async (locale, message) => {
    const { module, student, session } = await createBookableExam({ seats: 1 });
    await createBooking(student, session);

    const result = await bookExam(await createEnrolledStudent(module, { locale }), session);

    expect(result).toMatchObject({ ok: false, code: 'no_seats', message });
  });

  it('refuses with duplicate when another session of the module is booked', async () => {
    const { module, student, session } = await createBookableExam();
    await createBooking(student, await createExamSession(module));

    expect(await bookExam(student, session)).toMatchObject({ ok: false, code: 'duplicate' });
  });
});

describe('concurrent requests', () => {
  it.each([
    [2, 1, { booked: 1, no_seats: 1 }],
    [20, 5, { booked: 5, no_seats: 15 }],
  ])('gives %i students exactly %i seats', async (studentCount, seats, expected) => {
    const { module, session } = await createBookableExam({ seats });
    const students = await Promise.all(
      range(studentCount).map(() => createEnrolledStudent(module)),
    );

    const results = await Promise.all(students.map((student) => bookExam(student, session)));

    expect(countOutcomes(results)).toEqual(expected);
  });

  it('books once for a double tap', async () => {
    const { student, session } = await createBookableExam();

    const results = await Promise.all(
      range(2).map(() => bookExam(student, session, { requestId: 'request' })),
    );

    expect(countOutcomes(results)).toEqual({ booked: 2 });
    expect(await listRecords('seatAvailability')).toMatchObject([
      { takenSeatNumbers: [expect.any(Number)] },
    ]);
  });

  it('books one of two sessions of a module that a student requests at once', async () => {
    const { module, student, session } = await createBookableExam();
    const otherSession = await createExamSession(module);

    const results = await Promise.all([
      bookExam(student, session),
      bookExam(student, otherSession),
    ]);

    expect(countOutcomes(results)).toEqual({ booked: 1, duplicate: 1 });
  });
});

describe('a replayed requestId', () => {
  const requestId = 'request';

  it('returns the booking although it took the last seat', async () => {
    const { student, session } = await createBookableExam({ seats: 1 });
    await bookExam(student, session, { requestId });

    expect(await bookExam(student, session, { requestId })).toMatchObject({
      ok: true,
      bookingId: requestId,
    });
  });

  it('writes no second notice', async () => {
    const { student, session } = await createBookableExam();
    await bookExam(student, session, { requestId });

    await bookExam(student, session, { requestId });

    expect(await listRecords('notices')).toHaveLength(1);
  });

  it('is refused for another student', async () => {
    const { module, student, session } = await createBookableExam();
    await bookExam(student, session, { requestId });

    expect(
      await bookExam(await createEnrolledStudent(module), session, { requestId }),
    ).toMatchObject({ code: 'request_conflict' });
  });

  it('is refused for another exam session', async () => {
    const { module, student, session } = await createBookableExam();
    await bookExam(student, session, { requestId });

    expect(await bookExam(student, await createExamSession(module), { requestId })).toMatchObject({
      code: 'request_conflict',
    });
  });

  it('is refused after the booking was cancelled', async () => {
    const { student, session } = await createBookableExam();
    await bookExam(student, session, { requestId });
    await cancelBooking(student, { id: requestId });

    expect(await bookExam(student, session, { requestId })).toMatchObject({
      code: 'request_conflict',
    });
  });
});

it.each([
  ['an expired request', { expiresAt: Date.now() - DAY_MS }, 'timeout'],
  ['an unknown sessionId', { sessionId: 'unknown' }, 'not_found'],
  ['a sessionId with a path separator', { sessionId: 'a/b/c' }, 'invalid_input'],
  ['a missing requestId', { requestId: undefined }, 'invalid_input'],
])('refuses %s and writes nothing', async (_description, overrides, code) => {
  const { student, session } = await createBookableExam();

  expect(await bookExam(student, session, overrides)).toMatchObject({ ok: false, code });
  expect(await listRecords('bookings')).toEqual([]);
});

import { DAY_MS, MINUTE_MS } from '@cavalletto/domain/common/time';
import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  createLessonWithStudent,
  createOpenWindow,
  VALID_CODE,
  WRONG_CODE,
} from '../../../tests/support/attendanceFixtures';
import { callAs } from '../../../tests/support/callAs';
import {
  createEnrolledStudent,
  createEnrolment,
  createLesson,
  createProfile,
  listRecords,
} from '../../../tests/support/fixtures';

async function createOpenLesson(lessonFields = {}) {
  const records = await createLessonWithStudent(lessonFields);
  await createOpenWindow(records.lesson);
  return records;
}

function sendCode(student, lesson, code) {
  return callAs(student, 'registerAttendance', { lessonId: lesson.id, code });
}

function sendWrongCodes(student, lesson, count) {
  return Promise.all(range(count).map(() => sendCode(student, lesson, WRONG_CODE)));
}

function markStudent(teacher, student, lesson, present) {
  return callAs(teacher, 'markAttendance', {
    lessonId: lesson.id,
    studentIds: [student.id],
    present,
  });
}

it('records the student as present with source code', async () => {
  const { student, lesson, module } = await createOpenLesson();

  await sendCode(student, lesson, VALID_CODE);

  expect(await listRecords('attendance')).toMatchObject([
    {
      lessonId: lesson.id,
      moduleId: module.id,
      studentId: student.id,
      present: true,
      source: 'code',
    },
  ]);
});

it('returns nothing but the lesson id on success', async () => {
  const { student, lesson } = await createOpenLesson();

  expect(await sendCode(student, lesson, VALID_CODE)).toEqual({
    ok: true,
    lessonId: lesson.id,
    serverTime: expect.any(Number),
  });
});

it('returns nothing but "Invalid code" for a wrong code', async () => {
  const { student, lesson } = await createOpenLesson();

  expect(await sendCode(student, lesson, WRONG_CODE)).toEqual({
    ok: false,
    code: 'invalid_code',
    message: 'Invalid code',
    serverTime: expect.any(Number),
  });
});

it('refuses a code that is 60 seconds old', async () => {
  const { student, lesson } = await createLessonWithStudent();
  await createOpenWindow(lesson, MINUTE_MS);

  expect(await sendCode(student, lesson, VALID_CODE)).toMatchObject({ code: 'invalid_code' });
});

it('accepts a retry after the code has expired', async () => {
  const { student, lesson } = await createOpenLesson();
  await sendCode(student, lesson, VALID_CODE);
  await createOpenWindow(lesson, MINUTE_MS);

  expect(await sendCode(student, lesson, VALID_CODE)).toMatchObject({ ok: true });
});

it('accepts concurrent duplicates of one registration', async () => {
  const { student, lesson } = await createOpenLesson();

  const results = await Promise.all(range(3).map(() => sendCode(student, lesson, VALID_CODE)));

  expect(results.map(({ ok }) => ok)).toEqual([true, true, true]);
});

it.each(['48291', '4829170', '48291x', 482917])('refuses the malformed code %j', async (code) => {
  const result = await sendCode(await createProfile(), { id: 'lesson' }, code);

  expect(result).toMatchObject({ code: 'invalid_input', field: 'code' });
});

it('refuses a student of another module', async () => {
  const { lesson } = await createOpenLesson();

  expect(await sendCode(await createProfile(), lesson, VALID_CODE)).toMatchObject({
    code: 'not_enrolled',
  });
});

it('refuses a student whose attendance period has ended', async () => {
  const { student, lesson, module } = await createOpenLesson();
  await createEnrolment(student, module, { attendanceEndsAt: Date.now() - DAY_MS });

  expect(await sendCode(student, lesson, VALID_CODE)).toMatchObject({ code: 'not_enrolled' });
});

it('refuses the current code after the window is closed', async () => {
  const { student, teacher, lesson } = await createOpenLesson();
  await callAs(teacher, 'closeAttendance', { lessonId: lesson.id });

  expect(await sendCode(student, lesson, VALID_CODE)).toMatchObject({ code: 'closed' });
});

it('refuses the current code of a cancelled lesson', async () => {
  const { student, lesson } = await createOpenLesson({ status: 'cancelled' });

  expect(await sendCode(student, lesson, VALID_CODE)).toMatchObject({ code: 'closed' });
});

it("never overwrites a teacher's record", async () => {
  const { student, teacher, lesson } = await createOpenLesson();
  await markStudent(teacher, student, lesson, false);

  expect(await sendCode(student, lesson, VALID_CODE)).toMatchObject({ code: 'marked_absent' });
  expect(await listRecords('attendance')).toMatchObject([{ present: false, source: 'teacher' }]);
});

describe('the limit of five attempts', () => {
  it('accepts the code after four failures', async () => {
    const { student, lesson } = await createOpenLesson();
    await sendWrongCodes(student, lesson, 4);

    expect(await sendCode(student, lesson, VALID_CODE)).toMatchObject({ ok: true });
  });

  it('refuses the code after five failures', async () => {
    const { student, lesson } = await createOpenLesson();
    await sendWrongCodes(student, lesson, 5);

    expect(await sendCode(student, lesson, VALID_CODE)).toMatchObject({ code: 'blocked' });
  });

  it('counts five of 20 concurrent wrong codes and blocks the others', async () => {
    const { student, lesson } = await createOpenLesson();

    const results = await sendWrongCodes(student, lesson, 20);

    expect(countBy(results, ({ code }) => code)).toEqual({ invalid_code: 4, blocked: 16 });
    const [attempts] = await listRecords('attendanceAttempts');
    expect(attempts.failureTimes).toHaveLength(5);
  });

  it('does not block a classmate', async () => {
    const { student, lesson, module } = await createOpenLesson();
    await sendWrongCodes(student, lesson, 5);
    const classmate = await createEnrolledStudent(module);

    expect(await sendCode(classmate, lesson, VALID_CODE)).toMatchObject({ ok: true });
  });

  it('does not block another lesson', async () => {
    const { student, lesson, module } = await createOpenLesson();
    await sendWrongCodes(student, lesson, 5);
    const otherLesson = await createLesson(module);
    await createOpenWindow(otherLesson);

    expect(await sendCode(student, otherLesson, VALID_CODE)).toMatchObject({ ok: true });
  });

  it('lets the teacher mark a blocked student', async () => {
    const { student, teacher, lesson } = await createOpenLesson();
    await sendWrongCodes(student, lesson, 5);

    await markStudent(teacher, student, lesson, true);

    expect(await listRecords('attendance')).toMatchObject([{ present: true }]);
  });
});

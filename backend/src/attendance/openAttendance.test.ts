import { DAY_MS, MINUTE_MS, SECOND_MS } from '@cavalletto/domain/common/time';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import {
  createLessonWithStudent,
  createOpenWindow,
} from '../../../tests/support/attendanceFixtures';
import { callAs } from '../../../tests/support/callAs';
import { createTeacher, listRecords } from '../../../tests/support/fixtures';

function requestCode(teacher, lesson) {
  return callAs(teacher, 'openAttendance', { lessonId: lesson.id });
}

it('issues a six-digit code and shows the lesson as open', async () => {
  const { teacher, lesson } = await createLessonWithStudent();

  const result = await requestCode(teacher, lesson);

  expect(result).toMatchObject({ ok: true, code: expect.stringMatching(/^\d{6}$/) });
  expect(await listRecords('lessons')).toMatchObject([{ isAttendanceOpen: true }]);
});

it('returns the current code while it is under 60 seconds old', async () => {
  const { teacher, lesson } = await createLessonWithStudent();
  await createOpenWindow(lesson, 30 * SECOND_MS);

  expect(await requestCode(teacher, lesson)).toMatchObject({ ok: true, code: '482917' });
});

it('replaces a code that is 60 seconds old', async () => {
  const { teacher, lesson } = await createLessonWithStudent();
  await createOpenWindow(lesson, MINUTE_MS);
  const requestTime = Date.now();

  const { codeIssuedAt } = await requestCode(teacher, lesson);

  expect(codeIssuedAt).toBeGreaterThanOrEqual(requestTime);
});

it('gives concurrent calls the one stored code', async () => {
  const { teacher, lesson } = await createLessonWithStudent();

  const results = await Promise.all(range(3).map(() => requestCode(teacher, lesson)));

  const [{ code }] = await listRecords('attendanceWindows');
  expect(results).toMatchObject([{ code }, { code }, { code }]);
});

it("refuses another module's teacher", async () => {
  const { lesson } = await createLessonWithStudent();

  expect(await requestCode(await createTeacher(), lesson)).toMatchObject({ code: 'forbidden' });
});

it("refuses before the lesson's day", async () => {
  const { teacher, lesson } = await createLessonWithStudent({ startsAt: Date.now() + 2 * DAY_MS });

  expect(await requestCode(teacher, lesson)).toMatchObject({ code: 'too_early' });
});

it('refuses a lesson that does not exist', async () => {
  expect(await requestCode(await createTeacher(), { id: 'missing' })).toMatchObject({
    code: 'not_found',
  });
});

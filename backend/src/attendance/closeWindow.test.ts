import { MINUTE_MS } from '@cavalletto/domain/common/time';
import { describe, expect, it } from 'vitest';
import {
  createLessonWithStudent,
  createOpenWindow,
  VALID_CODE,
} from '../../../tests/support/attendanceFixtures';
import { callAs } from '../../../tests/support/callAs';
import { createTeacher, listRecords } from '../../../tests/support/fixtures';
import { closeAbandonedWindows } from './closeAbandonedWindows';

function requestClose(teacher, lesson) {
  return callAs(teacher, 'closeAttendance', { lessonId: lesson.id });
}

describe('closeAttendance', () => {
  it('leaves a lesson with a record closed and recorded', async () => {
    const { teacher, student, lesson } = await createLessonWithStudent();
    await createOpenWindow(lesson);
    await callAs(student, 'registerAttendance', { lessonId: lesson.id, code: VALID_CODE });

    await requestClose(teacher, lesson);

    expect(await listRecords('lessons')).toMatchObject([
      { isAttendanceOpen: false, isAttendanceRecorded: true },
    ]);
  });

  it('leaves a lesson without records unrecorded', async () => {
    const { teacher, lesson } = await createLessonWithStudent();
    await createOpenWindow(lesson);

    await requestClose(teacher, lesson);

    expect(await listRecords('lessons')).toMatchObject([{ isAttendanceRecorded: false }]);
  });

  it('accepts a window that is not open', async () => {
    const { teacher, lesson } = await createLessonWithStudent();

    expect(await requestClose(teacher, lesson)).toMatchObject({ ok: true });
  });

  it("refuses another module's teacher", async () => {
    const { lesson } = await createLessonWithStudent();

    expect(await requestClose(await createTeacher(), lesson)).toMatchObject({ code: 'forbidden' });
  });
});

describe('closeAbandonedWindows', () => {
  it.each([
    [4, true],
    [5, false],
  ])('after %i idle minutes leaves open as %s', async (idleMinutes, expected) => {
    const { lesson } = await createLessonWithStudent();
    await createOpenWindow(lesson, idleMinutes * MINUTE_MS);

    await closeAbandonedWindows();

    expect(await listRecords('attendanceWindows')).toMatchObject([{ open: expected }]);
    expect(await listRecords('lessons')).toMatchObject([{ isAttendanceOpen: expected }]);
  });
});

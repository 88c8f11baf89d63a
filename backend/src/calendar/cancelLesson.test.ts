import { beforeEach, describe, expect, it } from 'vitest';
import { writeRecords } from '../../../dev/demo/writeRecords';
import { callAs } from '../../../tests/support/callAs';
import {
  createModule,
  createStaff,
  listRecords,
  updateRecord,
} from '../../../tests/support/fixtures';
import { addSeries, editLesson, listLessons } from '../../../tests/support/lessonCalls';

let staff;
/** The second of three weekly lessons, on 19 January 2027. */
let lesson;

beforeEach(async () => {
  staff = await createStaff();
  [, lesson] = await addSeries(await createModule());
});

function cancelLesson(overrides = {}) {
  return callAs(staff, 'cancelLesson', { lessonId: lesson.id, ...overrides });
}

function restoreLesson(overrides = {}) {
  return callAs(staff, 'restoreLesson', { lessonId: lesson.id, ...overrides });
}

async function listStatuses() {
  return (await listLessons()).map(({ status }) => status);
}

async function listNoticeTexts() {
  return (await listRecords('notices')).map(({ translations }) => translations.en);
}

describe('cancelLesson', () => {
  it.each([
    ['single', ['scheduled', 'cancelled', 'scheduled']],
    ['following', ['scheduled', 'cancelled', 'cancelled']],
  ])('applies scope %s', async (scope, expectedStatuses) => {
    await cancelLesson({ scope });

    expect(await listStatuses()).toEqual(expectedStatuses);
  });

  it('sends one notice with the reason', async () => {
    await cancelLesson({ scope: 'following', changeNote: 'The teacher is away' });

    expect(await listNoticeTexts()).toEqual([
      {
        title: 'Lessons cancelled: Pittura 2',
        body: '2 lessons from Tue 19 Jan, 14:00. The teacher is away',
      },
    ]);
  });

  it('sends nothing more when it is repeated', async () => {
    await cancelLesson();

    expect(await cancelLesson()).toMatchObject({ ok: true });
    expect(await listNoticeTexts()).toHaveLength(1);
  });

  it('closes open attendance', async () => {
    const { id } = lesson;
    await updateRecord('lessons', id, { isAttendanceOpen: true });
    await writeRecords({
      attendanceWindows: [{ id, lessonId: id, code: '482917', codeIssuedAt: 0, open: true }],
    });

    await cancelLesson();

    expect(await listRecords('attendanceWindows')).toMatchObject([{ open: false }]);
    expect((await listLessons())[1].isAttendanceOpen).toBe(false);
  });

  it('refuses a lesson that does not exist', async () => {
    expect(await cancelLesson({ lessonId: 'missing' })).toMatchObject({ code: 'not_found' });
  });
});

describe('restoreLesson', () => {
  it.each([
    ['single', ['scheduled', 'scheduled', 'cancelled']],
    ['following', ['scheduled', 'scheduled', 'scheduled']],
  ])('applies scope %s', async (scope, expectedStatuses) => {
    await cancelLesson({ scope: 'following' });

    await restoreLesson({ scope });

    expect(await listStatuses()).toEqual(expectedStatuses);
  });

  it('returns a changed lesson to changed, without the reason for cancelling', async () => {
    await editLesson(lesson, { type: 'workshop' });
    await cancelLesson({ changeNote: 'The teacher is away' });

    await restoreLesson();

    expect((await listLessons())[1]).toMatchObject({ status: 'changed', changeNote: null });
  });

  it('tells the module that the lesson takes place', async () => {
    await updateRecord('lessons', lesson.id, { status: 'cancelled' });

    await restoreLesson();

    expect(await listNoticeTexts()).toEqual([
      { title: 'Lesson back on: Pittura 2', body: 'Tue 19 Jan, 14:00.' },
    ]);
  });

  it('sends nothing for a lesson that is not cancelled', async () => {
    expect(await restoreLesson()).toMatchObject({ ok: true });
    expect(await listNoticeTexts()).toEqual([]);
  });
});

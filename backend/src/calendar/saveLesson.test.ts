import { parseAcademyTime, toDateKey } from '@cavalletto/domain/common/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { callAs } from '../../../tests/support/callAs';
import {
  createAttendanceHistory,
  createEnrolledStudent,
  createEnrolment,
  createLesson,
  createModule,
  createProfile,
  createRoom,
  createTeacher,
  listRecords,
  updateRecord,
} from '../../../tests/support/fixtures';
import { addLesson, addSeries, editLesson, listLessons } from '../../../tests/support/lessonCalls';
import { requireRecord } from '../common/records';

const LESSON = { id: 'lesson' };

let module;

beforeEach(async () => {
  await Promise.all([
    createTeacher({ id: 'lead' }),
    createTeacher({ id: 'substitute', fullName: 'Davide Marino' }),
    createRoom({ id: 'gipsoteca', name: 'Gipsoteca' }),
  ]);
  module = await createModule({ id: 'painting', teacherId: 'lead' });
});

async function listAudienceKeys() {
  return (await listRecords('notices')).map(({ audienceKey }) => audienceKey).sort();
}

function repeatUntil(dateKey: string, skippedDateKeys: string[] = []) {
  return { recurrence: { untilAt: parseAcademyTime(dateKey), skippedDateKeys } };
}

describe('creating', () => {
  it('stores a scheduled lesson and sends nothing', async () => {
    await addLesson(module);

    expect(await listLessons()).toMatchObject([{ status: 'scheduled', seriesId: null }]);
    expect(await listRecords('notices')).toEqual([]);
  });

  it('stores a weekly series without the skipped dates', async () => {
    await addLesson(module, { id: 'series', ...repeatUntil('2027-02-02', ['2027-01-19']) });

    const lessons = await listLessons();
    expect(lessons.map(({ startsAt, seriesId }) => [toDateKey(startsAt), seriesId])).toEqual([
      ['2027-01-12', 'series'],
      ['2027-01-26', 'series'],
      ['2027-02-02', 'series'],
    ]);
  });

  it('does not duplicate a series when the request is retried', async () => {
    await addSeries(module, { id: 'series' });

    expect(await addSeries(module, { id: 'series' })).toHaveLength(3);
  });

  it('accepts a series of 60 lessons', async () => {
    await addLesson(module, repeatUntil('2028-02-29'));

    expect(await listLessons()).toHaveLength(60);
  });

  it.each([
    [{ endsAt: parseAcademyTime('2027-01-12', '14:00') }, 'The end must be after the start.'],
    [{ endsAt: parseAcademyTime('2027-01-13', '14:01') }, 'A lesson can last at most 24 hours.'],
    [repeatUntil('2027-01-11'), 'The last day cannot be before the first lesson.'],
    [repeatUntil('2028-03-07'), 'A series can have at most 60 lessons.'],
    [repeatUntil('9999-01-01'), 'Enter 4,102,444,800,000 or less.'],
    [repeatUntil('2027-02-02', ['19/01/2027']), 'This value is not valid.'],
    [{ ...repeatUntil('2027-02-02'), expectedUpdatedAt: 0 }, 'Only a new lesson can be repeated.'],
    [{ type: 'seminar' }, 'This value is not valid.'],
    [{ changeNote: 'a'.repeat(501) }, 'Use at most 500 characters.'],
  ])('refuses malformed input %#', async (overrides, message) => {
    expect(await addLesson(module, overrides)).toMatchObject({ code: 'invalid_input', message });
  });

  it.each([
    ['modules', 'painting', { isArchived: true }, 'moduleId'],
    ['rooms', 'gipsoteca', { isArchived: true }, 'roomId'],
    ['profiles', 'lead', { isActive: false }, 'teacherId'],
    ['profiles', 'lead', { role: 'student' }, 'teacherId'],
  ])('refuses %s/%s with %j', async (collection, id, fields, field) => {
    await updateRecord(collection, id, fields);

    expect(await addLesson(module, { roomId: 'gipsoteca' })).toMatchObject({ ok: false, field });
  });

  it('refuses a room that does not exist', async () => {
    expect(await addLesson(module, { roomId: 'missing' })).toMatchObject({ code: 'not_found' });
  });
});

describe('changing', () => {
  beforeEach(async () => {
    await addLesson(module, LESSON);
  });

  it('stores the status, the note and the replaced room', async () => {
    await editLesson(LESSON, { roomId: 'gipsoteca', changeNote: 'Plaster casts' });

    expect(await listLessons()).toMatchObject([
      { status: 'changed', changeNote: 'Plaster casts', previousValues: { roomId: 'aula-4' } },
    ]);
  });

  it('writes one timetable notice that says what changed and opens the lesson', async () => {
    await editLesson(LESSON, { roomId: 'gipsoteca', changeNote: 'Plaster casts' });

    expect(await listRecords('notices')).toMatchObject([
      {
        category: 'timetable',
        audienceKey: 'module:painting',
        deepLink: 'lessons/lesson',
        translations: {
          en: {
            title: 'Lesson changed: Pittura 2',
            body: 'Tue 12 Jan, 14:00. Room: Aula 4 → Gipsoteca. Plaster casts',
          },
          it: {
            title: 'Lezione modificata: Pittura 2',
            body: 'Mar 12 gen, 14:00. Aula: Aula 4 → Gipsoteca. Plaster casts',
          },
        },
      },
    ]);
  });

  it('changes and sends nothing without a difference', async () => {
    const lessons = await listLessons();

    await editLesson(LESSON, { changeNote: ' ' });

    expect(await listLessons()).toEqual(lessons);
    expect(await listRecords('notices')).toEqual([]);
  });

  it('sends nothing when only the note is removed', async () => {
    await updateRecord('lessons', 'lesson', { status: 'changed', changeNote: 'Plaster casts' });

    await editLesson(LESSON, { changeNote: '' });

    expect(await listLessons()).toMatchObject([{ changeNote: null }]);
    expect(await listRecords('notices')).toEqual([]);
  });

  it('accepts a retry without a second notice', async () => {
    const [{ updatedAt }] = await listLessons();
    const request = { roomId: 'gipsoteca', expectedUpdatedAt: updatedAt };
    await editLesson(LESSON, request);

    expect(await editLesson(LESSON, request)).toMatchObject({ ok: true });
    expect(await listRecords('notices')).toHaveLength(1);
  });

  it('refuses a form that was loaded before a newer edit', async () => {
    const [{ updatedAt }] = await listLessons();
    await editLesson(LESSON, { roomId: 'gipsoteca' });

    const result = await editLesson(LESSON, { type: 'workshop', expectedUpdatedAt: updatedAt });

    expect(result).toMatchObject({ ok: false, code: 'edit_conflict' });
  });

  it('keeps a room that was archived after the lesson was created', async () => {
    await updateRecord('rooms', 'aula-4', { isArchived: true });

    expect(await editLesson(LESSON, { type: 'workshop' })).toMatchObject({ ok: true });
  });

  it('refuses a cancelled lesson', async () => {
    await updateRecord('lessons', 'lesson', { status: 'cancelled' });

    expect(await editLesson(LESSON, { type: 'workshop' })).toMatchObject({
      code: 'lesson_cancelled',
    });
  });
});

describe('changing a series', () => {
  it.each([
    ['single', ['aula-4', 'gipsoteca', 'aula-4']],
    ['following', ['aula-4', 'gipsoteca', 'gipsoteca']],
  ])('applies scope %s', async (scope, expectedRoomIds) => {
    const [, secondLesson] = await addSeries(module);

    await editLesson(secondLesson, { roomId: 'gipsoteca', scope });

    expect((await listLessons()).map(({ roomId }) => roomId)).toEqual(expectedRoomIds);
  });

  it('sends one notice for this and following', async () => {
    const [firstLesson] = await addSeries(module);

    await editLesson(firstLesson, { roomId: 'gipsoteca', scope: 'following' });

    const notices = await listRecords('notices');
    expect(notices.map(({ translations }) => translations.en.body)).toEqual([
      '3 lessons from Tue 12 Jan, 14:00. Room: Aula 4 → Gipsoteca.',
    ]);
  });
});

describe('substitutes', () => {
  async function readMemberships() {
    return {
      substituteTeacherIds: (await requireRecord('modules', 'painting')).substituteTeacherIds,
      substituteModuleIds: (await requireRecord('profiles', 'substitute')).moduleIds,
      leadModuleIds: (await requireRecord('profiles', 'lead')).moduleIds,
    };
  }

  it('adds the teacher of a new lesson to the module', async () => {
    await addLesson(module, { teacherId: 'substitute' });

    expect(await readMemberships()).toMatchObject({
      substituteTeacherIds: ['substitute'],
      substituteModuleIds: ['painting'],
    });
  });

  it('reaches a replaced lead teacher and the substitute through the module notice', async () => {
    await addLesson(module, LESSON);

    await editLesson(LESSON, { teacherId: 'substitute' });

    expect(await listAudienceKeys()).toEqual(['module:painting']);
    expect(await readMemberships()).toMatchObject({
      substituteModuleIds: ['painting'],
      leadModuleIds: ['painting'],
    });
  });

  it('removes a substitute who loses their last lesson', async () => {
    await addLesson(module, { ...LESSON, teacherId: 'substitute' });

    await editLesson(LESSON, { teacherId: 'lead' });

    expect(await readMemberships()).toMatchObject({
      substituteTeacherIds: [],
      substituteModuleIds: [],
    });
  });

  it('sends a personal notice to a substitute who leaves the module', async () => {
    await addLesson(module, { ...LESSON, teacherId: 'substitute' });

    await editLesson(LESSON, { teacherId: 'lead' });

    expect(await listAudienceKeys()).toEqual(['module:painting', 'profile:substitute']);
  });

  it('keeps a substitute who has another lesson, without a second notice', async () => {
    const [firstLesson] = await addSeries(module, { teacherId: 'substitute' });

    await editLesson(firstLesson, { teacherId: 'lead' });

    expect(await readMemberships()).toMatchObject({ substituteTeacherIds: ['substitute'] });
    expect(await listAudienceKeys()).toEqual(['module:painting']);
  });

  it('replaces one substitute with another', async () => {
    await createTeacher({ id: 'successor' });
    await addLesson(module, { ...LESSON, teacherId: 'substitute' });

    await editLesson(LESSON, { teacherId: 'successor' });

    expect(await readMemberships()).toMatchObject({ substituteTeacherIds: ['successor'] });
  });
});

describe('moving to another module', () => {
  let otherModule;

  beforeEach(async () => {
    otherModule = await createModule({ id: 'anatomy', title: 'Anatomia' });
  });

  it('tells each student of either module once', async () => {
    await createEnrolledStudent(module, { id: 'only-painting' });
    await createEnrolment(await createEnrolledStudent(module), otherModule);
    await addLesson(module, LESSON);

    await editLesson(LESSON, { moduleId: 'anatomy' });

    expect(await listAudienceKeys()).toEqual(['module:anatomy', 'profile:only-painting']);
  });

  it('tells the teacher who stays with the former module', async () => {
    await addLesson(module, LESSON);

    await editLesson(LESSON, { moduleId: 'anatomy', teacherId: otherModule.teacherId });

    expect(await listAudienceKeys()).toEqual(['module:anatomy', 'profile:lead']);
  });

  it('does not tell a student whose attendance period has ended', async () => {
    const attendanceEndsAt = parseAcademyTime('2026-09-01');
    await createEnrolment(await createProfile(), module, { attendanceEndsAt });
    await addLesson(module, LESSON);

    await editLesson(LESSON, { moduleId: 'anatomy' });

    expect(await listAudienceKeys()).toEqual(['module:anatomy']);
  });

  it('refuses a lesson with attendance records', async () => {
    const student = await createEnrolledStudent(module);
    const [lesson] = await createAttendanceHistory(student, module, {
      presentCount: 1,
      heldCount: 1,
    });

    expect(await editLesson(lesson, { moduleId: 'anatomy' })).toMatchObject({
      code: 'has_attendance',
      field: 'moduleId',
    });
  });

  it('refuses a lesson whose attendance is open', async () => {
    const lesson = await createLesson(module);
    await callAs({ id: 'lead' }, 'openAttendance', { lessonId: lesson.id });

    expect(await editLesson(lesson, { moduleId: 'anatomy' })).toMatchObject({
      code: 'has_attendance',
    });
  });
});

import { randomUUID } from 'node:crypto';
import { pickLessonFields } from '@cavalletto/domain/calendar/lessonChanges';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import { parseAcademyTime } from '@cavalletto/domain/common/time';
import type { Module } from '@cavalletto/domain/modules/types';
import { sortBy } from 'es-toolkit';
import { requireRecord } from '../../backend/src/common/records';
import { callAs } from './callAs';
import { createRoom, createStaff, listRecords } from './fixtures';

/** Creates, as staff, a lesson of `module` on Tuesday 12 January 2027 from 14:00 to 16:00. */
export async function addLesson(module: Module, overrides: object = {}) {
  return callAs(await createStaff(), 'saveLesson', {
    id: randomUUID(),
    expectedUpdatedAt: null,
    moduleId: module.id,
    teacherId: module.teacherId,
    roomId: (await createRoom({ id: 'aula-4', name: 'Aula 4' })).id,
    type: 'lesson',
    startsAt: parseAcademyTime('2027-01-12', '14:00'),
    endsAt: parseAcademyTime('2027-01-12', '16:00'),
    ...overrides,
  });
}

/** Saves, as staff, the stored version of `lesson` with `overrides`. */
export async function editLesson({ id }: Pick<Lesson, 'id'>, overrides: object) {
  const lesson = await requireRecord('lessons', id);
  return callAs(await createStaff(), 'saveLesson', {
    ...pickLessonFields(lesson),
    id,
    expectedUpdatedAt: lesson.updatedAt,
    changeNote: lesson.changeNote,
    ...overrides,
  });
}

export async function listLessons() {
  return sortBy(await listRecords('lessons'), ['startsAt']);
}

/** Creates and returns lessons of `module` on 12, 19 and 26 January 2027. */
export async function addSeries(module: Module, overrides: object = {}) {
  const recurrence = { untilAt: parseAcademyTime('2027-01-26'), skippedDateKeys: [] };
  await addLesson(module, { recurrence, ...overrides });
  return listLessons();
}

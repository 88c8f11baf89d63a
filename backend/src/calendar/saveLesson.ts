import { randomUUID } from 'node:crypto';
import {
  buildLesson,
  listChangedFields,
  pickLessonFields,
  planLessonChanges,
} from '@cavalletto/domain/calendar/lessonChanges';
import { listOccurrences } from '@cavalletto/domain/calendar/series';
import type { Lesson } from '@cavalletto/domain/calendar/types';
import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import type { Transaction } from 'firebase-admin/firestore';
import { getDatabase } from '../common/database';
import { assertNoEditConflict, isAlreadySaved } from '../common/editConflict';
import { findRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import {
  assertNoAttendanceMoves,
  assertNotCancelled,
  assertReferencesAvailable,
} from './lessonChecks';
import { readFollowingLessons, writeLessons } from './lessonRecords';
import { readSubstitutionChanges, writeSubstitutionChanges } from './substitutions';
import { writeChangeNotice } from './timetableNotices';

type SaveLessonInput = CallableInput<'saveLesson'>;

/** The first lesson takes `input.id`, which is also the id of the series. */
async function createLessons(
  transaction: Transaction,
  input: SaveLessonInput,
  now: number,
): Promise<void> {
  const occurrences = listOccurrences(input, input.recurrence);
  const seriesId = occurrences.length > 1 ? input.id : null;
  const lessons = occurrences.map((interval, index) => {
    const id = index === 0 ? input.id : randomUUID();
    return buildLesson({ ...pickLessonFields(input), ...interval, id, seriesId }, now);
  });
  const substitutions = await readSubstitutionChanges(transaction, [], lessons);

  writeLessons(transaction, lessons, now);
  writeSubstitutionChanges(transaction, substitutions);
}

async function changeLessons(
  transaction: Transaction,
  lesson: Lesson,
  input: SaveLessonInput,
  now: number,
): Promise<void> {
  assertNotCancelled(lesson);
  const followingLessons = await readFollowingLessons(transaction, lesson, input.scope);
  const changes = planLessonChanges(lesson, input, followingLessons);
  assertNoAttendanceMoves(changes);
  const storedLessons = changes.map(({ stored }) => stored);
  const updatedLessons = changes.map(({ updated }) => updated);
  const substitutions = await readSubstitutionChanges(transaction, storedLessons, updatedLessons);

  writeLessons(transaction, updatedLessons, now);
  writeSubstitutionChanges(transaction, substitutions);
  const isOnlyNoteRemoved = listChangedFields(lesson, input).length === 0 && !input.changeNote;
  if (!isOnlyNoteRemoved) await writeChangeNotice(transaction, changes, substitutions, now);
}

export async function saveLesson(
  { now }: CallContext,
  input: SaveLessonInput,
): Promise<CallableOutput<'saveLesson'>> {
  // A new lesson has no change note.
  const changeNote = input.expectedUpdatedAt === null ? null : input.changeNote;

  await getDatabase().runTransaction(async (transaction) => {
    const stored = await findRecord('lessons', input.id, transaction);
    if (isAlreadySaved(stored, { ...pickLessonFields(input), changeNote })) return;
    assertNoEditConflict(stored, input.expectedUpdatedAt);
    await assertReferencesAvailable(transaction, input, stored);

    if (stored) await changeLessons(transaction, stored, input, now);
    else await createLessons(transaction, input, now);
  });
  return { lessonId: input.id };
}

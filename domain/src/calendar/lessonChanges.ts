import { pick } from 'es-toolkit';
import { countDaysBetween, shiftByDays } from './series';
import type { Lesson, LessonFields } from './types';

const FIELD_NAMES = ['moduleId', 'teacherId', 'roomId', 'type', 'startsAt', 'endsAt'] as const;

export type LessonEdit = LessonFields & Pick<Lesson, 'changeNote'>;

export interface LessonChange {
  stored: Lesson;
  updated: Lesson;
}

export function pickLessonFields(source: LessonFields): LessonFields {
  return pick(source, FIELD_NAMES);
}

export function listChangedFields(
  stored: LessonFields,
  edited: LessonFields,
): (keyof LessonFields)[] {
  return FIELD_NAMES.filter((name) => stored[name] !== edited[name]);
}

export function buildLesson(
  fields: LessonFields & Pick<Lesson, 'id' | 'seriesId'>,
  now: number,
): Lesson {
  return {
    ...fields,
    status: 'scheduled',
    changeNote: null,
    previousValues: {},
    isAttendanceOpen: false,
    isAttendanceRecorded: false,
    updatedAt: now,
  };
}

/** Returns the other lessons of `seriesLessons` that start with or after `lesson`, earliest first. */
export function listFollowingLessons(lesson: Lesson, seriesLessons: Lesson[]): Lesson[] {
  return seriesLessons
    .filter(({ id, startsAt }) => id !== lesson.id && startsAt >= lesson.startsAt)
    .sort((first, second) => first.startsAt - second.startsAt);
}

/** A cancelled lesson takes the new fields, but stays cancelled and keeps its reason. */
function applyEdit(stored: Lesson, edit: LessonEdit): Lesson {
  const updated = {
    ...stored,
    ...pickLessonFields(edit),
    previousValues: { ...stored.previousValues, ...pick(stored, listChangedFields(stored, edit)) },
  };
  return stored.status === 'cancelled'
    ? updated
    : { ...updated, status: 'changed', changeNote: edit.changeNote };
}

/**
 * Applies `edit` to `lesson`, and what it changes to `followingLessons`. A field that `edit` leaves
 * alone keeps each lesson's own value, so a room change does not undo a one-off substitution.
 * Returns only the lessons that change.
 */
export function planLessonChanges(
  lesson: Lesson,
  edit: LessonEdit,
  followingLessons: Lesson[],
): LessonChange[] {
  const changedFields: Partial<LessonFields> = pick(edit, listChangedFields(lesson, edit));
  const isRescheduled = edit.startsAt !== lesson.startsAt || edit.endsAt !== lesson.endsAt;
  const isNoteChanged = edit.changeNote !== lesson.changeNote;

  return [lesson, ...followingLessons].flatMap((stored) => {
    const interval = isRescheduled
      ? shiftByDays(edit, countDaysBetween(lesson.startsAt, stored.startsAt))
      : {};
    const ownEdit = { ...stored, ...changedFields, ...interval, changeNote: edit.changeNote };
    const isChanged = isNoteChanged || listChangedFields(stored, ownEdit).length > 0;
    return isChanged ? { stored, updated: applyEdit(stored, ownEdit) } : [];
  });
}

export function markCancelled(lesson: Lesson, changeNote: string | null): Lesson {
  return { ...lesson, status: 'cancelled', changeNote, isAttendanceOpen: false };
}

export function markRestored(lesson: Lesson): Lesson {
  const wasChanged = Object.keys(lesson.previousValues).length > 0;
  return { ...lesson, status: wasChanged ? 'changed' : 'scheduled', changeNote: null };
}

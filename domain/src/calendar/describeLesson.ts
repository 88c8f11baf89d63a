import { mapValues } from 'es-toolkit';
import { formatDate } from '../common/formatDate';
import type { Locale, Localized } from '../common/locale';
import type { Module, Room } from '../modules/types';
import type { PublicProfile } from '../people/types';
import type { LessonFields, LessonType } from './types';

const UNKNOWN_NAME = '—';

export const LESSON_TYPE_LABELS: Localized<Record<LessonType, string>> = {
  en: { lesson: 'Lesson', workshop: 'Workshop' },
  it: { lesson: 'Lezione', workshop: 'Laboratorio' },
};

/** The records that some lessons refer to, by id. */
export interface LessonReferences {
  modules: Map<string, Module>;
  rooms: Map<string, Room>;
  teachers: Map<string, PublicProfile>;
}

export type LessonFactName = 'module' | 'type' | 'date' | 'start' | 'end' | 'room' | 'teacher';

export interface LessonFact {
  text: string;
  /** Null when the fact has not changed. */
  previousText: string | null;
}

export type LessonFacts = Record<LessonFactName, LessonFact>;

function formatFields(
  fields: LessonFields,
  { modules, rooms, teachers }: LessonReferences,
  locale: Locale,
): Record<LessonFactName, string> {
  return {
    module: modules.get(fields.moduleId)?.title ?? UNKNOWN_NAME,
    type: LESSON_TYPE_LABELS[locale][fields.type],
    date: formatDate(fields.startsAt, 'shortDate', locale),
    start: formatDate(fields.startsAt, 'time', locale),
    end: formatDate(fields.endsAt, 'time', locale),
    room: rooms.get(fields.roomId)?.name ?? UNKNOWN_NAME,
    teacher: teachers.get(fields.teacherId)?.fullName ?? UNKNOWN_NAME,
  };
}

/** Returns each fact of a lesson as text, with the text that it had under `previousValues`. */
export function describeLesson(
  fields: LessonFields,
  previousValues: Partial<LessonFields>,
  references: LessonReferences,
  locale: Locale,
): LessonFacts {
  const previousTexts = formatFields({ ...fields, ...previousValues }, references, locale);
  return mapValues(formatFields(fields, references, locale), (text, name) => ({
    text,
    previousText: previousTexts[name] === text ? null : previousTexts[name],
  }));
}

import * as z from 'zod';
import type { CallableContract } from '../common/contract';
import { MAX_REASON_LENGTH, MAX_SERIES_LESSON_COUNT } from '../common/limits';
import { mapLocales } from '../common/locale';
import { idSchema, saveRequestShape, timeSchema } from '../common/schemas';
import { DAY_MS } from '../common/time';
import { createFieldIssue } from '../common/validation';
import { type LessonMessageKey, lessonMessages } from './lessonMessages';
import { countDaysBetween, listOccurrences } from './series';
import { EDIT_SCOPES, LESSON_TYPES } from './types';

export const MAX_LESSON_DURATION_MS = DAY_MS;

function createIssue(field: string, key: LessonMessageKey): ReturnType<typeof createFieldIssue> {
  return createFieldIssue(
    field,
    mapLocales((locale) => lessonMessages[locale][key]),
  );
}

const changeNoteSchema = z
  .string()
  .trim()
  .max(MAX_REASON_LENGTH)
  .nullish()
  .transform((note) => note || null);

const scopeSchema = z.enum(EDIT_SCOPES).default('single');

const recurrenceSchema = z.object({
  untilAt: timeSchema,
  skippedDateKeys: z.array(z.iso.date()).max(MAX_SERIES_LESSON_COUNT),
});

const saveLessonSchema = z
  .object({
    ...saveRequestShape,
    moduleId: idSchema,
    teacherId: idSchema,
    roomId: idSchema,
    type: z.enum(LESSON_TYPES),
    startsAt: timeSchema,
    endsAt: timeSchema,
    changeNote: changeNoteSchema,
    scope: scopeSchema,
    recurrence: recurrenceSchema.nullable().default(null),
  })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, createIssue('endsAt', 'endBeforeStart'))
  .refine(
    ({ startsAt, endsAt }) => endsAt - startsAt <= MAX_LESSON_DURATION_MS,
    createIssue('endsAt', 'tooLong'),
  )
  .refine(
    ({ recurrence, expectedUpdatedAt }) => !recurrence || expectedUpdatedAt === null,
    createIssue('recurrence', 'recurrenceOnEdit'),
  )
  .refine(
    ({ recurrence, startsAt }) =>
      !recurrence || countDaysBetween(startsAt, recurrence.untilAt) >= 0,
    createIssue('recurrence.untilAt', 'untilBeforeStart'),
  )
  .refine((input) => listOccurrences(input, input.recurrence).length <= MAX_SERIES_LESSON_COUNT, {
    ...createIssue('recurrence.untilAt', 'seriesTooLong'),
    // An out-of-range `untilAt` would make `listOccurrences` enumerate millions of weeks.
    when: ({ issues }) => issues.length === 0,
  });

const lessonOutput = z.object({ lessonId: idSchema });

export const calendarCallables = {
  saveLesson: { roles: ['staff'], input: saveLessonSchema, output: lessonOutput },
  cancelLesson: {
    roles: ['staff'],
    input: z.object({ lessonId: idSchema, scope: scopeSchema, changeNote: changeNoteSchema }),
    output: lessonOutput,
  },
  restoreLesson: {
    roles: ['staff'],
    input: z.object({ lessonId: idSchema, scope: scopeSchema }),
    output: lessonOutput,
  },
} satisfies Record<string, CallableContract>;

import { uniq, uniqBy } from 'es-toolkit';
import * as z from 'zod';
import type { CallableContract } from '../common/contract';
import { mapLocales } from '../common/locale';
import {
  courseYearSchema,
  idSchema,
  reasonSchema,
  saveRequestShape,
  timeSchema,
} from '../common/schemas';
import { createFieldIssue } from '../common/validation';
import { gradeSchema } from '../study-plan/grade';
import { peopleMessages } from './messages';
import { profileFieldsSchema } from './profileSchema';

// These limits keep one request well inside its timeout. The app splits a larger selection.
export const MAX_BATCH_PROFILE_COUNT = 100;
export const MAX_BATCH_ENROLMENT_COUNT = 1000;

const profileIdsSchema = z.array(idSchema).min(1).max(MAX_BATCH_PROFILE_COUNT).overwrite(uniq);

export const academicYearSchema = z.number().int().min(2000).max(2098);

/** A selection of any size, which `splitEnrolmentSelection` turns into `enrolStudents` requests. */
export const enrolmentSelectionSchema = z.object({
  studentIds: z.array(idSchema).min(1),
  moduleIds: z.array(idSchema).min(1).overwrite(uniq),
  academicYear: academicYearSchema,
});

export type EnrolmentSelection = z.output<typeof enrolmentSelectionSchema>;

const enrolmentOutput = z.object({ enrolmentId: idSchema });

export const peopleCallables = {
  saveProfile: {
    roles: ['staff'],
    input: profileFieldsSchema.safeExtend(saveRequestShape),
    output: z.object({ profileId: idSchema }),
  },
  deactivateProfiles: {
    roles: ['staff'],
    input: z.object({ profileIds: profileIdsSchema }),
    output: z.object({ deactivatedCount: z.number() }),
  },
  reactivateProfile: {
    roles: ['staff'],
    input: z.object({ profileId: idSchema }),
    output: z.object({ profileId: idSchema }),
  },
  promoteStudents: {
    roles: ['staff'],
    input: z.object({
      // `expectedYear` is the year that staff saw, so a repeated request moves nobody up twice.
      students: z
        .array(z.object({ id: idSchema, expectedYear: courseYearSchema }))
        .min(1)
        .max(MAX_BATCH_PROFILE_COUNT)
        .overwrite((students) => uniqBy(students, ({ id }) => id)),
    }),
    output: z.object({ promotedCount: z.number() }),
  },
  enrolStudents: {
    roles: ['staff'],
    input: enrolmentSelectionSchema.extend({ studentIds: profileIdsSchema }).refine(
      ({ studentIds, moduleIds }) =>
        studentIds.length * moduleIds.length <= MAX_BATCH_ENROLMENT_COUNT,
      createFieldIssue(
        'moduleIds',
        mapLocales((locale) =>
          peopleMessages[locale].tooManyEnrolments(
            MAX_BATCH_ENROLMENT_COUNT.toLocaleString(locale),
          ),
        ),
      ),
    ),
    output: z.object({ createdCount: z.number(), existingCount: z.number() }),
  },
  previewCohort: {
    roles: ['staff'],
    input: z.object({ programmeId: idSchema, year: courseYearSchema }),
    output: z.object({
      studentCount: z.number(),
      /** The students who lack at least one enrolment. */
      pendingStudentIds: z.array(idSchema),
      modules: z.array(z.object({ moduleId: idSchema, missingCount: z.number() })),
    }),
  },
  setAttendancePeriod: {
    roles: ['staff'],
    input: z
      .object({ enrolmentId: idSchema, firstDayAt: timeSchema, lastDayAt: timeSchema })
      .refine(
        ({ firstDayAt, lastDayAt }) => firstDayAt <= lastDayAt,
        createFieldIssue(
          'lastDayAt',
          mapLocales((locale) => peopleMessages[locale].periodOrder),
        ),
      ),
    output: enrolmentOutput,
  },
  removeEnrolment: {
    roles: ['staff'],
    input: z.object({ enrolmentId: idSchema }),
    output: enrolmentOutput,
  },
  recordPass: {
    roles: ['staff'],
    input: z.object({
      enrolmentId: idSchema,
      grade: gradeSchema.nullable(),
      passedAt: timeSchema,
      /** Required to correct an earlier pass. */
      reason: reasonSchema.nullable(),
    }),
    output: enrolmentOutput,
  },
  undoPass: {
    roles: ['staff'],
    input: z.object({ enrolmentId: idSchema, reason: reasonSchema }),
    output: enrolmentOutput,
  },
} satisfies Record<string, CallableContract>;

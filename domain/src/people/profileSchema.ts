import * as z from 'zod';
import { mapLocales } from '../common/locale';
import { courseYearSchema, emailSchema, idSchema, nameSchema } from '../common/schemas';
import { createFieldIssue } from '../common/validation';
import { peopleMessages } from './messages';
import { ROLES } from './types';

const MAX_STUDENT_NUMBER_LENGTH = 20;

/** Text, because leading zeros matter. Uppercased, so that uniqueness ignores case. Blank is null. */
export const studentNumberSchema = z
  .string()
  .trim()
  .toUpperCase()
  .max(MAX_STUDENT_NUMBER_LENGTH)
  .nullable()
  .overwrite((text) => text || null);

/** The fields that staff enter, in a form or a file. Only a student keeps the last three. */
export const profileFieldsSchema = z
  .object({
    fullName: nameSchema.overwrite((name) => name.replace(/\s+/g, ' ')),
    email: emailSchema,
    role: z.enum(ROLES),
    year: courseYearSchema.nullable(),
    studentNumber: studentNumberSchema,
    programmeId: idSchema.nullable(),
  })
  .overwrite((fields) =>
    fields.role === 'student'
      ? fields
      : { ...fields, year: null, studentNumber: null, programmeId: null },
  )
  .refine(
    ({ role, year }) => role !== 'student' || year !== null,
    createFieldIssue(
      'year',
      mapLocales((locale) => peopleMessages[locale].yearRequired),
    ),
  );

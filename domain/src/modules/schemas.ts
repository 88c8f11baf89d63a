import { uniq } from 'es-toolkit';
import * as z from 'zod';
import { MAX_SEAT_COUNT } from '../common/limits';
import { mapLocales } from '../common/locale';
import { courseYearSchema, idSchema, nameSchema } from '../common/schemas';
import { moduleMessages } from './messages';
import { ROOM_KINDS } from './types';

const MAX_CODE_LENGTH = 20;
const MAX_MODULE_HOURS = 1000;
const MAX_MODULE_CREDITS = 60;
const MAX_PREREQUISITE_COUNT = 20;
const MAX_PROGRAMME_CREDITS = 600;
const MAX_PROGRAMME_MODULE_COUNT = 200;

/** A code has no space, comma or semicolon, so that an import can list several in one cell. */
export const moduleCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .min(1)
  .max(MAX_CODE_LENGTH)
  .refine((code) => /^[\w./-]*$/.test(code), {
    params: mapLocales((locale) => moduleMessages[locale].invalidCode),
  });

/** The fields that the office enters, in the form or in an import. */
export const moduleFieldsSchema = z.object({
  code: moduleCodeSchema,
  title: nameSchema,
  year: courseYearSchema,
  hours: z.number().int().min(0).max(MAX_MODULE_HOURS),
  credits: z.number().int().min(0).max(MAX_MODULE_CREDITS),
  teacherId: idSchema,
  isGraded: z.boolean(),
  prerequisiteIds: z.array(idSchema).max(MAX_PREREQUISITE_COUNT).overwrite(uniq),
});

export const roomFieldsSchema = z.object({
  name: nameSchema,
  kind: z.enum(ROOM_KINDS),
  capacity: z.number().int().min(1).max(MAX_SEAT_COUNT),
});

export const programmeFieldsSchema = z.object({
  name: nameSchema,
  requiredCredits: z.number().int().min(1).max(MAX_PROGRAMME_CREDITS),
  moduleIds: z.array(idSchema).max(MAX_PROGRAMME_MODULE_COUNT).overwrite(uniq),
});

export type ModuleFields = z.output<typeof moduleFieldsSchema>;

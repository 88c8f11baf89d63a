import * as z from 'zod';
import { MAX_COURSE_YEAR, MAX_NAME_LENGTH, MAX_REASON_LENGTH } from './limits';

const MAX_TIME = Date.UTC(2100, 0, 1);

/** A document id. It excludes "/", which Firestore reads as a path separator. */
export const idSchema = z
  .string()
  .min(1)
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Epoch milliseconds. */
export const timeSchema = z.number().int().min(0).max(MAX_TIME);

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const reasonSchema = z.string().trim().min(1).max(MAX_REASON_LENGTH);

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

export const courseYearSchema = z.number().int().min(1).max(MAX_COURSE_YEAR);

/**
 * Fields of every `save...` callable. The client generates `id`, so a retried create is not
 * duplicated. `expectedUpdatedAt` is the `updatedAt` that the form loaded, or null for a create.
 */
export const saveRequestShape = { id: idSchema, expectedUpdatedAt: timeSchema.nullable() };

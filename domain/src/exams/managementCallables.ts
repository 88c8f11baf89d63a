import * as z from 'zod';
import type { CallableContract } from '../common/contract';
import { MAX_SEAT_COUNT } from '../common/limits';
import { mapLocales } from '../common/locale';
import { idSchema, reasonSchema, saveRequestShape, timeSchema } from '../common/schemas';
import { createFieldIssue } from '../common/validation';
import { gradeSchema } from '../study-plan/grade';
import { managementMessages } from './managementMessages';
import { OUTCOMES } from './outcome';

const examSessionSchema = z
  .object({
    ...saveRequestShape,
    moduleId: idSchema,
    roomId: idSchema,
    startsAt: timeSchema,
    seats: z.number().int().min(1).max(MAX_SEAT_COUNT),
    bookingOpensAt: timeSchema,
    bookingClosesAt: timeSchema,
    minAttendancePct: z.number().int().min(0).max(100),
  })
  .refine(
    ({ bookingOpensAt, bookingClosesAt }) => bookingOpensAt < bookingClosesAt,
    createFieldIssue(
      'bookingOpensAt',
      mapLocales((locale) => managementMessages[locale].opensTooLate),
    ),
  )
  .refine(
    ({ bookingClosesAt, startsAt }) => bookingClosesAt <= startsAt,
    createFieldIssue(
      'bookingClosesAt',
      mapLocales((locale) => managementMessages[locale].closesTooLate),
    ),
  );

export const examManagementCallables = {
  saveExamSession: {
    roles: ['staff'],
    input: examSessionSchema,
    output: z.object({ sessionId: idSchema }),
  },
  setExamSessionStatus: {
    roles: ['staff'],
    input: z.object({ sessionId: idSchema, status: z.enum(['open', 'closed']) }),
    output: z.object({ sessionId: idSchema }),
  },
  cancelExamSession: {
    roles: ['staff'],
    input: z.object({ sessionId: idSchema, reason: reasonSchema }),
    output: z.object({ sessionId: idSchema }),
  },
  cancelStudentBooking: {
    roles: ['staff'],
    input: z.object({ bookingId: idSchema, reason: reasonSchema }),
    output: z.object({ bookingId: idSchema }),
  },
  recordOutcome: {
    roles: ['staff'],
    input: z.object({
      bookingId: idSchema,
      outcome: z.enum(OUTCOMES),
      grade: gradeSchema.nullable().default(null),
      reason: reasonSchema.nullable().default(null),
    }),
    output: z.object({ bookingId: idSchema }),
  },
} satisfies Record<string, CallableContract>;

import * as z from 'zod';
import type { CallableContract } from '../common/contract';
import { idSchema, reasonSchema, timeSchema } from '../common/schemas';

const MAX_MARKED_STUDENT_COUNT = 1000;

const codeSchema = z.string().regex(/^\d{6}$/);
const lessonIdSchema = z.object({ lessonId: idSchema });

export const attendanceCallables = {
  openAttendance: {
    roles: ['teacher'],
    input: lessonIdSchema,
    output: z.object({ code: codeSchema, codeIssuedAt: timeSchema }),
  },
  closeAttendance: { roles: ['teacher'], input: lessonIdSchema, output: lessonIdSchema },
  registerAttendance: {
    roles: ['student'],
    input: z.object({ lessonId: idSchema, code: codeSchema }),
    output: lessonIdSchema,
  },
  /** A toggle, "Mark all present" or an office correction. Staff must give `reason`. */
  markAttendance: {
    roles: ['teacher', 'staff'],
    input: z.object({
      lessonId: idSchema,
      studentIds: z.array(idSchema).max(MAX_MARKED_STUDENT_COUNT),
      present: z.boolean(),
      reason: reasonSchema.nullable().default(null),
    }),
    output: lessonIdSchema,
  },
} satisfies Record<string, CallableContract>;

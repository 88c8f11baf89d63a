import * as z from 'zod';
import type { CallableContract } from '../common/contract';
import { idSchema, timeSchema } from '../common/schemas';

export const bookingCallables = {
  bookExam: {
    roles: ['student'],
    input: z.object({ sessionId: idSchema, requestId: idSchema, expiresAt: timeSchema }),
    output: z.object({ bookingId: idSchema }),
  },
  cancelBooking: {
    roles: ['student'],
    input: z.object({ bookingId: idSchema, expiresAt: timeSchema }),
    output: z.object({ bookingId: idSchema }),
  },
} satisfies Record<string, CallableContract>;

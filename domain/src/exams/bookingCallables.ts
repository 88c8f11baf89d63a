import * as z from 'zod';
import type { CallableContract } from '../common/contract';
import { idSchema, timeSchema } from '../common/schemas';

const seatRequest = {
  roles: ['student'],
  input: z.object({ sessionId: idSchema, requestId: idSchema, expiresAt: timeSchema }),
  output: z.object({ bookingId: idSchema }),
} satisfies CallableContract;

export const bookingCallables = {
  bookExam: seatRequest,
  moveBooking: seatRequest,
  cancelBooking: {
    roles: ['student'],
    input: z.object({ bookingId: idSchema, expiresAt: timeSchema }),
    output: z.object({ bookingId: idSchema }),
  },
  joinWaitlist: {
    roles: ['student'],
    input: z.object({ sessionId: idSchema }),
    output: z.object({ entryId: idSchema }),
  },
  leaveWaitlist: {
    roles: ['student'],
    input: z.object({ sessionId: idSchema }),
    output: z.object({ sessionId: idSchema }),
  },
} satisfies Record<string, CallableContract>;

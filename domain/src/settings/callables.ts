import * as z from 'zod';
import type { CallableContract } from '../common/contract';
import { ROLES } from '../people/types';

/** Firestore indexes only the first 1,500 bytes of a value, and profiles are queried by token. */
const MAX_PUSH_TOKEN_LENGTH = 1500;

/** `token` is `<platform>:<device token>`. */
export const pushTokenRequestSchema = z.object({
  token: z
    .string()
    .max(MAX_PUSH_TOKEN_LENGTH)
    .regex(/^[a-z]+:[!-~]+$/),
});

export const settingsCallables = {
  registerPushToken: {
    roles: ROLES,
    input: pushTokenRequestSchema,
    output: z.object({ isRegistered: z.boolean() }),
  },
} satisfies Record<string, CallableContract>;

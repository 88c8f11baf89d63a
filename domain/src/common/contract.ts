import type * as z from 'zod';
import type { Role } from '../people/types';

export const FUNCTIONS_REGION = 'europe-west8';

/** The app stops waiting for a callable after this duration. */
export const REQUEST_TIMEOUT_MS = 15_000;

/** Maximum distance of `expiresAt`; the remaining 3 s of the timeout cover commit and reply. */
export const REQUEST_LIFETIME_MS = 12_000;

export interface CallableContract {
  /** Roles that may call the function. */
  roles: readonly Role[];
  input: z.ZodType;
  /** Fields of a successful result, besides `ok` and `serverTime`. */
  output: z.ZodType;
}

export interface Refusal {
  code: string;
  /** Reason in the caller's language. */
  message: string;
  /** Path of the input field that caused the refusal. */
  field?: string;
}

export type Result<Output> = (({ ok: true } & Output) | ({ ok: false } & Refusal)) & {
  serverTime: number;
};

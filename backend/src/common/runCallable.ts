import {
  callableContracts,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  type CallableResult,
} from '@cavalletto/domain/callables';
import type { CallableContract, Result } from '@cavalletto/domain/common/contract';
import type { Locale } from '@cavalletto/domain/common/locale';
import { commonMessages } from '@cavalletto/domain/common/messages';
import { createErrorMap } from '@cavalletto/domain/common/validation';
import type { Profile } from '@cavalletto/domain/people/types';
import type * as z from 'zod';
import { findRecord } from './records';
import { RefusalError } from './RefusalError';

export interface CallContext {
  /** An active profile whose role the callable's contract allows. */
  caller: Profile;
  /** The server's time when the request arrived. */
  now: number;
}

export type CallableHandler<Name extends CallableName> = (
  context: CallContext,
  input: CallableInput<Name>,
) => Promise<CallableOutput<Name>>;

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  data: unknown,
  locale: Locale,
): z.output<Schema> {
  const parsed = schema.safeParse(data, { error: createErrorMap(locale) });
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  throw new RefusalError('invalid_input', () => issue?.message ?? '', issue?.path.join('.'));
}

/** Runs `operation`, and converts its output or its RefusalError to a callable result. */
export async function captureResult<Output>(
  locale: Locale,
  operation: () => Promise<Output>,
): Promise<Result<Output>> {
  try {
    return { ok: true, ...(await operation()), serverTime: Date.now() };
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    return { ok: false, ...error.toRefusal(locale), serverTime: Date.now() };
  }
}

/**
 * Authenticates `uid`, checks its role, parses `data` and runs `handler`. `academyEmail` is the
 * token claim from `signIn`: a change of email ends the previous holder's access.
 */
export async function runCallable<Name extends CallableName>(
  name: Name,
  handler: CallableHandler<Name>,
  uid: string | undefined,
  data: unknown,
  academyEmail?: unknown,
): Promise<CallableResult<Name>> {
  const now = Date.now();
  const contract: CallableContract = callableContracts[name];
  const caller = uid ? await findRecord('profiles', uid) : null;
  const callerLocale = caller?.locale ?? 'en';

  return captureResult(callerLocale, () => {
    if (!uid) {
      throw new RefusalError('unauthenticated', (locale) => commonMessages[locale].unauthenticated);
    }
    const isTokenOutdated = academyEmail !== undefined && academyEmail !== caller?.email;
    if (!caller?.isActive || isTokenOutdated) {
      throw new RefusalError('not_enabled', (locale) => commonMessages[locale].accountNotEnabled);
    }
    if (!contract.roles.includes(caller.role)) {
      throw new RefusalError('forbidden', (locale) => commonMessages[locale].forbidden);
    }
    const input = parseInput(contract.input, data, callerLocale) as CallableInput<Name>;
    return handler({ caller, now }, input);
  });
}

import type { CallableResult } from '@cavalletto/domain/callables';
import { pushTokenRequestSchema } from '@cavalletto/domain/settings/callables';
import { captureResult, parseInput } from '../common/runCallable';
import { clearPushToken } from './clearPushToken';

/**
 * Needs no signed-in caller, because a phone that signed out offline calls it later. Possession of
 * the token is the authorisation, and the result does not reveal whether a profile held it.
 */
export function unregisterPushToken(data: unknown): Promise<CallableResult<'registerPushToken'>> {
  return captureResult('en', async () => {
    await clearPushToken(parseInput(pushTokenRequestSchema, data, 'en').token);
    return { isRegistered: false };
  });
}

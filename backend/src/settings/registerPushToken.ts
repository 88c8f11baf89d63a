import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getReference } from '../common/database';
import type { CallContext } from '../common/runCallable';
import { clearPushToken } from './clearPushToken';

/** Gives `token` to the caller, and takes it from any profile that used the phone before. */
export async function registerPushToken(
  { caller }: CallContext,
  { token }: CallableInput<'registerPushToken'>,
): Promise<CallableOutput<'registerPushToken'>> {
  if (caller.pushToken !== token) {
    await clearPushToken(token);
    await getReference('profiles', caller.id).update({ pushToken: token });
  }
  return { isRegistered: true };
}

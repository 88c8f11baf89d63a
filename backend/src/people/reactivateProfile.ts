import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getDatabase } from '../common/database';
import { requireRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { writeActivation } from './writeActivation';

export async function reactivateProfile(
  context: CallContext,
  { profileId }: CallableInput<'reactivateProfile'>,
): Promise<CallableOutput<'reactivateProfile'>> {
  await getDatabase().runTransaction(async (transaction) => {
    const { isActive } = await requireRecord('profiles', profileId, transaction);
    if (!isActive) writeActivation(transaction, context, profileId, true);
  });
  return { profileId };
}

import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { listAudienceKeys } from '@cavalletto/domain/notices/audience';
import { getAudienceKey } from '@cavalletto/domain/notices/systemNotice';
import type { CallContext } from '../common/runCallable';
import { assertCanAddress } from './assertCanAddress';
import { queryAudience } from './queryAudience';

/** Counts the active profiles in an audience, without the caller. */
export async function countNoticeRecipients(
  { caller }: CallContext,
  audience: CallableInput<'countNoticeRecipients'>,
): Promise<CallableOutput<'countNoticeRecipients'>> {
  await assertCanAddress(caller, audience);
  const { count } = (await queryAudience(audience).count().get()).data();
  const includesCaller = listAudienceKeys(caller).includes(getAudienceKey(audience));
  return { recipientCount: includesCaller ? count - 1 : count };
}

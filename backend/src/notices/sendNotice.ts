import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { canUseCategory } from '@cavalletto/domain/notices/audience';
import { buildAuthoredNotice } from '@cavalletto/domain/notices/authoredNotice';
import { noticeMessages } from '@cavalletto/domain/notices/messages';
import { getDatabase } from '../common/database';
import { isAlreadySaved } from '../common/editConflict';
import { findRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { assertCanAddress } from './assertCanAddress';
import { writeNotice } from './writeNotice';

export async function sendNotice(
  { caller, now }: CallContext,
  draft: CallableInput<'sendNotice'>,
): Promise<CallableOutput<'sendNotice'>> {
  if (!canUseCategory(caller, draft.category)) {
    throw new RefusalError('forbidden', (locale) => noticeMessages[locale].courseCategoryOnly);
  }
  await assertCanAddress(caller, draft);

  await getDatabase().runTransaction(async (transaction) => {
    const storedNotice = await findRecord('notices', draft.id, transaction);
    if (isAlreadySaved(storedNotice, { ...draft, authorId: caller.id })) return;
    if (storedNotice) {
      throw new RefusalError('already_sent', (locale) => noticeMessages[locale].alreadySent);
    }
    writeNotice(transaction, buildAuthoredNotice(draft, caller.id, now));
  });
  return { noticeId: draft.id };
}

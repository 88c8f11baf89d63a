import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { noticeMessages } from '@cavalletto/domain/notices/messages';
import { getDatabase, getReference } from '../common/database';
import { findRecord } from '../common/records';
import { RefusalError } from '../common/RefusalError';
import type { CallContext } from '../common/runCallable';
import { writeAuditEntry } from '../common/writeAuditEntry';

/** Deletes the caller's notice and keeps its text in an audit entry. A repeated call succeeds. */
export async function withdrawNotice(
  context: CallContext,
  { noticeId }: CallableInput<'withdrawNotice'>,
): Promise<CallableOutput<'withdrawNotice'>> {
  await getDatabase().runTransaction(async (transaction) => {
    const notice = await findRecord('notices', noticeId, transaction);
    if (!notice) return;
    if (notice.authorId !== context.caller.id) {
      throw new RefusalError('forbidden', (locale) => noticeMessages[locale].authorOnly);
    }
    const { audienceKey, category, title, body } = notice;
    const reference = getReference('notices', noticeId);
    transaction.delete(reference);
    writeAuditEntry(transaction, context, {
      documentPath: reference.path,
      previousValue: { audienceKey, category, title, body },
      newValue: null,
      reason: null,
    });
  });
  return { noticeId };
}

import type { Transaction } from 'firebase-admin/firestore';
import { getReference, toTimestamp } from '../common/database';
import type { CallContext } from '../common/runCallable';
import { writeAuditEntry } from '../common/writeAuditEntry';

/** Also clears `pushToken`: a deactivated app can no longer call the server to unregister it. */
export function writeActivation(
  transaction: Transaction,
  context: CallContext,
  profileId: string,
  isActive: boolean,
): void {
  const reference = getReference('profiles', profileId);
  transaction.update(reference, { isActive, pushToken: null, updatedAt: toTimestamp(context.now) });
  writeAuditEntry(transaction, context, {
    documentPath: reference.path,
    previousValue: { isActive: !isActive },
    newValue: { isActive },
    reason: null,
  });
}

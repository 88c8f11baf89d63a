import { randomUUID } from 'node:crypto';
import type { AuditEntry } from '@cavalletto/domain/common/auditEntry';
import type { Transaction } from 'firebase-admin/firestore';
import { getReference } from './database';
import type { CallContext } from './runCallable';

export function writeAuditEntry(
  transaction: Transaction,
  { caller, now }: CallContext,
  change: Pick<AuditEntry, 'documentPath' | 'previousValue' | 'newValue' | 'reason'>,
): void {
  const id = randomUUID();
  transaction.create(getReference('auditEntries', id), {
    ...change,
    id,
    authorId: caller.id,
    createdAt: now,
  });
}

import type { Notice } from '@cavalletto/domain/notices/types';
import type { Transaction } from 'firebase-admin/firestore';
import { getReference } from '../common/database';

/** Writes `notice` with the change that it reports. The caller sends no push or email itself. */
export function writeNotice(transaction: Transaction, notice: Notice): void {
  transaction.create(getReference('notices', notice.id), notice);
}

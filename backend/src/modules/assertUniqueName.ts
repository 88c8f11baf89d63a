import { normalizeText } from '@cavalletto/domain/common/search';
import { moduleMessages } from '@cavalletto/domain/modules/messages';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../common/database';
import { queryRecords } from '../common/records';
import { RefusalError } from '../common/RefusalError';

/**
 * Pickers and imports identify a room or programme by its name. The comparison ignores case and
 * accents, which a query cannot, so it reads the collection: at most a few hundred documents.
 */
export async function assertUniqueName(
  transaction: Transaction,
  collection: 'rooms' | 'programmes',
  { id, name }: { id: string; name: string },
): Promise<void> {
  const records = await queryRecords(getCollection(collection), transaction);
  const duplicate = records.find(
    (record) => record.id !== id && normalizeText(record.name) === normalizeText(name),
  );
  if (!duplicate) return;
  const messageKey = duplicate.isArchived ? 'duplicateArchivedName' : 'duplicateName';
  throw new RefusalError(
    'duplicate_name',
    (locale) => moduleMessages[locale][messageKey](duplicate.name),
    'name',
  );
}

import type { CollectionName, Collections } from '@cavalletto/domain/collections';
import { commonMessages } from '@cavalletto/domain/common/messages';
import DataLoader from 'dataloader';
import type { DocumentData, DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import { getDatabase, getReference } from './database';
import { RefusalError } from './RefusalError';

/** Joins the unlocked reads of concurrent calls into one request. It caches nothing. */
const documentLoader = new DataLoader(
  (references: readonly DocumentReference[]) => getDatabase().getAll(...references),
  { cache: false, maxBatchSize: 500, batchScheduleFn: setImmediate },
);

/**
 * Reads `ids`, with null for each missing document.
 * With `transaction` the documents stay locked until it ends.
 */
export async function findRecords<Name extends CollectionName>(
  name: Name,
  ids: string[],
  transaction?: Transaction,
): Promise<(Collections[Name] | null)[]> {
  if (ids.length === 0) return [];
  const references = ids.map((id) => getReference(name, id));
  const snapshots = await (transaction
    ? transaction.getAll(...references)
    : Promise.all(
        references.map((reference) => documentLoader.load(reference as DocumentReference)),
      ));
  // `Firestore.getAll` applies converters as `Transaction.getAll` does, but its type omits them.
  return snapshots.map((snapshot) => (snapshot.data() ?? null) as Collections[Name] | null);
}

export async function findRecord<Name extends CollectionName>(
  name: Name,
  id: string,
  transaction?: Transaction,
): Promise<Collections[Name] | null> {
  const [record] = await findRecords(name, [id], transaction);
  return record ?? null;
}

function requireFound<Model>(record: Model | null): Model {
  if (record === null)
    throw new RefusalError('not_found', (locale) => commonMessages[locale].notFound);
  return record;
}

/** Like `findRecord`, but refuses the call with `not_found` when the document is missing. */
export async function requireRecord<Name extends CollectionName>(
  name: Name,
  id: string,
  transaction?: Transaction,
): Promise<Collections[Name]> {
  return requireFound<Collections[Name]>(await findRecord(name, id, transaction));
}

export async function requireRecords<Name extends CollectionName>(
  name: Name,
  ids: string[],
  transaction?: Transaction,
): Promise<Collections[Name][]> {
  return (await findRecords(name, ids, transaction)).map(requireFound);
}

/** With `transaction` the query locks its range and blocks writers: avoid it on concurrent paths. */
export async function queryRecords<Model, StoredModel extends DocumentData>(
  query: Query<Model, StoredModel>,
  transaction?: Transaction,
): Promise<Model[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}

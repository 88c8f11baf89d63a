import type { CollectionName, Collections } from '@cavalletto/domain/collections';
import { decodeTimes } from '@cavalletto/domain/common/decodeTimes';
import { MAX_QUERY_DISJUNCTION_COUNT } from '@cavalletto/domain/common/limits';
import type { TimeRange } from '@cavalletto/domain/common/time';
import { chunk, uniq } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  documentId,
  type DocumentSnapshot,
  type Firestore,
  onSnapshot,
  query,
  type QueryConstraint,
  Timestamp,
  where,
} from 'firebase/firestore';

// Without this option the server's confirmation of unchanged data raises no snapshot.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Whether a result is stored for offline use. `{ ownerId }` stores it only for that profile. */
export type Persistence = 'always' | 'never' | { ownerId: string };

export interface LiveQuery<Value> {
  key: unknown[];
  persistence: Persistence;
  /** Reports server-confirmed values only: offline, Firestore emits an empty `fromCache` snapshot. */
  subscribe: (
    firestore: Firestore,
    onValue: (value: Value) => void,
    onError: (error: Error) => void,
  ) => () => void;
}

interface ListQueryOptions {
  /** Identifies the query within its collection. For offline use it must not depend on today. */
  key: unknown[];
  persistence: Persistence;
  constraints: QueryConstraint[];
}

export function decodeSnapshot<Model>(snapshot: DocumentSnapshot): Model {
  return decodeTimes<Model>({ ...snapshot.data(), id: snapshot.id }, Timestamp);
}

export function createListQuery<Name extends CollectionName>(
  name: Name,
  { key, persistence, constraints }: ListQueryOptions,
): LiveQuery<Collections[Name][]> {
  return {
    key: [name, 'list', ...key],
    persistence,
    subscribe: (firestore, onValue, onError) =>
      onSnapshot(
        query(collection(firestore, name), ...constraints),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          onValue(snapshot.docs.map(decodeSnapshot<Collections[Name]>));
        },
        onError,
      ),
  };
}

/** The value is null when the document does not exist. */
export function createRecordQuery<Name extends CollectionName>(
  name: Name,
  id: string,
  persistence: Persistence,
): LiveQuery<Collections[Name] | null> {
  return {
    // `persistence` is in the key, so that one screen's 'never' cannot override another's.
    key: [name, 'record', id, persistence],
    persistence,
    subscribe: (firestore, onValue, onError) =>
      onSnapshot(
        doc(firestore, name, id),
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) return;
          onValue(snapshot.exists() ? decodeSnapshot<Collections[Name]>(snapshot) : null);
        },
        onError,
      ),
  };
}

/** Reads many documents with few listeners: one query for each 30 of `ids`. */
export function createIdListQueries<Name extends CollectionName>(
  name: Name,
  ids: string[],
  persistence: Persistence,
): LiveQuery<Collections[Name][]>[] {
  return chunk(uniq(ids).sort(), MAX_QUERY_DISJUNCTION_COUNT).map((idChunk) =>
    createListQuery(name, {
      key: ['ids', idChunk],
      persistence,
      constraints: [where(documentId(), 'in', idChunk)],
    }),
  );
}

export function createStartsAtFilters(range: TimeRange): QueryConstraint[] {
  return [
    where('startsAt', '>=', Timestamp.fromMillis(range.startsAt)),
    where('startsAt', '<', Timestamp.fromMillis(range.endsAt)),
  ];
}

export function isPermissionError(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}

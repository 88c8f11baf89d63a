import type { CollectionName, Collections } from '@cavalletto/domain/collections';
import type { SeatAssignment } from '@cavalletto/domain/exams/types';
import { isPlainObject, mapValues, once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type FirestoreDataConverter,
  getFirestore,
  Timestamp,
} from 'firebase-admin/firestore';
import { decodeTimes } from '@cavalletto/domain/common/decodeTimes';

/** A record as Firestore stores it: each field whose name ends in "At" is a Timestamp. */
export type Stored<Model> = {
  [Key in keyof Model]: Key extends `${string}At`
    ? Timestamp | Extract<Model[Key], null>
    : Model[Key];
};

export type Reference<Model> = DocumentReference<Model, Stored<Model>>;

export const getAdminApp = once(() => initializeApp());

export function getDatabase(): Firestore {
  return getFirestore(getAdminApp());
}

export function toTimestamp(time: number): Timestamp {
  return Timestamp.fromMillis(time);
}

/** `set` and `create` apply this through the converter; `update` bypasses converters. */
export function encodeTimes<Fields extends object>(fields: Fields): Stored<Fields> {
  return mapValues(fields, (value: unknown, key) => {
    if (typeof value === 'number' && String(key).endsWith('At')) return toTimestamp(value);
    return isPlainObject(value) ? encodeTimes(value) : value;
  }) as Stored<Fields>;
}

function createConverter<Model>(): FirestoreDataConverter<Model, Stored<Model>> {
  return {
    toFirestore: (record: unknown) => encodeTimes(record as DocumentData) as Stored<Model>,
    fromFirestore: (snapshot) =>
      decodeTimes<Model>({ ...snapshot.data(), id: snapshot.id }, Timestamp),
  };
}

export function getCollection<Name extends CollectionName>(
  name: Name,
): CollectionReference<Collections[Name], Stored<Collections[Name]>> {
  return getDatabase().collection(name).withConverter(createConverter<Collections[Name]>());
}

export function getReference<Name extends CollectionName>(
  name: Name,
  id: string,
): Reference<Collections[Name]> {
  return getCollection(name).doc(id);
}

export function getSeatAssignments(
  sessionId: string,
): CollectionReference<SeatAssignment, Stored<SeatAssignment>> {
  return getReference('examSessions', sessionId)
    .collection('seatAssignments')
    .withConverter(createConverter<SeatAssignment>());
}

import { cloneDeepWith } from 'es-toolkit';

/** The Timestamp class of the client SDK or of the Admin SDK. */
type TimestampClass = new (seconds: number, nanoseconds: number) => { toMillis: () => number };

/** Returns the fields of a Firestore document with each Timestamp as epoch milliseconds. */
export function decodeTimes<Model>(fields: object, timestampClass: TimestampClass): Model {
  return cloneDeepWith(fields, (value) =>
    value instanceof timestampClass ? value.toMillis() : undefined,
  ) as Model;
}

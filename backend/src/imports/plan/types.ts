import type { CallableInput } from '@cavalletto/domain/callables';
import type { RowResult, TextsByField } from '@cavalletto/domain/imports/types';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallContext } from '../../common/runCallable';

export interface Chunk extends CallContext, Omit<CallableInput<'previewImportRows'>, 'kind'> {
  /** Absent in a preview. */
  transaction?: Transaction;
}

export interface ChunkPlan {
  results: RowResult[];
  writeChanges: (transaction: Transaction) => void | Promise<void>;
}

/** What an accepted row does. */
export interface RowChange<Model> {
  stored: Model | null;
  /** `stored` itself when the row changes nothing. */
  record: Model;
  title: string;
  /** Values that no other row of the chunk may have. */
  uniqueKeys: string[];
  /** Returns the values of `stored` or `record` as the preview shows them. */
  formatFields: (model: Model) => TextsByField;
}

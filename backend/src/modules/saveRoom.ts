import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getDatabase, getReference } from '../common/database';
import { assertNoEditConflict, isAlreadySaved } from '../common/editConflict';
import { findRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { assertUniqueName } from './assertUniqueName';

export async function saveRoom(
  { now }: CallContext,
  { expectedUpdatedAt, ...fields }: CallableInput<'saveRoom'>,
): Promise<CallableOutput<'saveRoom'>> {
  await getDatabase().runTransaction(async (transaction) => {
    const stored = await findRecord('rooms', fields.id, transaction);
    if (isAlreadySaved(stored, fields)) return;
    assertNoEditConflict(stored, expectedUpdatedAt);
    if (fields.name !== stored?.name) await assertUniqueName(transaction, 'rooms', fields);

    transaction.set(getReference('rooms', fields.id), {
      ...fields,
      isArchived: stored?.isArchived ?? false,
      updatedAt: now,
    });
  });
  return { id: fields.id };
}

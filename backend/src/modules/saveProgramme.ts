import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getDatabase, getReference } from '../common/database';
import { assertNoEditConflict, isAlreadySaved } from '../common/editConflict';
import { findRecord, requireRecords } from '../common/records';
import type { CallContext } from '../common/runCallable';
import { assertUniqueName } from './assertUniqueName';

export async function saveProgramme(
  { now }: CallContext,
  { expectedUpdatedAt, ...fields }: CallableInput<'saveProgramme'>,
): Promise<CallableOutput<'saveProgramme'>> {
  await requireRecords('modules', fields.moduleIds);
  await getDatabase().runTransaction(async (transaction) => {
    const stored = await findRecord('programmes', fields.id, transaction);
    if (isAlreadySaved(stored, fields)) return;
    assertNoEditConflict(stored, expectedUpdatedAt);
    if (fields.name !== stored?.name) await assertUniqueName(transaction, 'programmes', fields);

    transaction.set(getReference('programmes', fields.id), {
      ...fields,
      isArchived: stored?.isArchived ?? false,
      updatedAt: now,
    });
  });
  return { id: fields.id };
}

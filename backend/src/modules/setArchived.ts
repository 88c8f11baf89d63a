import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getReference } from '../common/database';
import { requireRecord } from '../common/records';
import type { CallContext } from '../common/runCallable';

/** Archives or restores a module, room or programme. Records that refer to it are unaffected. */
export async function setArchived(
  _context: CallContext,
  { collection, id, isArchived }: CallableInput<'setArchived'>,
): Promise<CallableOutput<'setArchived'>> {
  await requireRecord(collection, id);
  // `updatedAt` stays: no form edits `isArchived`, so an open form has no conflict with this write.
  await getReference(collection, id).update({ isArchived });
  return { id };
}

import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import { getDatabase } from '../common/database';
import type { CallContext } from '../common/runCallable';
import { migrateDatabase } from '../migrateDatabase';
import { chunkPlanners } from './plan/chunkPlanners';

/** Validates the rows again and writes the accepted ones. A repeated request changes nothing. */
export async function commitImportRows(
  context: CallContext,
  { kind, ...chunk }: CallableInput<'commitImportRows'>,
): Promise<CallableOutput<'commitImportRows'>> {
  await migrateDatabase();
  return getDatabase().runTransaction(async (transaction) => {
    const plan = await chunkPlanners[kind]({ ...context, ...chunk, pendingCodes: [], transaction });
    await plan.writeChanges(transaction);
    return { results: plan.results };
  });
}

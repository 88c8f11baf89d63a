import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import type { CallContext } from '../common/runCallable';
import { migrateDatabase } from '../migrateDatabase';
import { chunkPlanners } from './plan/chunkPlanners';

/** Reports what `commitImportRows` would do with the same rows. It writes none of them. */
export async function previewImportRows(
  context: CallContext,
  { kind, ...chunk }: CallableInput<'previewImportRows'>,
): Promise<CallableOutput<'previewImportRows'>> {
  await migrateDatabase();
  const { results } = await chunkPlanners[kind]({ ...context, ...chunk });
  return { results };
}

import type { CallableInput, CallableOutput } from '@cavalletto/domain/callables';
import type { CallContext } from '../common/runCallable';
import { chunkPlanners } from './plan/chunkPlanners';

/** Reports what `commitImportRows` would do with the same rows. It writes and locks nothing. */
export async function previewImportRows(
  context: CallContext,
  { kind, ...chunk }: CallableInput<'previewImportRows'>,
): Promise<CallableOutput<'previewImportRows'>> {
  const { results } = await chunkPlanners[kind]({ ...context, ...chunk });
  return { results };
}

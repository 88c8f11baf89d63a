import type {
  CallableName,
  CallableOutput,
  CallableRequest,
  CallableResult,
} from '@cavalletto/domain/callables';
import type { Result } from '@cavalletto/domain/common/contract';
import { httpsCallable } from 'firebase/functions';
import { runWithTimeout } from '../runWithTimeout';
import type { Backend } from './backend';

export async function sendRequest<Output>(
  backend: Backend,
  functionName: string,
  input: unknown,
): Promise<Result<Output>> {
  const callable = httpsCallable<unknown, Result<Output>>(backend.functions, functionName);
  // The SDK's own `timeout` option starts only after token retrieval, which can stall.
  const { data: result } = await runWithTimeout(() => callable(input));
  backend.clock.recordServerTime(result.serverTime);
  return result;
}

/** Resolves with the server's result or refusal. Rejects on a timeout or a network failure. */
export function callFunction<Name extends CallableName>(
  backend: Backend,
  name: Name,
  input: CallableRequest<Name>,
): Promise<CallableResult<Name>> {
  return sendRequest<CallableOutput<Name>>(backend, name, input);
}

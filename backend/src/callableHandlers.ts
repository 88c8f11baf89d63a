import type { CallableName, CallableResult } from '@cavalletto/domain/callables';
import { type CallableHandler, runCallable } from './common/runCallable';
import { bookExam } from './exams/bookExam';
import { cancelBooking } from './exams/cancelBooking';

const callableHandlers: { [Name in CallableName]: CallableHandler<Name> } = {
  bookExam,
  cancelBooking,
};

export function handleCall<Name extends CallableName>(
  name: Name,
  uid: string | undefined,
  data: unknown,
): Promise<CallableResult<Name>> {
  return runCallable(name, callableHandlers[name], uid, data);
}

import type { CallableName, CallableOutput, CallableRequest } from '@cavalletto/domain/callables';
import { useServices } from '../../contexts/ServicesContext';
import { callFunction } from '../../services/firebase/callFunction';
import { type Submission, useSubmission } from './useSubmission';

export function useCallable<Name extends CallableName>(
  name: Name,
): Submission<CallableRequest<Name>, CallableOutput<Name>> {
  const { backend } = useServices();
  return useSubmission<CallableRequest<Name>, CallableOutput<Name>>((input) =>
    callFunction(backend, name, input),
  );
}

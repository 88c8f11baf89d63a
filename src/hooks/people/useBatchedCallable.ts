import type { CallableName, CallableOutput, CallableRequest } from '@cavalletto/domain/callables';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { callFunction } from '../../services/firebase/callFunction';
import { type Submission, useSubmission } from '../common/useSubmission';

export interface BatchedSubmission<Name extends CallableName, Input> extends Submission<
  Input,
  { outputs: CallableOutput<Name>[] }
> {
  /** Defined between the first and the last reply of a submission that needs several requests. */
  progressText: string | undefined;
}

/**
 * Sends the requests of `splitInput` one after another, and stops at the first failure.
 * A retry starts again from the first, so the callable must be idempotent.
 */
export function useBatchedCallable<Name extends CallableName, Input>(
  name: Name,
  splitInput: (input: Input) => CallableRequest<Name>[],
): BatchedSubmission<Name, Input> {
  const { t } = useTranslation();
  const { backend } = useServices();
  const [percentage, setPercentage] = useState(0);

  const submission = useSubmission<Input, { outputs: CallableOutput<Name>[] }>(async (input) => {
    const requests = splitInput(input);
    const outputs: CallableOutput<Name>[] = [];
    for (const request of requests) {
      setPercentage(Math.round((outputs.length * 100) / requests.length));
      const result = await callFunction(backend, name, request);
      if (!result.ok) return result;
      outputs.push(result);
    }
    return { ok: true, outputs };
  });

  const hasProgress = submission.isSubmitting && percentage > 0;
  return {
    ...submission,
    progressText: hasProgress ? t('people.progress', { percentage }) : undefined,
  };
}

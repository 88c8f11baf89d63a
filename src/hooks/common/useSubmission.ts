import type { Refusal } from '@cavalletto/domain/common/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { playRefusalHaptic } from '../../services/device/haptics';
import { RequestTimeoutError } from '../../services/runWithTimeout';

export type SubmitResult<Output> = ({ ok: true } & Output) | ({ ok: false } & Refusal);

export interface SubmissionStatus {
  isSubmitting: boolean;
  /** The server's refusal of the last request, or a failure with code `timeout` or `unavailable`. */
  failure: Refusal | null;
}

export interface Submission<Input, Output> extends SubmissionStatus {
  /** Never rejects. While a request is in flight, another call sends nothing. */
  submit: (input: Input) => Promise<SubmitResult<Output>>;
  clearFailure: () => void;
}

export function isRetryable(failure: Refusal | null): boolean {
  return failure?.code === 'timeout' || failure?.code === 'unavailable';
}

/** The app's one mutation path. It never retries by itself. */
export function useSubmission<Input, Output>(
  sendRequest: (input: Input) => Promise<SubmitResult<Output>>,
): Submission<Input, Output> {
  const { t } = useTranslation();
  const [status, setStatus] = useState<SubmissionStatus>({ isSubmitting: false, failure: null });
  // A double tap delivers both presses before the state update is rendered.
  const isInFlight = useRef(false);

  function toFailure(error: unknown): SubmitResult<Output> {
    const code = error instanceof RequestTimeoutError ? 'timeout' : 'unavailable';
    return { ok: false, code, message: t(`common.errors.${code}`) };
  }

  async function submit(input: Input): Promise<SubmitResult<Output>> {
    if (isInFlight.current)
      return { ok: false, code: 'in_flight', message: t('common.errors.inFlight') };
    isInFlight.current = true;
    setStatus({ isSubmitting: true, failure: null });

    const result = await sendRequest(input).catch(toFailure);

    isInFlight.current = false;
    setStatus({ isSubmitting: false, failure: result.ok ? null : result });
    if (!result.ok) {
      playRefusalHaptic();
      AccessibilityInfo.announceForAccessibility(result.message);
    }
    return result;
  }

  return {
    ...status,
    submit,
    clearFailure: () => setStatus((current) => ({ ...current, failure: null })),
  };
}

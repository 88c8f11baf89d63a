import type { ImportRun } from '@cavalletto/domain/imports/importRun';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type SubmissionStatus, type SubmitResult, useSubmission } from '../common/useSubmission';

interface ImportRunStatus extends SubmissionStatus {
  doneCount: number;
  /** Continues from the chunk that failed. */
  resumeRun: () => void;
}

/** Sends the chunks of `run` from mount until it completes, a chunk fails, or the caller unmounts. */
export function useImportRun(run: ImportRun, onComplete: () => void): ImportRunStatus {
  const [doneCount, setDoneCount] = useState(0);
  const isMounted = useRef(false);
  // A phone that locks its screen suspends the app's requests.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function sendChunks(): Promise<SubmitResult<object>> {
    while (isMounted.current && !run.isComplete) {
      const refusal = await run.sendNextChunks();
      if (refusal) return { ...refusal, ok: false };
      setDoneCount(run.results.length);
    }
    if (isMounted.current) onComplete();
    return { ok: true };
  }

  const { submit, isSubmitting, failure } = useSubmission<void, object>(sendChunks);
  const startRun = useEffectEvent(() => void submit());

  useEffect(() => {
    isMounted.current = true;
    startRun();
    return () => {
      isMounted.current = false;
    };
  }, []);

  return { doneCount, isSubmitting, failure, resumeRun: () => void submit() };
}

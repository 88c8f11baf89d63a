import { reasonSchema } from '@cavalletto/domain/common/schemas';
import { type ExamResult, getExamResult } from '@cavalletto/domain/exams/outcome';
import type { Booking } from '@cavalletto/domain/exams/types';
import { useState } from 'react';
import * as z from 'zod';
import { useCallable } from '../common/useCallable';
import { type SubmitForm, useSubmitForm } from '../common/useSubmitForm';

const firstOutcomeSchema = z.object({ reason: z.null() });
const correctionSchema = z.object({ reason: reasonSchema });

const DEFAULT_RESULT: ExamResult = { outcome: 'passed', grade: null };

type ReasonValues = { reason: string | null };

interface OutcomeForm extends SubmitForm<ReasonValues, ReasonValues> {
  result: ExamResult;
  setResult: (result: ExamResult) => void;
}

/**
 * A `booking` that already has an outcome makes the form a correction, which needs a reason.
 * Saving clears the selection, so that one mounted sheet serves one student after another.
 */
export function useOutcomeForm(
  booking: Booking,
  onSaved: (result: ExamResult) => void,
): OutcomeForm {
  const storedResult = getExamResult(booking);
  const [result, setResult] = useState(storedResult ?? DEFAULT_RESULT);
  const submission = useCallable('recordOutcome');
  const form = useSubmitForm<ReasonValues, ReasonValues, unknown>({
    schema: storedResult ? correctionSchema : firstOutcomeSchema,
    defaultValues: { reason: null },
    submission: {
      ...submission,
      submit: ({ reason }) => submission.submit({ ...result, bookingId: booking.id, reason }),
    },
    onSaved: () => {
      setResult(DEFAULT_RESULT);
      onSaved(result);
    },
  });
  return { ...form, result, setResult };
}

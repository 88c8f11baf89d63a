import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { useLocale } from '../../contexts/LocaleContext';
import { createResolver } from './createResolver';
import type { Submission, SubmissionStatus } from './useSubmission';

interface SubmitFormOptions<Values extends FieldValues, Input, Output> {
  /** Normally the callable's own input schema, so that form and server apply the same rules. */
  schema: z.ZodType<Input, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  submission: Submission<NoInfer<Input>, Output>;
  onSaved?: (output: Output) => void;
}

export interface FormStatus extends SubmissionStatus {
  isDirty: boolean;
  isSaved: boolean;
  submitForm: () => Promise<void>;
}

export type SubmitForm<Values extends FieldValues, Input> = FormStatus &
  Pick<UseFormReturn<Values, unknown, Input>, 'control' | 'setValue' | 'getValues'>;

/** Validates a form, submits it, and shows a refusal beside the field that it names. */
export function useSubmitForm<Values extends FieldValues, Input, Output>({
  schema,
  defaultValues,
  submission,
  onSaved,
}: SubmitFormOptions<Values, Input, Output>): SubmitForm<Values, Input> {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm<
    Values,
    unknown,
    Input
  >({
    defaultValues,
    resolver: createResolver(schema, locale),
  });

  async function submitInput(input: Input): Promise<void> {
    const result = await submission.submit(input);
    if (result.ok) {
      setIsSaved(true);
      onSaved?.(result);
    } else if (result.field) {
      setError(result.field as Path<Values>, { message: result.message });
    }
  }

  // The field with the error can be scrolled out of view, so the button reports it too.
  const hasFieldErrors = Object.keys(formState.errors).length > 0;
  const fieldFailure = hasFieldErrors
    ? { code: 'invalid_input', message: t('common.form.checkFields') }
    : null;

  return {
    control,
    getValues,
    setValue,
    isSaved,
    isDirty: formState.isDirty,
    isSubmitting: submission.isSubmitting,
    failure: fieldFailure ?? (submission.failure?.field ? null : submission.failure),
    submitForm: () => handleSubmit(submitInput)(),
  };
}

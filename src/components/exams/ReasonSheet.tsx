import { reasonSchema } from '@cavalletto/domain/common/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useToast } from '../../contexts/ToastContext';
import type { Submission } from '../../hooks/common/useSubmission';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { TextField } from '../ui/form/TextField';

const schema = z.object({ reason: reasonSchema });

interface ReasonSheetProps<Target> {
  /** Selects the sheet's texts. */
  action: 'cancelSession' | 'cancelBooking';
  message: string;
  /** The input of `submission`, without its reason. */
  target: Target;
  submission: Submission<NoInfer<Target> & { reason: string }, unknown>;
  onClose: () => void;
}

/** Confirms a cancellation by the office, and takes the reason that its recipients read. */
export function ReasonSheet<Target>({
  action,
  message,
  target,
  submission,
  onClose,
}: ReasonSheetProps<Target>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useSubmitForm({
    schema,
    defaultValues: { reason: '' },
    submission: { ...submission, submit: (input) => submission.submit({ ...target, ...input }) },
    onSaved: () => {
      showToast(t(`examManagement.${action}.done`));
      onClose();
    },
  });
  return (
    <ConfirmationSheet
      title={t(`examManagement.${action}.title`)}
      message={message}
      confirmLabel={t(`examManagement.${action}.action`)}
      status={form}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t('common.fields.reason')}
        hint={t('examManagement.reasonHint')}
      />
    </ConfirmationSheet>
  );
}

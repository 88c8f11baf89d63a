import { peopleCallables } from '@cavalletto/domain/people/callables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../../hooks/common/useCallable';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { TextField } from '../ui/form/TextField';
import type { EnrolmentSheetProps } from './enrolmentSheetProps';

export function UndoPassSheet({
  enrolment,
  module,
  studentName,
  onClose,
}: EnrolmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const form = useSubmitForm({
    schema: peopleCallables.undoPass.input,
    defaultValues: { enrolmentId: enrolment.id, reason: '' },
    submission: useCallable('undoPass'),
    onSaved: () => {
      showToast(t('people.undoPass.done'));
      onClose();
    },
  });
  return (
    <ConfirmationSheet
      title={t('people.undoPass.title')}
      message={t('people.undoPass.message', { name: studentName, module: module.title })}
      confirmLabel={t('people.undoPass.confirm')}
      status={form}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      <TextField control={form.control} name="reason" label={t('common.fields.reason')} />
    </ConfirmationSheet>
  );
}

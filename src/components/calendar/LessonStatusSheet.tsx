import { callableContracts } from '@cavalletto/domain/callables';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import type { LessonDetails } from '../../hooks/calendar/useLessonDetails';
import { useRecipientSummary } from '../../hooks/calendar/useRecipientSummary';
import { useCallable } from '../../hooks/common/useCallable';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import { useSubmitForm } from '../../hooks/common/useSubmitForm';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { TextField } from '../ui/form/TextField';
import { ScopeField } from './ScopeField';

export type LessonStatusAction = 'cancelLesson' | 'restoreLesson';

interface LessonStatusSheetProps {
  action: LessonStatusAction;
  details: LessonDetails;
  onClose: () => void;
}

/** Confirms cancelling or restoring a lesson. Restoring takes the same input without the reason. */
export function LessonStatusSheet({
  action,
  details: { lesson, facts },
  onClose,
}: LessonStatusSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const showToast = useToast();
  const recipientSummary = useRecipientSummary([lesson]);
  const form = useSubmitForm({
    schema: callableContracts.cancelLesson.input,
    defaultValues: { lessonId: lesson.id, scope: 'single', changeNote: '' },
    submission: useCallable(action),
    onSaved: () => {
      showToast(t(`calendar.${action}.done`));
      onClose();
    },
  });
  const scope = useWatch({ control: form.control, name: 'scope' }) ?? 'single';
  const consequence = t(`calendar.${action}.${scope}`, {
    module: facts.module.text,
    date: formatDate(lesson.startsAt, 'longDate'),
  });

  return (
    <ConfirmationSheet
      title={t(`calendar.${action}.title`)}
      message={`${consequence} ${recipientSummary}`}
      confirmLabel={t(`calendar.${action}.confirm`)}
      isDestructive={action === 'cancelLesson'}
      status={form}
      onConfirm={form.submitForm}
      onClose={onClose}
    >
      {lesson.seriesId !== null && <ScopeField control={form.control} name="scope" />}
      {action === 'cancelLesson' && (
        <TextField control={form.control} name="changeNote" label={t('calendar.fields.reason')} />
      )}
    </ConfirmationSheet>
  );
}

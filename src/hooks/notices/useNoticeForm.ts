import { type NoticeDraft, noticeDraftSchema } from '@cavalletto/domain/notices/callables';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import { useCallable } from '../common/useCallable';
import { type SubmitForm, useSubmitForm } from '../common/useSubmitForm';

export type NoticeForm = SubmitForm<NoticeDraft, NoticeDraft>;

export function useNoticeForm(
  initialValues: Pick<NoticeDraft, 'category' | 'audience' | 'audienceValue'>,
): NoticeForm {
  const { t } = useTranslation();
  const showToast = useToast();
  const submission = useCallable('sendNotice');
  const [initialId] = useState(randomUUID);
  const form = useSubmitForm({
    schema: noticeDraftSchema,
    defaultValues: { ...initialValues, id: initialId, title: '', body: '' },
    submission,
    onSaved: () => showToast(t('notices.composer.done')),
  });
  const { setValue } = form;

  // The draft was edited after a lost reply. The refusal says that sending again adds a notice.
  useEffect(() => {
    if (submission.failure?.code === 'already_sent') setValue('id', randomUUID());
  }, [setValue, submission.failure]);

  return form;
}

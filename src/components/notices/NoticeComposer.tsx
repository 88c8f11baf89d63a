import { MAX_NOTICE_BODY_LENGTH } from '@cavalletto/domain/common/limits';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import type { NoticeForm } from '../../hooks/notices/useNoticeForm';
import { useRecipientCountText } from '../../hooks/notices/useRecipientCountText';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { SectionHeader } from '../ui/SectionHeader';

function BodyField({ control }: Pick<NoticeForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const body = useWatch({ control, name: 'body' });
  return (
    <TextField
      control={control}
      name="body"
      multiline
      label={t('notices.composer.body')}
      hint={t('notices.composer.characterCount', {
        length: body.length.toLocaleString(locale),
        limit: MAX_NOTICE_BODY_LENGTH.toLocaleString(locale),
      })}
    />
  );
}

interface NoticeComposerProps {
  form: NoticeForm;
  /** The audience and category fields, which depend on the author's role. */
  children: ReactNode;
}

export function NoticeComposer({ form, children }: NoticeComposerProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const [audience, audienceValue] = useWatch({ control, name: ['audience', 'audienceValue'] });
  const recipientCountText = useRecipientCountText({ audience, audienceValue });
  return (
    <FormScreen
      title={t('notices.composer.title')}
      overline={t('notices.title')}
      form={form}
      submitLabel={t('notices.composer.send')}
      footerNote={recipientCountText}
    >
      <SectionHeader title={t('notices.composer.audience')} />
      {children}
      <SectionHeader title={t('notices.composer.text')} />
      <TextField control={control} name="title" label={t('notices.composer.noticeTitle')} />
      <BodyField control={control} />
    </FormScreen>
  );
}

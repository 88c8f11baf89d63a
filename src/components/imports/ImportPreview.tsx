import { isWritten } from '@cavalletto/domain/imports/importRun';
import type { ImportFile, RowResult } from '@cavalletto/domain/imports/types';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { FooterNote } from '../ui/FooterNote';
import { Screen } from '../ui/Screen';
import { SubmitButton } from '../ui/SubmitButton';
import { FileHeading } from './FileHeading';
import { RowResultList } from './RowResultList';

interface ImportPreviewProps {
  file: ImportFile;
  results: RowResult[];
  onConfirm: () => void;
  onDiscard: () => void;
}

function PreviewFooter({ results, onConfirm, onDiscard }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const writtenCount = results.filter(isWritten).length;
  const hasRefusals = results.some(({ status }) => status === 'refused');

  if (writtenCount === 0) {
    return (
      <>
        <FooterNote>
          {t(`imports.preview.${hasRefusals ? 'nothingAccepted' : 'upToDate'}`)}
        </FooterNote>
        <Button variant="tinted" label={t('imports.preview.chooseAnother')} onPress={onDiscard} />
      </>
    );
  }
  return (
    <>
      <FooterNote>{t(`imports.preview.${hasRefusals ? 'refusedNote' : 'note'}`)}</FooterNote>
      <SubmitButton
        status={{ isSubmitting: false, failure: null }}
        label={t('imports.preview.confirm', { count: writtenCount })}
        onPress={onConfirm}
      />
    </>
  );
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { file, results, onDiscard } = props;
  usePreventRemove(true, onDiscard);
  return (
    <Screen
      title={t('imports.preview.title')}
      overline={t(`imports.importKind.${file.kind}`)}
      isHeaderOverlapped
      footer={<PreviewFooter {...props} />}
    >
      <RowResultList file={file} results={results} heading={<FileHeading file={file} />} />
    </Screen>
  );
}

import type { ImportRun } from '@cavalletto/domain/imports/importRun';
import type { ImportFile } from '@cavalletto/domain/imports/types';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportRun } from '../../hooks/imports/useImportRun';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SubmitButton } from '../ui/SubmitButton';
import { FileHeading } from './FileHeading';
import { StepCard } from './StepCard';

interface ImportProgressProps {
  name: 'checking' | 'importing';
  file: ImportFile;
  run: ImportRun;
  onComplete: () => void;
  onDiscard: () => void;
}

export function ImportProgress({
  name,
  file,
  run,
  onComplete,
  onDiscard,
}: ImportProgressProps): ReactNode {
  const { t } = useTranslation();
  const status = useImportRun(run, onComplete);
  const [isStopSheetOpen, setIsStopSheetOpen] = useState(false);
  const fraction = status.doneCount / Math.max(run.rows.length, 1);
  const requestStop = name === 'importing' ? () => setIsStopSheetOpen(true) : onDiscard;
  const textKey = status.failure ? 'paused' : name;
  usePreventRemove(true, requestStop);

  return (
    <Screen
      title={t(`imports.progress.${name}.title`)}
      overline={t(`imports.importKind.${file.kind}`)}
      isHeaderOverlapped
      footer={
        status.failure ? (
          <SubmitButton
            status={status}
            label={t('imports.progress.resume')}
            onPress={status.resumeRun}
          />
        ) : (
          <Button variant="tinted" label={t('imports.progress.stop')} onPress={requestStop} />
        )
      }
    >
      <ScreenScrollView>
        <Card>
          <FileHeading file={file} />
        </Card>
        <StepCard
          illustration={status.failure ? 'offline' : 'imports'}
          title={t(`imports.progress.${textKey}.heading`)}
          message={t(`imports.progress.${textKey}.note`)}
        >
          <ProgressBar fraction={fraction} color={status.failure ? 'warning' : 'primary'} />
          <Row accessible aria-live="polite" isJustified>
            <AppText variant="caption" color="textSecondary">
              {t('imports.progress.count', { done: status.doneCount, total: run.rows.length })}
            </AppText>
            <AppText variant="captionStrong">{Math.floor(fraction * 100)}%</AppText>
          </Row>
        </StepCard>
      </ScreenScrollView>
      {isStopSheetOpen && (
        <ConfirmationSheet
          title={t('imports.progress.stopTitle')}
          message={t('imports.progress.stopMessage')}
          confirmLabel={t('imports.progress.stopConfirm')}
          dismissLabel={t('imports.progress.stopDismiss')}
          onConfirm={onDiscard}
          onClose={() => setIsStopSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

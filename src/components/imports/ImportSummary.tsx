import { IMPORT_KINDS, type ImportKind } from '@cavalletto/domain/imports/columns';
import { isWritten } from '@cavalletto/domain/imports/importRun';
import type { ImportFile, RowResult } from '@cavalletto/domain/imports/types';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { MOTION_DURATION_MS, spacing } from '../../constants/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StatusIcon } from '../ui/StatusIcon';
import { RowResultList } from './RowResultList';

interface ImportSummaryProps {
  file: ImportFile;
  results: RowResult[];
  onImportNext: (kind: ImportKind) => void;
}

export function ImportSummary({ file, results, onImportNext }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextKind = IMPORT_KINDS[IMPORT_KINDS.indexOf(file.kind) + 1];

  const heading = (
    <View style={styles.heading}>
      <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
        <StatusIcon icon="checkmark" tone="success" size={56} />
      </Animated.View>
      <AppText role="heading" variant="title" align="center">
        {t('imports.summary.saved', { count: results.filter(isWritten).length })}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center" numberOfLines={2}>
        {file.fileName}
      </AppText>
    </View>
  );

  return (
    <Screen
      title={t('imports.summary.title')}
      overline={t(`imports.kinds.${file.kind}`)}
      isHeaderOverlapped
      footer={
        <>
          {nextKind && (
            <Button
              variant="tinted"
              label={t(`imports.importKind.${nextKind}`)}
              onPress={() => onImportNext(nextKind)}
            />
          )}
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <RowResultList file={file} results={results} heading={heading} />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', gap: spacing.xs } });

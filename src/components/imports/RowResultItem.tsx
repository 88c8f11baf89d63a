import { getColumnHeader } from '@cavalletto/domain/imports/columns';
import type { RowResult, TextsByField } from '@cavalletto/domain/imports/types';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLocale } from '../../contexts/LocaleContext';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

interface RowResultItemProps {
  result: RowResult;
  headers: TextsByField;
}

export function RowResultItem({ result, headers }: RowResultItemProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { rowNumber, title, field, cellText, detail } = result;
  return (
    <View accessible style={styles.item}>
      <Row isJustified style={styles.heading}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.rowNumber}>
          {t('imports.results.rowNumber', { rowNumber })}
        </AppText>
      </Row>
      {field && (
        <AppText variant="captionStrong" color="danger">
          {compact([getColumnHeader(headers, field, locale), cellText]).join(': ')}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2, paddingVertical: spacing.md },
  heading: { alignItems: 'baseline' },
  rowNumber: { flexShrink: 0 },
});

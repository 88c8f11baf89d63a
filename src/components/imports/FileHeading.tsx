import type { ImportFile } from '@cavalletto/domain/imports/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { IconTile } from '../ui/Tile';

export function FileHeading({ file }: { file: ImportFile }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible>
      <IconTile icon="document-text-outline" />
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {file.fileName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('imports.rowCount', { count: file.rows.length + file.excludedResults.length })}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });

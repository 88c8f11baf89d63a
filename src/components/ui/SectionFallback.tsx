import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useRefresh } from '../../hooks/common/useRefresh';
import { Button } from './Button';
import { Card } from './Card';
import { IconText } from './IconText';

/** The offline, error or loading state of one section, while the rest of its screen has data. */
export function SectionFallback({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { isRefreshing, refreshQueries } = useRefresh();

  if (!isOnline) {
    return (
      <Card>
        <IconText icon="cloud-offline-outline">{t('common.offline.notCached')}</IconText>
      </Card>
    );
  }
  if (error && !isRefreshing) {
    return (
      <Card>
        <IconText icon="alert-circle-outline">{t('common.errors.unavailable')}</IconText>
        <Button isCompact variant="tinted" label={t('common.tryAgain')} onPress={refreshQueries} />
      </Card>
    );
  }
  return (
    <Card style={styles.loading}>
      <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({ loading: { minHeight: 80, justifyContent: 'center' } });

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useNotificationPermission } from '../../contexts/NotificationPermissionContext';
import { useProfile } from '../../contexts/ProfileContext';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { IconTile } from '../ui/Tile';
import { PermissionButton } from './PermissionButton';

/** Explains what notifications are for and offers to turn them on. Absent once they are on. */
export function PermissionCard({ onDismiss }: { onDismiss?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const audience = useProfile().role === 'student' ? 'student' : 'staff';
  const { permission } = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;

  return (
    <Card>
      <Row style={styles.heading}>
        {permission === 'denied' ? (
          <IconTile icon="notifications-off" color={colors.warning} />
        ) : (
          <IconTile icon="notifications" />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{t(`settings.permission.${permission}.title`)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`settings.permission.${permission}.${audience}`)}
          </AppText>
        </View>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('common.notNow')}
              onPress={onDismiss}
            />
          </View>
        )}
      </Row>
      <PermissionButton permission={permission} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  text: { flex: 1 },
  dismiss: { margin: -spacing.md },
});

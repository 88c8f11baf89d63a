import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../contexts/NotificationPermissionContext';
import { Button } from '../ui/Button';

export function PermissionButton({
  permission,
}: {
  permission: 'undetermined' | 'denied';
}): ReactNode {
  const { t } = useTranslation();
  const { enableNotifications } = useNotificationPermission();
  return (
    <Button
      variant="tinted"
      isCompact
      label={t(`settings.permission.${permission}.action`)}
      onPress={enableNotifications}
    />
  );
}

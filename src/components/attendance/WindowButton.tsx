import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WindowControls } from '../../hooks/attendance/useWindowControls';
import { SubmitButton } from '../ui/SubmitButton';

interface WindowButtonProps {
  isOpen: boolean;
  controls: WindowControls;
}

/** Closes the attendance window when it is open, and otherwise opens it. */
export function WindowButton({ isOpen, controls }: WindowButtonProps): ReactNode {
  const { t } = useTranslation();
  const offlineMessage = t('attendance.window.changesOffline');
  return isOpen ? (
    <SubmitButton
      label={t('attendance.actions.close')}
      status={controls.closing}
      offlineMessage={offlineMessage}
      isDisabled={controls.opening.isSubmitting}
      onPress={controls.closeWindow}
    />
  ) : (
    <SubmitButton
      variant="tinted"
      icon="keypad"
      label={t('attendance.actions.open')}
      status={controls.opening}
      offlineMessage={offlineMessage}
      onPress={controls.requestCode}
    />
  );
}

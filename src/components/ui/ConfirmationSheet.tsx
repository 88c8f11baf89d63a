import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SubmissionStatus } from '../../hooks/common/useSubmission';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { SubmitButton } from './SubmitButton';

interface ConfirmationSheetProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
  /** Status of the request that `onConfirm` sends, if it sends one. */
  status?: SubmissionStatus;
  onConfirm: () => void;
  onClose: () => void;
  /** Extra content, such as a field for the reason. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  dismissLabel,
  isDestructive = true,
  status,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmProps: ButtonProps = {
    label: confirmLabel,
    variant: isDestructive ? 'danger' : 'primary',
    onPress: onConfirm,
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {status ? (
            <SubmitButton status={status} {...confirmProps} />
          ) : (
            <Button {...confirmProps} />
          )}
          <Button variant="text" label={dismissLabel ?? t('common.notNow')} onPress={onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}

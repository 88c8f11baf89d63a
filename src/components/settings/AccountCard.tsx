import { formatEmailForDisplay } from '@cavalletto/domain/people/names';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAuth } from '../../contexts/AuthContext';
import { useProfile } from '../../contexts/ProfileContext';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { ListRow } from '../ui/ListRow';

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const { fullName, email, role } = useProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Card style={styles.card}>
        <ListRow
          title={fullName}
          subtitle={formatEmailForDisplay(email)}
          leading={<Avatar fullName={fullName} />}
        />
        <Button
          variant="dangerTinted"
          isCompact
          label={t('auth.signOut')}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <ConfirmationSheet
          title={t('settings.signOutTitle')}
          message={t(
            role === 'student' ? 'settings.signOutMessage' : 'settings.signOutStaffMessage',
          )}
          confirmLabel={t('settings.signOutConfirm')}
          onConfirm={() => signOut('requested')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs, paddingTop: spacing.xs } });

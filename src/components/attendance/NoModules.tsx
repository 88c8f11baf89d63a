import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { ScreenScrollView } from '../ui/ScreenScrollView';

/** The Attendance tab of a student or teacher who has no module. */
export function NoModules({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration="attendance"
        title={t('attendance.noModules.title')}
        message={message}
        action={{
          label: t('attendance.noModules.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Notices' }),
        }}
      />
    </ScreenScrollView>
  );
}
